import { StyleSheet, View } from 'react-native';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useIsSideways } from '../../hooks/useIsSideways';
import { colors, radius, space } from '../../styles/theme';

// A verdict, the names, a short note, the step and the buttons.
const ROOM_FOR_ANSWER = 340;

/**
 * The picture over the panel, or beside it. The room is shared out whatever the panel holds, so the picture
 * stands still from question to answer. Only the keyboard makes the panel give up what it does not need.
 */
export function CardLayout({ picture, isRevealed, textScale, children }) {
  const isSideways = useIsSideways();
  const isTyping = useIsKeyboardOpen() && !isRevealed;
  const below = isTyping ? styles.snug : { flex: textScale, maxHeight: ROOM_FOR_ANSWER * textScale };
  return (
    <View style={[styles.card, isSideways && styles.sideBySide]}>
      <View style={[styles.half, isSideways ? styles.pictureBeside : styles.pictureAbove]}>{picture}</View>
      <View style={[styles.panel, isSideways ? styles.half : below, isRevealed && styles.sheet]}>
        <View style={[styles.content, !isTyping && styles.half]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: space.s },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
  snug: { flexShrink: 1 },
  pictureAbove: { marginHorizontal: space.l },
  pictureBeside: { marginLeft: space.l, marginBottom: space.m },
  panel: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: 'transparent',
  },
  sheet: { backgroundColor: colors.surface, borderColor: colors.line },
  content: { flexShrink: 1, gap: space.s, paddingVertical: space.m, paddingHorizontal: space.l },
});
