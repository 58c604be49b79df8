import { Pressable, StyleSheet, View } from 'react-native';
import { centred, colors, pressed, radius, row, space } from '../styles/theme';
import { Text } from './Text';

/** A thumbnail, a name and whatever goes under the name. It is a button when it has `onPress`. */
export function ListRow({ thumbnail, thumbnailSize = 64, name, onPress, children }) {
  const content = (
    <>
      <View style={[styles.thumbnail, { width: thumbnailSize, height: thumbnailSize }]}>{thumbnail}</View>
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        {children}
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} style={(state) => [styles.row, state.pressed && pressed]}>
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { ...row, gap: space.m, paddingVertical: space.s, paddingHorizontal: space.l },
  thumbnail: {
    ...centred,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.violetTint,
  },
  words: { flex: 1, gap: space.xs },
});
