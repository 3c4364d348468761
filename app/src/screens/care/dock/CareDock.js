import { isOpenSleep } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, TextLimit } from '../../../components/index.js';
import { CARE_LOOK } from '../../../constants/care.js';
import { SPACE } from '../../../constants/theme.js';
import { useCareActions } from '../../../hooks/useCareActions.js';
import { useLatestCare } from '../../../hooks/useCareEvents.js';
import { useFamily } from '../../../hooks/useFamily.js';
import { useOneAtATime } from '../../../hooks/useOneAtATime.js';
import { useSiblings } from '../useSiblings.js';
import { CareButton } from './CareButton.js';
import { TapStrip } from './TapStrip.js';
import { TemperatureDialog } from './TemperatureDialog.js';
import { useCaptions } from './useCaptions.js';
import { useLastTap } from './useLastTap.js';

/** The care bar, fixed within a thumb's reach, and above it the strip for the last tap. */
export const CareDock = () => {
  const { t } = useTranslation();
  const { name } = useFamily().child;
  const hasSiblings = useSiblings().length > 0;
  const latest = useLatestCare();
  const captions = useCaptions(latest);
  const care = useCareActions();
  const lastTap = useLastTap(latest);
  const [isTakingTemperature, setIsTakingTemperature] = useState(false);

  const openSleep = latest?.sleep.find(isOpenSleep);
  const log = (fields) => lastTap.save(() => care.log(fields));
  const feed = () =>
    lastTap.save(() => care.finishTimer(latest?.feed[0]).then(() => care.log({ type: 'feed' })));
  const sleepOrWake = useOneAtATime(() =>
    openSleep ? lastTap.save(() => care.wake(openSleep), { isWake: true }) : log({ type: 'sleep' }),
  );

  const button = (type) => ({
    ...CARE_LOOK[type],
    title: t(`care.buttons.${type}`),
    caption: captions[type],
  });
  const waking = openSleep && {
    isFilled: true,
    icon: 'white-balance-sunny',
    title: t('care.wake'),
  };

  return (
    <View style={styles.dock}>
      <TextLimit value={1.25}>
        {lastTap.shown && <TapStrip {...lastTap.shown} onClose={lastTap.close} />}
        <Card style={styles.bar}>
          {hasSiblings && (
            <AppText variant="chip" bold centered tone="muted" numberOfLines={1}>
              {t('care.loggingFor', { name })}
            </AppText>
          )}
          <View style={styles.buttons}>
            <CareButton {...button('feed')} onPress={feed} />
            <CareButton {...button('diaper')} onPress={() => log({ type: 'diaper' })} />
            <CareButton {...button('sleep')} {...waking} onPress={sleepOrWake} />
            <CareButton {...button('bath')} onPress={() => log({ type: 'bath' })} />
            <CareButton {...button('temp')} onPress={() => setIsTakingTemperature(true)} />
          </View>
        </Card>
      </TextLimit>
      {isTakingTemperature && (
        <TemperatureDialog
          onSave={(tempC) => log({ type: 'temp', tempC })}
          onDismiss={() => setIsTakingTemperature(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  dock: {
    maxHeight: '85%',
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.md,
    gap: SPACE.sm,
  },
  bar: { padding: SPACE.sm, paddingBottom: SPACE.xs + 2, gap: SPACE.xs + 2 },
  buttons: { flexDirection: 'row', marginHorizontal: -3 },
});
