import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../styles/theme';
import { Text } from './Text';

export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Text variant="section" level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: space.m,
    padding: space.l,
    backgroundColor: colors.surface,
    borderColor: colors.line,
    borderWidth: 1,
    borderRadius: radius.card,
  },
});
