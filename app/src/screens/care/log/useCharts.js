import { totalsByPartOfDay } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat.js';
import { useCareWords } from '../useCareWords.js';

/** The props of each BarsCard that has something to show, and the label under each date. */
export function useCharts({ range, events, days }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ml } = useCareWords();

  function labelOf(date) {
    const dayOfMonth = Number(date.slice(-2));
    if (range.span === 'week') return format.date(date, 'columnDay');
    return dayOfMonth % 7 === 1 ? String(dayOfMonth) : null;
  }

  const slices =
    range.span === 'day'
      ? totalsByPartOfDay(events, { ...range, date: range.from }).map((part) => {
          const label = format.clock(part.time);
          return { ...part, label, name: t('care.charts.partOfDay', { time: label }) };
        })
      : days.map((day) => ({ ...day, label: labelOf(day.date), name: format.date(day.date) }));

  const chartOf = (id, { per = 1, ...look }) => ({
    id,
    title: t(`care.charts.${id}`),
    bars: slices.map(({ label, name, ...totals }) => ({
      label,
      name,
      value: (totals[id] ?? 0) / per,
    })),
    ...look,
  });
  const times = (count) => t('care.charts.times', { count });
  const charts = [
    chartOf('feeds', { tone: 'amber', say: times }),
    chartOf('amountMl', { tone: 'amber', say: ml }),
    chartOf('diapers', { tone: 'green', say: times }),
    chartOf('sleepMinutes', {
      tone: 'violet',
      per: 60,
      say: (hours) => format.duration(Math.round(hours * 60)),
    }),
  ];

  return { labelOf, charts: charts.filter(({ bars }) => bars.some(({ value }) => value > 0)) };
}
