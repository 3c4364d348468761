import { useTranslation } from 'react-i18next';
import { useAttempt } from '../hooks/useAttempt.js';
import { useDiscardQuestion } from '../hooks/useLeaveGuard.js';
import { AppButton } from './AppButton.js';
import { Banner } from './Banner.js';

/** Says when a form has opened on a `useDraftEditor`'s draft, or cannot keep one. */
export const DraftBanner = ({ draft: { isKept, isRestored, startAfresh } }) => {
  const { t } = useTranslation();
  const attempt = useAttempt();
  const question = useDiscardQuestion();
  if (!isKept) return <Banner tone="red" text={t('drafts.notKept')} />;
  return (
    isRestored && (
      <Banner icon="pencil-outline" text={t('drafts.restored')}>
        <AppButton
          kind="card"
          title={t('drafts.discard')}
          onPress={() => attempt(startAfresh, question)}
        />
      </Banner>
    )
  );
};
