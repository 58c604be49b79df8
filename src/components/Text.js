import { Text as NativeText } from 'react-native';
import { typography } from '../styles/typography';

// These are large already: at twice their size one word would not fit a small phone.
const HEADING_VARIANTS = ['display', 'title', 'section', 'name'];
const MAX_HEADING_SCALE = 1.5;

/** `variant` names a style in typography.js. `level` makes the text a heading. */
export function Text({ variant = 'body', level, color, style, ...props }) {
  return (
    <NativeText
      role={level ? 'heading' : undefined}
      aria-level={level}
      maxFontSizeMultiplier={HEADING_VARIANTS.includes(variant) ? MAX_HEADING_SCALE : undefined}
      style={[typography[variant], color && { color }, style]}
      {...props}
    />
  );
}
