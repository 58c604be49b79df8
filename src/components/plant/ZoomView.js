import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { colors, space } from '../../styles/theme';
import { Button } from '../Button';
import { Picture } from '../Picture';

const MAX_ZOOM = 6;

/** The picture alone, full screen. Pinch, double tap or the buttons zoom; dragging pans. */
export function ZoomView({ uri, onClose }) {
  const view = useRef(null);
  const zoom = useRef(1);
  const { bottom } = useSafeAreaInsets();
  const zoomBy = (factor) => view.current.zoomTo(Math.min(MAX_ZOOM, Math.max(1, zoom.current * factor)));

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={t('picture.ofPlant')}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <ReactNativeZoomableView
          ref={view}
          minZoom={1}
          maxZoom={MAX_ZOOM}
          zoomStep={1.5}
          visualTouchFeedbackEnabled={false}
          onTransform={({ zoomLevel }) => (zoom.current = zoomLevel)}
        >
          <Picture uri={uri} fit="contain" allowDownscaling={false} label={t('picture.ofPlant')} />
        </ReactNativeZoomableView>
        <View style={[styles.controls, { paddingBottom: bottom + space.l }]}>
          <Button
            variant="outlined"
            icon="remove"
            iconOnly
            label={t('picture.zoomOut')}
            onPress={() => zoomBy(0.5)}
          />
          <Button
            variant="outlined"
            icon="add"
            iconOnly
            label={t('picture.zoomIn')}
            onPress={() => zoomBy(2)}
          />
          <Button label={t('common.close')} onPress={onClose} style={styles.close} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.ink, touchAction: 'none' },
  controls: { flexDirection: 'row', gap: space.m, padding: space.l },
  close: { flex: 1 },
});
