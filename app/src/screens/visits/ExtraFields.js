import { VISIT_LIMITS, plusDays } from '@hibinoki/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Choice,
  ChoiceGroup,
  DateField,
  FieldFrame,
  TextField,
  TimeField,
} from '../../components/index.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';

const PROSE = { Field: TextField, multiline: true, limits: VISIT_LIMITS.text };

const extrasOn = (date) => ({
  diagnosis: { icon: 'stethoscope', ...PROSE },
  prescription: { icon: 'pill', ...PROSE },
  followUpOn: { icon: 'calendar-refresh', Field: DateField, min: plusDays(date, 1) },
  sinceOn: { icon: 'calendar-start', Field: DateField, max: date },
  time: { icon: 'clock-outline', Field: TimeField },
  note: { icon: 'note-outline', ...PROSE },
});

/** Each optional field waits behind a button, until it is asked for or has held something. */
export const ExtraFields = () => {
  const { t } = useTranslation();
  const field = useFieldWords('visit');
  const values = useWatch();
  const extras = extrasOn(values.date);
  const [shown, setShown] = useState([]);
  const waiting = Object.keys(extras).filter((name) => !shown.includes(name));
  const filled = waiting.filter((name) => values[name]);
  if (filled.length > 0) setShown([...shown, ...filled]);

  return (
    <>
      {shown.map((name) => {
        const { Field, icon, ...props } = extras[name];
        return (
          <Field key={name} {...field(name)} isOptional autoFocus={!values[name]} {...props} />
        );
      })}
      {waiting.length > 0 && (
        <FieldFrame label={t('visits.addMore')}>
          <ChoiceGroup role="group" label={t('visits.addMore')}>
            {waiting.map((name) => (
              <Choice
                key={name}
                role="button"
                icon={extras[name].icon}
                title={field(name).label}
                onPress={() => setShown([...shown, name])}
              />
            ))}
          </ChoiceGroup>
        </FieldFrame>
      )}
    </>
  );
};
