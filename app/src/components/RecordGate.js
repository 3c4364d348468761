import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../hooks/useRecords.js';
import { EmptyState } from './EmptyState.js';
import { QueryState } from './QueryState.js';
import { ScreenScroll } from './ScreenBody.js';
import { ScreenFrame } from './ScreenFrame.js';

/**
 * Draws the screen `children(record)` once the record is read, or says that it is gone. An editor
 * `outlasts` a deletion on another phone, so that what is being typed stays on screen.
 */
export const RecordGate = ({ type, id, title, outlasts, children }) => {
  const { t } = useTranslation();
  const query = useRecord(type, id);
  const [lastSeen, setLastSeen] = useState(null);
  if (outlasts && query.data && query.data !== lastSeen) setLastSeen(query.data);

  const record = query.data ?? lastSeen;
  if (record) return children(record);
  return (
    <ScreenFrame title={title}>
      <ScreenScroll>
        <QueryState query={query}>
          {() => (
            <EmptyState icon="delete-empty" title={t('common.gone')} hint={t('errors.deleted')} />
          )}
        </QueryState>
      </ScreenScroll>
    </ScreenFrame>
  );
};
