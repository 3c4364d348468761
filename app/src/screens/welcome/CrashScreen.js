import { useTranslation } from 'react-i18next';
import { EmptyState, ScreenFrame, ScreenScroll } from '../../components/index.js';

export const CrashScreen = ({ onRestart }) => {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <ScreenScroll>
        <EmptyState
          icon="alert-circle-outline"
          tone="amber"
          title={t('welcome.crashed')}
          hint={t('welcome.crashedHint')}
          action={{ title: t('welcome.backHome'), onPress: onRestart }}
        />
      </ScreenScroll>
    </ScreenFrame>
  );
};
