import { isTimerForgotten, needsWakeCheck } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/index.js';
import { useNow } from '../../../hooks/useClock.js';

/** Says why this event's times are in doubt, if they are. */
export const CheckBanner = ({ event }) => {
  const { t } = useTranslation();
  const now = useNow();
  const reason =
    (isTimerForgotten(event, now) && t('care.check.feed.forgotten')) ||
    (event.endInferred && t('care.check.sleep.inferred')) ||
    (needsWakeCheck(event, now) && t('care.check.sleep.long'));
  return reason && <Banner tone="amber" icon="clock-alert-outline" text={reason} />;
};
