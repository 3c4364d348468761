import { useTranslation } from 'react-i18next';
import { EmptyState, ScreenFrame, ScreenScroll } from '../../components/index.js';

const Trouble = (props) => (
  <ScreenFrame>
    <ScreenScroll>
      <EmptyState tone="amber" {...props} />
    </ScreenScroll>
  </ScreenFrame>
);

export const UnreadableScreen = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <Trouble
      icon="cellphone-remove"
      title={t('common.loadFailed')}
      hint={t('welcome.unreadable')}
      action={{ title: t('common.retry'), onPress: () => onRetry() }}
    />
  );
};

export const CrashScreen = ({ onRestart }) => {
  const { t } = useTranslation();
  return (
    <Trouble
      icon="alert-circle-outline"
      title={t('welcome.crashed')}
      hint={t('welcome.crashedHint')}
      action={{ title: t('welcome.backHome'), onPress: onRestart }}
    />
  );
};
