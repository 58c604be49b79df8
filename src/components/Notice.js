import { Linking, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { messageOf, t } from '../i18n';
import { colors, radius, space } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { icon: 'information-circle', ink: colors.orangeText, ground: colors.orangeTint, role: 'status' },
  done: { icon: 'checkmark-circle', ink: colors.green, ground: colors.greenTint, role: 'status' },
  error: { icon: 'alert-circle', ink: colors.red, ground: colors.redTint, role: 'alert' },
};

const REFUSED_PERMISSIONS = ['cameraRefused', 'galleryRefused', 'notificationsRefused'];

export function Notice({ tone = 'info', text, style, children }) {
  const { icon, ink, ground, role } = TONES[tone];
  useAnnouncement(text);
  return (
    <View style={[styles.notice, { backgroundColor: ground }, style]}>
      <View role={role} style={styles.message}>
        <Icon name={icon} color={ink} />
        <Text color={ink} style={styles.text}>
          {text}
        </Text>
      </View>
      {children}
    </View>
  );
}

/** Shows an AppError, if there is one. */
export function ErrorNotice({ error, style }) {
  if (!error) return null;
  return (
    <Notice tone="error" text={messageOf(error)} style={style}>
      {REFUSED_PERMISSIONS.includes(error.code) && (
        <Button
          variant="outlined"
          label={t('common.openSystemSettings')}
          onPress={() => Linking.openSettings()}
        />
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.s, padding: space.m, borderRadius: radius.control },
  message: { flexDirection: 'row', gap: space.s },
  text: { flex: 1, minWidth: 0, fontSize: 15 },
});
