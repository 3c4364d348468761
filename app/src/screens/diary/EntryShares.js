import { dateIn } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppButton, AppText, Banner } from '../../components/index.js';
import { useIsOnline } from '../../hooks/useAccount.js';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useToday } from '../../hooks/useClock.js';
import { useFamily, useMemberName } from '../../hooks/useFamily.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useShares } from '../../hooks/useShares.js';

const LOOKS = {
  sending: { tone: 'amber', icon: 'email-sync-outline' },
  sent: { tone: 'muted', icon: 'email-check-outline' },
  failed: { tone: 'amber', icon: 'email-alert-outline' },
};

const ShareBanner = ({ share, revoke }) => {
  const { t } = useTranslation();
  const { timeZone } = useFamily();
  const format = useFormat();
  const today = useToday();
  const nameOf = useMemberName();
  const attempt = useAttempt();
  const { status, sentCount, failedCount } = share;
  const hasFailed = status === 'failed';

  const sentences = [
    t(`sharing.status.${status}`, {
      name: nameOf(share.authorId),
      count: sentCount,
      until: format.dateSeenFrom(dateIn(share.expiresAt, timeZone), today),
    }),
    !hasFailed && failedCount > 0 && t('sharing.partlyFailed', { count: failedCount }),
  ];
  const title = t(hasFailed ? 'sharing.dismiss' : 'sharing.revoke');
  const question = !hasFailed && {
    title: t('sharing.revokeQuestion'),
    message: t('sharing.revokeMessage'),
    action: title,
    isDestructive: true,
  };

  return (
    <Banner {...LOOKS[status]} text={sentences.filter(Boolean).join('\n')}>
      {revoke && (
        <AppButton
          kind="card"
          tone="red"
          title={title}
          onPress={() => attempt(() => revoke(share), question)}
        />
      )}
    </Banner>
  );
};

/** Who has mailed this entry outside the family, and the button that does so. */
export const EntryShares = ({ entry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { shares, mayRevoke, revoke } = useShares(entry);

  return (
    <>
      {shares.map((share) => (
        <ShareBanner key={share.id} share={share} revoke={mayRevoke(share) && revoke} />
      ))}
      <AppButton
        kind="tinted"
        icon="email-outline"
        title={t('sharing.title')}
        disabled={!isOnline || entry.version === 0}
        onPress={() => navigation.navigate('ShareEntry', { id: entry.id })}
      />
      {!isOnline && (
        <AppText variant="detail" tone="muted" centered>
          {t('sharing.needsConnection')}
        </AppText>
      )}
    </>
  );
};
