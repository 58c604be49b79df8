import { StyleSheet, View } from 'react-native';
import { colors, row, space } from '../styles/theme';
import { Icon } from './Icon';
import { Thumbnail } from './Picture';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A thumbnail, a name and whatever goes under the name. It is a button when it has `onPress`. */
export function ListRow({ thumbnail, thumbnailSize, name, hasChevron, onPress, style, children }) {
  const Row = onPress ? Touchable : View;
  return (
    <Row onPress={onPress} style={[styles.row, style]}>
      <Thumbnail size={thumbnailSize}>{thumbnail}</Thumbnail>
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        {children}
      </View>
      {hasChevron && <Icon name="chevron-forward" color={colors.violet} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { ...row, gap: space.m, paddingVertical: space.s, paddingHorizontal: space.l },
  words: { flex: 1, gap: space.xs },
});
