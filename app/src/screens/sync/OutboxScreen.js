import { useTranslation } from 'react-i18next';
import { AppButton, Banner, EmptyState, ScreenFrame, ScreenList } from '../../components/index.js';
import { useIsOnline } from '../../hooks/useAccount.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { OutboxCard } from './OutboxCard.js';

export const OutboxScreen = () => {
  const { t } = useTranslation();
  const { waiting, refused, send } = useOutbox();
  const isOnline = useIsOnline();

  const reassurance = (
    <Banner tone="amber" icon="cloud-off-outline" text={t('sync.waitingHint')}>
      <AppButton kind="card" title={t('sync.sendNow')} onPress={() => send()} />
    </Banner>
  );
  return (
    <ScreenFrame hidesSync title={t('sync.title')}>
      <ScreenList
        spaced
        data={[...refused, ...waiting]}
        renderItem={({ item }) => <OutboxCard entry={item} />}
        ListHeaderComponent={waiting.length > 0 ? reassurance : null}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            tone="green"
            title={t('sync.allSent')}
            hint={t(isOnline ? 'sync.allSentHint' : 'sync.offlineHint')}
          />
        }
      />
    </ScreenFrame>
  );
};
