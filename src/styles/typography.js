import { StyleSheet } from 'react-native';
import { fonts } from './fonts';
import { colors } from './theme';

export const typography = StyleSheet.create({
  display: { fontFamily: fonts.heading, fontSize: 20, color: colors.ink },
  title: { fontFamily: fonts.heading, fontSize: 16, color: colors.ink },
  section: { fontFamily: fonts.heading, fontSize: 14, color: colors.ink },
  name: { fontFamily: fonts.bold, fontSize: 22, color: colors.ink },
  body: { fontFamily: fonts.body, fontSize: 16, color: colors.text },
  strong: { fontFamily: fonts.bold, fontSize: 16, color: colors.text },
  latin: { fontFamily: fonts.italic, fontSize: 16, color: colors.text },
  small: { fontFamily: fonts.body, fontSize: 13, color: colors.muted },
  label: { fontFamily: fonts.bold, fontSize: 13, color: colors.text },
});
