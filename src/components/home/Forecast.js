import { LineChart } from 'react-native-chart-kit/v2';
import { forecastRates } from '../../domain/rate';
import { formatRate, t } from '../../i18n';
import { colors } from '../../styles/theme';
import { Section } from '../Section';
import { Text } from '../Text';
import { ChartBox } from './ChartBox';

const DAYS_PER_LABEL = 15;

function dayLabel(day) {
  if (day % DAYS_PER_LABEL !== 0) return '';
  return day === 0 ? t('forecast.now') : t('forecast.day', { day });
}

export function Forecast({ deck, now }) {
  const rates = forecastRates(deck, now);
  const [today, day1, day7, day14, day30] = [0, 1, 7, 14, 30].map((day) => rates[day]);
  if (day30 === today) return null;
  return (
    <Section title={t('forecast.title')}>
      <Text variant="strong" color={colors.orangeText}>
        {t('forecast.tomorrow', { rate: day1 })}
      </Text>
      <ChartBox height={160} label={t('forecast.chart', { today, day1, day7, day14, day30 })}>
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
            formatXLabel={dayLabel}
            formatYLabel={formatRate}
          />
        )}
      </ChartBox>
      <Text variant="small">{t('forecast.explanation')}</Text>
    </Section>
  );
}
