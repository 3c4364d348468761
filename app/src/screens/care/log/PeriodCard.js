import { isOpenSleep } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { AppButton, Card, Stepper, ZoneNote } from '../../../components/index.js';
import { useToday } from '../../../hooks/useClock.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { RhythmLegend } from '../rhythm/RhythmLegend.js';
import { RhythmStrip } from '../rhythm/RhythmStrip.js';
import { TotalsRow } from '../TotalsRow.js';

export const PeriodCard = ({ care, period }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { span, from, to } = care.range;
  const hasEvents = care.events.length > 0;

  const edge = (date) =>
    format.date(date, to.startsWith(today.slice(0, 4)) ? 'weekEdge' : 'weekEdgeWithYear');
  const titles = {
    day: format.relativeDate(from, today),
    week: edge(from) + t('time.until') + edge(to),
    month: format.date(from, 'wholeMonth'),
  };

  return (
    <Card>
      <Stepper
        title={titles[span]}
        previous={{ label: t(`care.previous.${span}`), onPress: period.stepBack }}
        next={{ label: t(`care.next.${span}`), onPress: period.stepOn, disabled: period.isCurrent }}
      />
      {hasEvents && (
        <TotalsRow
          totals={care.totals}
          openSleep={period.isCurrent && care.events.find(isOpenSleep)}
        />
      )}
      {hasEvents && span === 'day' && (
        <>
          <RhythmStrip care={care} />
          <RhythmLegend />
        </>
      )}
      <ZoneNote />
      {!period.isCurrent && (
        <AppButton kind="tinted" title={t(`care.backTo.${span}`)} onPress={period.showToday} />
      )}
    </Card>
  );
};
