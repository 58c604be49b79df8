import { StyleSheet } from 'react-native';
import { space } from './theme';

export const styles = StyleSheet.create({
  headerButton: { flexShrink: 1 },
  search: { paddingHorizontal: space.l, paddingVertical: space.xs },
  empty: { padding: space.xl, textAlign: 'center' },
  inset: { margin: space.l },
});
