import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/index.js';
import { useFormat } from '../../hooks/useFormat.js';
import { DoseDialog } from './DoseDialog.js';
import { DoseLine } from './DoseLine.js';
import { useVaccineWords } from './useVaccineWords.js';

function markOf({ doneOn, plannedOn, isSkipped, closedAs }) {
  if (doneOn) return { name: 'check-circle', tone: 'green' };
  if (plannedOn && !closedAs) return { name: 'calendar-clock', tone: 'amber' };
  return {
    name: isSkipped || closedAs ? 'minus-circle-outline' : 'circle-outline',
    tone: 'border',
  };
}

/** A dose in a list. A given one opens its editor; any other, what can be done with it. */
export const DoseRow = ({ dose, warning }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useVaccineWords();
  const [isOpen, setIsOpen] = useState(false);
  const { doneOn, plannedOn, closedAs, lastOn, deadline, record } = dose;

  const detail = format.facts(
    (doneOn || closedAs) &&
      plannedOn &&
      t('vaccines.wasPlanned', { date: format.dateSeenFrom(plannedOn, doneOn) }),
    doneOn && record.lot && t('vaccines.lot', { lot: record.lot }),
    closedAs && t(`vaccines.closedAs.${closedAs}`, { date: words.day(lastOn) }),
  );

  return (
    <>
      <DoseLine
        dose={dose}
        mark={markOf(dose)}
        detail={detail}
        warning={warning}
        aside={
          deadline && <Pill tone="rose" text={t('vaccines.by', { date: words.day(deadline) })} />
        }
        onPress={() =>
          doneOn ? navigation.navigate('DoseEditor', { id: record.id }) : setIsOpen(true)
        }
      />
      {isOpen && <DoseDialog dose={dose} onDismiss={() => setIsOpen(false)} />}
    </>
  );
};
