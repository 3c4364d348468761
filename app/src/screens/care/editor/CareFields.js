import {
  AMOUNT_LIMITS,
  CARE_TYPES,
  DIAPER_KINDS,
  FEED_KINDS,
  NOTE_LIMITS,
  NURSING_LIMITS,
  SIDES,
  TEMPERATURE_LIMITS,
} from '@hibinoki/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Card,
  ChoiceField,
  DateTimeField,
  TextField,
  ZoneNote,
} from '../../../components/index.js';
import { SPACE } from '../../../constants/theme.js';
import { useFieldWords } from '../../../hooks/useFieldWords.js';
import { MedicineFields } from './MedicineFields.js';

const NursingFields = () => {
  const { t } = useTranslation();
  const { options } = useFieldWords('careEvent')('side', SIDES);
  return (
    <View style={styles.sides}>
      {options.map(({ value, title }) => (
        <View key={value} style={styles.side}>
          <TextField
            name={`${value}Minutes`}
            label={title}
            isOptional
            unit={t('care.units.minutes')}
            inputMode="numeric"
            limits={NURSING_LIMITS}
          />
        </View>
      ))}
    </View>
  );
};

export const CareFields = ({ event }) => {
  const { t } = useTranslation();
  const field = useFieldWords('careEvent');
  const { type, startAt, feedKind, leftMinutes, rightMinutes } = useWatch();
  const isSleep = type === 'sleep';
  const wasNursed = Boolean(feedKind === 'breast' || event.side || leftMinutes || rightMinutes);

  return (
    <Card>
      {!event.id && <ChoiceField {...field('type', CARE_TYPES)} />}
      <DateTimeField {...field('startAt')} {...(isSleep && { label: t('care.fellAsleep') })} />
      {(isSleep || event.endAt) && (
        <DateTimeField
          {...field('endAt')}
          {...(isSleep && { label: t('care.wokeUp') })}
          hint={!event.endAt && t('care.endHint')}
          startsFrom={startAt}
        />
      )}
      <ZoneNote />
      {type === 'feed' && (
        <>
          <ChoiceField {...field('feedKind', FEED_KINDS)} isOptional />
          {wasNursed && <NursingFields />}
          <TextField
            {...field('amountMl')}
            isOptional
            unit="ml"
            inputMode="numeric"
            limits={AMOUNT_LIMITS}
          />
        </>
      )}
      {type === 'diaper' && <ChoiceField {...field('diaperKind', DIAPER_KINDS)} isOptional />}
      {type === 'temp' && (
        <TextField
          {...field('tempC')}
          unit={t('care.units.celsius')}
          inputMode="decimal"
          limits={TEMPERATURE_LIMITS}
        />
      )}
      {type === 'medicine' && <MedicineFields isNew={!event.id} />}
      <TextField {...field('note')} isOptional multiline limits={NOTE_LIMITS} />
    </Card>
  );
};

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: SPACE.sm },
  side: { flex: 1 },
});
