import { StyleSheet } from 'react-native';
import { space } from './theme';

export const styles = StyleSheet.create({
  save: { paddingHorizontal: space.xl },
  error: { marginHorizontal: space.l, marginBottom: space.s },
});
