import { nearestMonthOfAge } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton, AppText, CardList } from '../../components/index.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { AppointmentCard } from './AppointmentCard.js';
import { CopyRow } from './CopyRow.js';
import { DosesCard } from './DosesCard.js';
import { useVaccineWords } from './useVaccineWords.js';

const VISITS_AT_FIRST = 3;

export const PendingList = ({ appointments, suggestions, closed, skipped, looksUncopied }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useFamily();
  const format = useFormat();
  const words = useVaccineWords();
  const [shownVisits, setShownVisits] = useState(VISITS_AT_FIRST);

  return (
    <>
      {looksUncopied && (
        <CardList>
          <CopyRow onPress={() => navigation.navigate('CopyDoses')} />
        </CardList>
      )}
      {appointments.map((appointment) => (
        <AppointmentCard key={appointment.date} appointment={appointment} />
      ))}
      {suggestions.slice(0, shownVisits).map(({ date, doses }, at) => (
        <DosesCard
          key={date}
          testID="suggested-visit"
          title={
            at === 0
              ? t('vaccines.suggestedNext')
              : t('vaccines.around', { age: format.age(child, nearestMonthOfAge(child, date)) })
          }
          detail={words.from(date)}
          aside={
            <AppButton
              kind="tinted"
              title={t('vaccines.plan')}
              label={t('common.labelled', { label: t('vaccines.plan'), value: words.doses(doses) })}
              onPress={() => navigation.navigate('AppointmentEditor', { date, doses })}
            />
          }
          doses={doses}
        />
      ))}
      {suggestions.length > shownVisits && (
        <AppButton
          kind="card"
          icon="chevron-down"
          title={t('vaccines.showLater')}
          onPress={() => setShownVisits(Infinity)}
        />
      )}
      {closed.length > 0 && (
        <DosesCard
          testID="closed-doses"
          title={t('vaccines.closed')}
          detail={t('vaccines.closedHint')}
          doses={closed}
        />
      )}
      {skipped.length > 0 && (
        <DosesCard testID="skipped-doses" title={t('vaccines.skipped')} doses={skipped} />
      )}
      <AppText variant="detail" tone="muted" centered>
        {appointments.length + suggestions.length > 0
          ? t('vaccines.onlyAGuide')
          : t('vaccines.nothingPending')}
      </AppText>
    </>
  );
};
