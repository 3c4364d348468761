import { FEVER_C, isFever } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/index.js';
import { useCareWords } from '../../care/index.js';
import { FactLine } from '../FactLine.js';
import { FeverChart } from './FeverChart.js';
import { useDayAndTime } from './useDayAndTime.js';

/** A `feverCourse` as a chart over the readings that a doctor asks for. `children` close the card. */
export const TemperatureCard = ({ title, course, hidesLatest, children }) => {
  const { t } = useTranslation();
  const { celsius } = useCareWords();
  const when = useDayAndTime();

  const line = (name) => {
    const reading = course[name];
    return (
      <FactLine
        key={name}
        testID={`reading-${name}`}
        label={t(`health.readings.${name}`, { fever: celsius(FEVER_C) })}
        {...(reading && {
          value: celsius(reading.tempC),
          detail: when(reading),
          tone: isFever(reading) ? 'rose' : 'ink',
        })}
      />
    );
  };

  return (
    <CardList title={title}>
      {course.latest && <FeverChart course={course} />}
      {course.earlierFever && line('earlierFever')}
      {course.latest && ['firstFever', 'highest'].map(line)}
      {!hidesLatest && line('latest')}
      {children}
    </CardList>
  );
};
