import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { colors, column, row, space } from '../styles/theme';
import { Button } from './Button';
import { Text } from './Text';

/**
 * A page clear of the system's bars and the keyboard. In a form on iOS the ScrollBody makes room for the
 * keyboard instead, because only that also brings the focused field into view.
 */
export function Screen({ isForm, isWide, role = 'main', children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      role={role}
      behavior="padding"
      enabled={!(isForm && Platform.OS === 'ios')}
      style={styles.page}
    >
      {/* Clipped on their own, or a browser could scroll the page sideways to them. */}
      <View style={[StyleSheet.absoluteFill, styles.clipped]}>
        <View style={[styles.circle, styles.upperCircle]} />
        <View style={[styles.circle, styles.lowerCircle]} />
      </View>
      <View
        style={[
          styles.fill,
          { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
        ]}
      >
        <View style={[styles.fill, !isWide && column]}>{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A back arrow and the screen's title, then `children` on the right. */
export function Header({ title, children }) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Button
        variant="plain"
        icon="arrow-back"
        iconOnly
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Text variant="title" level={1} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function ScrollBody({ contentStyle, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={[styles.body, contentStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  fill: { flex: 1 },
  clipped: { overflow: 'hidden' },
  circle: { position: 'absolute', aspectRatio: 1, borderRadius: 999, backgroundColor: colors.violetHaze },
  upperCircle: { width: 280, top: -110, right: -90 },
  lowerCircle: { width: 340, bottom: -60, left: -170 },
  header: {
    ...row,
    gap: space.xs,
    paddingVertical: space.s,
    paddingLeft: space.xs,
    paddingRight: space.l,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  body: { gap: space.l, paddingHorizontal: space.l, paddingBottom: space.xl },
});
