import { StyleSheet, View } from 'react-native';
import { centred, radius } from '../../styles/theme';

/** The largest box of `aspectRatio` that fits its parent, with round corners. Without a ratio it fills the parent. */
export function FittedBox({ aspectRatio, style, children, ...props }) {
  return (
    <View style={[StyleSheet.absoluteFill, centred, style]} {...props}>
      {/* The outer box finds the width that fits, and the inner one the height for that width. */}
      <View style={aspectRatio ? [styles.outer, { aspectRatio }] : StyleSheet.absoluteFill}>
        <View style={[styles.inner, aspectRatio ? { aspectRatio } : StyleSheet.absoluteFill]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outer: { height: '100%', maxWidth: '100%', justifyContent: 'center' },
  inner: { width: '100%', overflow: 'hidden', borderRadius: radius.card },
});
