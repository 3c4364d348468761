import { instantAt, isOpenSleep, needsWakeCheck, timeIn, toInstant } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordGate } from '../../../components/index.js';
import { useFamily } from '../../../hooks/useFamily.js';
import { usePermission } from '../../../hooks/useWrites.js';
import { CareDetails } from './CareDetails.js';
import { CareForm } from './CareForm.js';
import { WakeTimeForm } from './WakeTimeForm.js';

const NewEvent = ({ type = 'feed', date }) => {
  const { timeZone } = useFamily();
  const [event] = useState(() => ({
    type,
    startAt: date ? instantAt(date, timeIn(Date.now(), timeZone), timeZone) : toInstant(Date.now()),
  }));
  return <CareForm event={event} />;
};

/** Someone else's event is read-only, except that anyone may say when a sleep ended. */
const StoredEvent = ({ event }) => {
  const may = usePermission('careEvent');
  const [lacksWakeTime] = useState(() => isOpenSleep(event) || needsWakeCheck(event, Date.now()));
  if (may('update', event)) return <CareForm event={event} />;
  return lacksWakeTime ? <WakeTimeForm sleep={event} /> : <CareDetails event={event} />;
};

/** Opens the event `id`, or else a new one: of `type` and on a past `date`, if they are given. */
export const CareEditorScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  if (!params?.id) return <NewEvent {...params} />;
  return (
    <RecordGate outlasts type="careEvent" id={params.id} title={t('records.careEvent.name')}>
      {(event) => <StoredEvent event={event} />}
    </RecordGate>
  );
};
