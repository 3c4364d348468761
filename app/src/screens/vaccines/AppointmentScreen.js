import { VACCINE_ADVICE, clinicIdOf, dosesIn } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppButton,
  Banner,
  Card,
  ChildLine,
  QueryState,
  ScreenFrame,
  ScreenScroll,
} from '../../components/index.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useVaccinations } from '../../hooks/useVaccinations.js';
import { ClinicLink } from '../clinics/index.js';
import { Passage } from '../health/Passage.js';
import { AppointmentCard } from './AppointmentCard.js';
import { DoneCard } from './DoneList.js';
import { useVaccineWords } from './useVaccineWords.js';

const Day = ({ date, appointments, given }) => {
  const { t, i18n } = useTranslation();
  const words = useVaccineWords();
  // The screen follows the doses that it opened with, when they are moved or given.
  const [opened] = useState(appointments.find((appointment) => appointment.date === date));
  const belongs = (group) =>
    group.date === date ||
    group.doses.some(({ key }) => opened?.doses.some((dose) => dose.key === key));
  const [waiting, done] = [appointments.filter(belongs), given.filter(belongs)];
  const topics = [
    waiting.length > 0 ? ['bring', 'notToday'] : [],
    done.length > 0 ? 'afterwards' : [],
  ].flat();
  if (topics.length === 0)
    return <Banner text={t('vaccines.nothingOn', { date: words.day(date) })} />;

  return (
    <>
      {waiting.map((appointment) => (
        <AppointmentCard key={appointment.date} appointment={appointment} />
      ))}
      {done.map((day) => (
        <DoneCard key={day.date} {...day} />
      ))}
      <ClinicLink id={clinicIdOf(dosesIn([...waiting, ...done]))} />
      <Card>
        {topics.map((topic) => (
          <Passage
            key={topic}
            title={t(`vaccines.sheet.${topic}`)}
            texts={[VACCINE_ADVICE[topic][i18n.language]]}
          />
        ))}
      </Card>
    </>
  );
};

/** One day's vaccinations for the open child. Its route takes the `date`. */
export const AppointmentScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const childId = useFamily().child.id;
  const { query, vaccinations } = useVaccinations();
  const { date } = route.params;

  return (
    <ScreenFrame title={t('vaccines.title')}>
      <ScreenScroll>
        <ChildLine />
        <QueryState query={query}>
          {() => <Day key={`${childId} ${date}`} date={date} {...vaccinations} />}
        </QueryState>
        <AppButton
          kind="card"
          title={t('vaccines.seeAll')}
          onPress={() => navigation.navigate('Vaccinations')}
        />
      </ScreenScroll>
    </ScreenFrame>
  );
};
