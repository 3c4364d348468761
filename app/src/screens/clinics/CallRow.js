import { dialLinkOf } from '@hibinoki/domain';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppDialog, AppText, Row } from '../../components/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useDevice, usePrompts } from '../../hooks/useServices.js';

const NumberDialog = ({ phone, onDismiss }) => {
  const { t } = useTranslation();
  const { notify } = usePrompts();
  const attempt = useAttempt();

  async function copy() {
    await setStringAsync(phone);
    onDismiss();
    notify(t('common.copied'));
  }

  return (
    <AppDialog
      title={t('clinics.dialYourself')}
      action={{ title: t('clinics.copy'), icon: 'content-copy', onPress: () => attempt(copy) }}
      onDismiss={onDismiss}
    >
      <AppText variant="figure" centered selectable maxFontSizeMultiplier={1.4}>
        {phone}
      </AppText>
      <AppText tone="muted">
        {dialLinkOf(phone) ? t('clinics.noDialer') : t('clinics.notDialable')}
      </AppText>
    </AppDialog>
  );
};

/** A Row that opens the dialer with `phone`, or shows the number to copy when that cannot be done. */
export const CallRow = ({ phone, ...row }) => {
  const { dialer } = useDevice();
  const [showsNumber, setShowsNumber] = useState(false);

  async function call() {
    const link = dialLinkOf(phone);
    const isOpened = link && (await dialer.open(link).catch(() => false));
    setShowsNumber(!isOpened);
  }

  return (
    <>
      <Row icon="phone" tone="teal" onPress={call} {...row} />
      {showsNumber && <NumberDialog phone={phone} onDismiss={() => setShowsNumber(false)} />}
    </>
  );
};
