import { StyleSheet, View } from 'react-native';
import { centred, colors, PILL_OVERLAP, radius, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function PillBar({ items }) {
  return (
    <View role="navigation" style={styles.bar}>
      {items.map(({ label, icon, onPress }) => (
        <Touchable key={label} aria-label={label} onPress={onPress} style={styles.item}>
          <Icon name={icon} size={24} color={colors.surface} />
          <Text variant="label" color={colors.surface} maxFontSizeMultiplier={1.5} style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginTop: -PILL_OVERLAP,
    marginBottom: space.m,
    marginHorizontal: space.l,
    paddingHorizontal: space.m,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.violetLight,
    boxShadow: '0 3px 10px rgba(29, 16, 34, 0.25)',
  },
  item: { ...centred, flex: 1, minHeight: 2 * PILL_OVERLAP },
  label: { textAlign: 'center' },
});
