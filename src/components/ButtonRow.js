import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../styles/theme';

/** Buttons side by side, equal in width and height. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && cloneElement(button, { style: styles.button }))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.m },
  button: { flex: 1, minHeight: 56, paddingHorizontal: space.xs },
});
