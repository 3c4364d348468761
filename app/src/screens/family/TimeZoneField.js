import { timeIn, zoneChoices, zoneName } from '@hibinoki/domain';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppDialog, FieldFrame, Icon, PickerButton, Row } from '../../components/index.js';
import { useNow } from '../../hooks/useClock.js';
import { phoneTimeZone, useFamily } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';

export const TimeZoneField = () => {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({ name: 'timeZone' });
  const [isChoosing, setIsChoosing] = useState(false);
  const format = useFormat();
  const now = useNow();
  const nearest = [useFamily().timeZone, phoneTimeZone()];
  const label = t('family.timeZone');

  const choose = (timeZone) => {
    field.onChange(timeZone);
    setIsChoosing(false);
  };

  return (
    <FieldFrame label={label} hint={t('family.timeZoneHint')} error={fieldState.error}>
      <PickerButton
        icon="earth"
        label={label}
        text={zoneName(now, field.value, i18n.language)}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <AppDialog title={label} onDismiss={() => setIsChoosing(false)}>
          <View role="radiogroup" aria-label={label}>
            {zoneChoices(nearest, now, i18n.language).map(({ timeZone, name }) => (
              <Row
                key={timeZone}
                role="radio"
                aria-checked={timeZone === field.value}
                title={name}
                detail={format.facts(
                  t('family.timeNow', { time: format.clock(timeIn(now, timeZone)) }),
                  timeZone === phoneTimeZone() && t('family.phoneZone'),
                )}
                end={timeZone === field.value && <Icon name="check" tone="blue" />}
                onPress={() => choose(timeZone)}
              />
            ))}
          </View>
        </AppDialog>
      )}
    </FieldFrame>
  );
};
