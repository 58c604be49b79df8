import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { colors, column, space } from '../../styles/theme';
import { Button } from '../Button';
import { Overlay } from '../Overlay';
import { Picture } from '../Picture';

const MAX_ZOOM = 6;

const clamp = (value, low, high) => Math.min(high, Math.max(low, value));

/** The nearest offset at which the picture covers the view, or is centred along a side where it is smaller. */
function offsetInView(
  { zoomLevel, offsetX, offsetY, originalWidth: width, originalHeight: height },
  aspectRatio,
) {
  const hold = (offset, pictureSide, viewSide) => {
    const slack = Math.max(0, (pictureSide - viewSide / zoomLevel) / 2);
    return clamp(offset, -slack, slack);
  };
  return {
    x: hold(offsetX, Math.min(width, height * aspectRatio), width),
    y: hold(offsetY, Math.min(height, width / aspectRatio), height),
  };
}

/** The picture alone, full screen. Pinch, double tap or the buttons zoom; dragging pans. */
export function ZoomView({ uri, aspectRatio = 1, onClose }) {
  const view = useRef(null);
  const zoom = useRef(1);
  const [pan] = useState(() => new Animated.ValueXY());
  const { bottom } = useSafeAreaInsets();
  const zoomBy = (factor) => view.current.zoomTo(clamp(zoom.current * factor, 1, MAX_ZOOM));

  // The library's own borders hold neither during a drag nor when zooming out.
  function keepInView(transform) {
    zoom.current = transform.zoomLevel;
    const { x, y } = offsetInView(transform, aspectRatio);
    if (x !== transform.offsetX) pan.x.setValue(x);
    else if (y !== transform.offsetY) pan.y.setValue(y);
  }

  const zoomButton = { variant: 'outlined', iconOnly: true, isRepeatable: true };
  return (
    <Overlay label={t('picture.ofPlant')} onClose={onClose}>
      <View style={styles.backdrop}>
        <ReactNativeZoomableView
          ref={view}
          minZoom={1}
          maxZoom={MAX_ZOOM}
          zoomStep={1.5}
          visualTouchFeedbackEnabled={false}
          bindToBorders={false}
          disableMomentum
          panAnimatedValueXY={pan}
          onTransform={keepInView}
        >
          <Picture uri={uri} fit="contain" allowDownscaling={false} label={t('picture.ofPlant')} />
        </ReactNativeZoomableView>
        <View style={[styles.controls, { paddingBottom: bottom + space.l }]}>
          <Button {...zoomButton} icon="remove" label={t('picture.zoomOut')} onPress={() => zoomBy(0.5)} />
          <Button {...zoomButton} icon="add" label={t('picture.zoomIn')} onPress={() => zoomBy(2)} />
          <Button label={t('common.close')} onPress={onClose} style={styles.close} />
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.ink, touchAction: 'none' },
  controls: { ...column, flexDirection: 'row', gap: space.m, padding: space.l },
  close: { flex: 1 },
});
