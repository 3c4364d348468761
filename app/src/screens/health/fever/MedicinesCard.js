import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton, AppText, CardList, Row } from '../../../components/index.js';
import { CARE_LOOK } from '../../../constants/care.js';
import { useMemberName } from '../../../hooks/useFamily.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { NotRecorded } from '../NotRecorded.js';
import { useDayAndTime } from './useDayAndTime.js';

const FIRST_SHOWN = 4;

/** Who gave what and when, newest first. `children` close the card. */
export const MedicinesCard = ({ title, medicines, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const nameOf = useMemberName();
  const when = useDayAndTime();
  const [limit, setLimit] = useState(FIRST_SHOWN);

  return (
    <CardList title={title}>
      {medicines.length === 0 && <NotRecorded />}
      {medicines
        .slice(-limit)
        .reverse()
        .map((event) => (
          <Row
            key={event.id}
            testID="medicine"
            {...CARE_LOOK.medicine}
            title={event.medicineName}
            onPress={() => navigation.navigate('CareEditor', { id: event.id })}
          >
            <AppText>{format.facts(when(event), nameOf(event.authorId))}</AppText>
            {event.note && (
              <AppText variant="detail" tone="muted" numberOfLines={2}>
                {event.note}
              </AppText>
            )}
          </Row>
        ))}
      {medicines.length > limit && (
        <AppButton
          kind="text"
          title={t('health.showAll', { total: medicines.length })}
          onPress={() => setLimit(Infinity)}
        />
      )}
      {children}
    </CardList>
  );
};
