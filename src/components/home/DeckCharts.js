import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { shallow } from 'zustand/shallow';
import { TOP_STEP, WAIT_ON_STEP } from '../../domain/ladder';
import { forecastRates } from '../../domain/rate';
import { formatRate, t } from '../../i18n';
import { formatWait } from '../../i18n/time';
import { fonts } from '../../styles/fonts';
import { colors, space } from '../../styles/theme';
import { Section } from '../Section';
import { Text } from '../Text';

const LABEL_SIZE = 12;
const MAX_LABEL_SCALE = 1.5;
const DAYS_PER_LABEL = 15;
// The longest bar's count goes beside it.
const ROOM_FOR_COUNT = 1.25;

/** Gives a chart the width it has and the app's theme. Screen readers get `label` in its place. */
function ChartBox({ height, label, children: renderChart }) {
  const [width, setWidth] = useState(0);
  const scale = Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const theme = {
    background: colors.surface,
    plotBackground: colors.surface,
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
      style={{ height: height * scale }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && renderChart({ width, height: height * scale, theme, accessibilityLabel: label })}
    </View>
  );
}

const hasSameRates = (before, after) => shallow(before.rates, after.rates);

const Forecast = memo(function Forecast({ rates }) {
  const { 0: now, 1: day1, 7: day7, 14: day14, 30: day30 } = rates;
  const dayLabel = (day) => (day === 0 ? t('forecast.now') : t('forecast.day', { day }));
  return (
    <Section title={t('forecast.title')}>
      <Text variant="strong" color={colors.orangeText}>
        {t('forecast.tomorrow', { rate: day1 })}
      </Text>
      <ChartBox height={180} label={t('forecast.chart', { now, day1, day7, day14, day30 })}>
        {(box) => (
          <LineChart
            {...box}
            data={rates.map((rate, day) => ({ day, rate }))}
            xKey="day"
            yKey="rate"
            yDomain={[0, 100]}
            area
            showDots={false}
            showHorizontalGridLines
            labelStrategy="show"
            formatXLabel={(day) => (day % DAYS_PER_LABEL === 0 ? dayLabel(day) : '')}
            formatYLabel={formatRate}
          />
        )}
      </ChartBox>
      <Text variant="small">{t('forecast.explanation')}</Text>
    </Section>
  );
}, hasSameRates);

const Ladder = memo(function Ladder({ stepCounts }) {
  const rungName = (step) => (step === TOP_STEP ? t('state.known') : formatWait(WAIT_ON_STEP[step]));
  const topFirst = stepCounts.map((plants, step) => ({ rung: rungName(step), plants })).reverse();
  const label = t('ladder.chart', { rungs: topFirst.map((rung) => t('ladder.rung', rung)).join(', ') });
  return (
    <Section title={t('ladder.title')}>
      <ChartBox height={320} label={label}>
        {(box) => (
          <BarChart
            {...box}
            data={topFirst}
            xKey="rung"
            yKey="plants"
            yDomain={[0, Math.max(...stepCounts) * ROOM_FOR_COUNT]}
            orientation="horizontal"
            showValuesOnTopOfBars
            showHorizontalGridLines={false}
            showXAxisLabels={false}
            labelStrategy="show"
          />
        )}
      </ChartBox>
      <Text variant="small">{t('ladder.explanation')}</Text>
    </Section>
  );
});

export const DeckCharts = memo(function DeckCharts({ deck, now }) {
  return (
    <View style={styles.charts}>
      <Forecast rates={forecastRates(deck, now)} />
      <Ladder stepCounts={deck.stepCounts} />
    </View>
  );
});

const styles = StyleSheet.create({ charts: { gap: space.l } });
