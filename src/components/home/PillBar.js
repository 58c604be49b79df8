import { Pressable, StyleSheet, View } from 'react-native';
import { centred, colors, PILL_OVERLAP, pressed, radius, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

export function PillBar({ items }) {
  return (
    <View role="navigation" style={styles.bar}>
      {items.map(({ label, icon, onPress }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={onPress}
          style={(state) => [styles.item, state.pressed && pressed]}
        >
          <Icon name={icon} size={24} color={colors.surface} />
          <Text variant="label" color={colors.surface} maxFontSizeMultiplier={1.5} style={styles.label}>
            {label}
          </Text>
        </Pressable>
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
