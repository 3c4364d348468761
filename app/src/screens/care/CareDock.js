import { CARE_TYPES, toInstant } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/index.js';
import { CARE_LOOK } from '../../constants/care.js';
import { SPACE } from '../../constants/theme.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useCareEvents } from '../../hooks/useCareEvents.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useWrites } from '../../hooks/useWrites.js';
import { CareButton } from './CareButton.js';
import { TemperatureDialog } from './TemperatureDialog.js';

export const CareDock = () => {
  const { t } = useTranslation();
  const { child } = useFamily();
  const today = useToday();
  const openSleep = useCareEvents({ from: today, to: today }).data?.openSleep;
  const writes = useWrites('careEvent');
  const attempt = useAttempt();
  const [isTakingTemperature, setIsTakingTemperature] = useState(false);

  const log = (fields) =>
    attempt(() => writes.create({ childId: child.id, startAt: toInstant(Date.now()), ...fields }));

  const tap = (type) => {
    if (type === 'temp') return setIsTakingTemperature(true);
    if (type !== 'sleep' || !openSleep) return log({ type });
    return attempt(() => writes.act('stop', openSleep, { at: toInstant(Date.now()) }));
  };
  const waking = openSleep && {
    isFilled: true,
    icon: 'white-balance-sunny',
    title: t('care.wake'),
  };

  return (
    <Card style={styles.bar}>
      {CARE_TYPES.map((type) => (
        <CareButton
          key={type}
          {...CARE_LOOK[type]}
          title={t(`care.buttons.${type}`)}
          {...(type === 'sleep' && waking)}
          onPress={() => tap(type)}
        />
      ))}
      {isTakingTemperature && (
        <TemperatureDialog
          onSave={(tempC) => log({ type: 'temp', tempC })}
          onDismiss={() => setIsTakingTemperature(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.md,
    padding: SPACE.sm,
    gap: SPACE.xs + 2,
  },
});
