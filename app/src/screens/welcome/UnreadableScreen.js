import { useTranslation } from 'react-i18next';
import { EmptyState, ScreenFrame, ScreenScroll } from '../../components/index.js';

export const UnreadableScreen = ({ onRetry }) => {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScreenScroll>
        <EmptyState
          icon="cellphone-remove"
          tone="amber"
          title={t('common.loadFailed')}
          hint={t('welcome.unreadable')}
          action={{ title: t('common.retry'), onPress: () => onRetry() }}
        />
      </ScreenScroll>
    </ScreenFrame>
  );
};
