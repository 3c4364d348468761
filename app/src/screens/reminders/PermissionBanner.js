import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton, Banner, ButtonRow } from '../../components/index.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useAuth } from '../../hooks/useAuth.js';
import { useReminders } from '../../hooks/useReminders.js';

/**
 * Asks for permission to notify, or leads to Settings once that was denied. Away from the
 * reminder settings, it asks only when there is something to remind of, and offers mail too.
 */
export const PermissionBanner = ({ isInSettings }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const attempt = useAttempt();
  const { user } = useAuth();
  const { permission, shouldAsk, askPermission, openSettings } = useReminders();
  const isDenied = permission === 'denied';
  const isAsking = isInSettings ? permission === 'unasked' : shouldAsk;
  if (!isDenied && !isAsking) return null;

  return (
    <Banner
      tone={isDenied ? 'amber' : 'blue'}
      icon={isDenied ? 'bell-off-outline' : 'bell-outline'}
      text={isDenied ? t('reminders.denied') : t('reminders.why')}
    >
      <ButtonRow>
        <AppButton
          kind={isDenied ? 'card' : 'filled'}
          title={isDenied ? t('common.openSettings') : t('reminders.allow')}
          onPress={() => attempt(isDenied ? openSettings : askPermission)}
        />
        {!isInSettings && !user.emailConfirmed && (
          <AppButton
            kind="card"
            title={t('reminders.mailToo')}
            onPress={() => navigation.navigate('ConfirmEmail', { turnsMailOn: true })}
          />
        )}
      </ButtonRow>
    </Banner>
  );
};
