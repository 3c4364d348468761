import { timeIn, zoneName } from '@hibinoki/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../hooks/useClock.js';
import { phoneTimeZone, useFamily } from '../hooks/useFamily.js';
import { AppText } from './AppText.js';

/** Says whose clock the times follow, when it is not this phone's. */
export const ZoneNote = memo(function ZoneNote() {
  const { t, i18n } = useTranslation();
  const { timeZone } = useFamily();
  const now = useNow();
  if (timeIn(now, timeZone) === timeIn(now, phoneTimeZone())) return null;
  return (
    <AppText variant="chip" tone="muted">
      {t('time.otherZone', { zone: zoneName(now, timeZone, i18n.language) })}
    </AppText>
  );
});
