import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

/**
 * How much larger than usual text is drawn, and the `onLayout` for a line that is `usualHeight` high.
 * A browser does not tell its text size, so that line is measured.
 */
export function useTextScale(usualHeight) {
  const [scale, setScale] = useState(useWindowDimensions().fontScale);
  function measure({ nativeEvent: { layout } }) {
    if (layout.height > 0) setScale(Math.round((4 * layout.height) / usualHeight) / 4);
  }
  return [Math.max(1, scale), measure];
}
