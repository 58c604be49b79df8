import { StyleSheet } from 'react-native';
import { PILL_OVERLAP, space } from './theme';

export const styles = StyleSheet.create({
  content: { paddingTop: space.l, paddingBottom: PILL_OVERLAP + space.l },
  greeting: { paddingVertical: space.xs },
});
