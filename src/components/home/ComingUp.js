import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { comingUp } from '../../domain/progress';
import { t } from '../../i18n';
import { deviceTimeZone, formatWeekday } from '../../i18n/time';
import { space } from '../../styles/theme';
import { Section } from '../Section';
import { ChartBox } from './ChartBox';

// The tallest bar's count goes above it.
const ROOM_FOR_COUNT = 1.2;

const dayName = ({ end }, index, length) => (index === 0 ? t('comingUp.today') : formatWeekday(end, length));

export function ComingUp({ deck, now }) {
  const days = comingUp(deck, now, deviceTimeZone());
  const most = Math.max(...days.map(({ plants }) => plants));
  if (most === 0) return null;
  const spoken = days.map((day, index) =>
    t('comingUp.day', { day: dayName(day, index, 'long'), plants: day.plants }),
  );
  return (
    <Section title={t('comingUp.title')}>
      {/* Seven labels fill a small phone as they are. */}
      <ChartBox
        height={130}
        maxLabelScale={1}
        style={styles.chart}
        label={t('comingUp.chart', { days: spoken.join(', ') })}
      >
        {(box) => (
          <BarChart
            {...box}
            data={days.map((day, index) => ({ day: dayName(day, index, 'short'), plants: day.plants }))}
            xKey="day"
            yKey="plants"
            yDomain={[0, most * ROOM_FOR_COUNT]}
            barRadius={4}
            showValuesOnTopOfBars
            showHorizontalGridLines={false}
            showYAxisLabels={false}
            labelStrategy="show"
          />
        )}
      </ChartBox>
    </Section>
  );
}

// The chart keeps margins for an axis that is not shown.
const styles = StyleSheet.create({
  chart: { marginLeft: -space.xl, marginRight: -space.l, marginVertical: -space.m },
});
