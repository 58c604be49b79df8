import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { t } from '../i18n';
import { colors, radius, space } from '../styles/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

/** Open for as long as it is rendered. `confirm` holds the main Button's props, if there is one. */
export function Dialog({ title, message, confirm, cancelLabel = t('common.cancel'), onCancel, children }) {
  return (
    <Overlay isDialog label={title} onClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.around}>
          <View style={styles.box}>
            <Text variant="title" level={2}>
              {title}
            </Text>
            {message && <Text>{message}</Text>}
            {children}
            <Button variant="outlined" label={cancelLabel} onPress={onCancel} />
            {confirm && <Button {...confirm} />}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  around: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.l,
    paddingVertical: 2 * space.xl,
  },
  box: {
    gap: space.m,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    padding: space.xl,
    backgroundColor: colors.surface,
    borderRadius: radius.card,
  },
});
