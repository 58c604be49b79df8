import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { colors } from '../../styles/theme';

const PETAL_COLORS = [colors.violet, colors.violetLight, colors.orange, colors.greenBright];
const ORIGIN = { x: -20, y: 0 };

export function Confetti() {
  const [isFalling, setFalling] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => setFalling(!isReduced));
  }, []);
  if (!isFalling) return null;
  return (
    <View aria-hidden testID="confetti" style={styles.layer}>
      <ConfettiCannon
        count={40}
        origin={ORIGIN}
        colors={PETAL_COLORS}
        fallSpeed={2200}
        fadeOut
        onAnimationEnd={() => setFalling(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
