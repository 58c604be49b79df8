import { StyleSheet } from 'react-native';
import { space } from './theme';

export const styles = StyleSheet.create({
  picture: { aspectRatio: 1, maxHeight: 440, width: '100%', alignSelf: 'center' },
  link: { alignSelf: 'flex-start', marginLeft: -space.s },
});
