import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { fonts } from '../../styles/fonts';
import { colors } from '../../styles/theme';

const LABEL_SIZE = 12;

/** Gives a chart the width it has and the app's theme. Screen readers get `label` in its place. */
export function ChartBox({ height, label, maxLabelScale = 1.5, style, children: renderChart }) {
  const [width, setWidth] = useState(0);
  const scale = Math.min(useWindowDimensions().fontScale, maxLabelScale);
  const theme = {
    background: 'transparent',
    plotBackground: 'transparent',
    grid: colors.line,
    axis: colors.line,
    text: colors.text,
    mutedText: colors.muted,
    series: [colors.violet],
    typography: { fontFamily: fonts.body, axisLabelSize: LABEL_SIZE * scale },
  };
  return (
    // A hidden screen measures 0 in a browser; the chart keeps its last width meanwhile.
    <View
      testID="chart-box"
      style={[{ height: height * scale }, style]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && renderChart({ width, height: height * scale, theme, accessibilityLabel: label })}
    </View>
  );
}
