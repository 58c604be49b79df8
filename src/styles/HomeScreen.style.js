import { StyleSheet } from 'react-native';
import { PILL_OVERLAP, space } from './theme';

export const styles = StyleSheet.create({
  content: { gap: space.m, paddingTop: space.m, paddingBottom: PILL_OVERLAP + space.l },
  greeting: { paddingVertical: space.xs },
});
