import { instantInForm, toCareForm, toInstant, wakeFormInput } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChildLine,
  DateTimeField,
  EditorScreen,
  HistoryLine,
} from '../../../components/index.js';
import { useCareActions } from '../../../hooks/useCareActions.js';
import { useEditor } from '../../../hooks/useEditor.js';
import { useFamily } from '../../../hooks/useFamily.js';
import { CheckBanner } from './CheckBanner.js';
import { OthersEventCard } from './OthersEventCard.js';
import { useCareDeletion } from './useCareDeletion.js';

export const WakeTimeForm = ({ sleep }) => {
  const { t } = useTranslation();
  const { timeZone } = useFamily();
  const { wakeAt } = useCareActions();
  const [seen] = useState(sleep);
  const { startAt, endAt } = toCareForm(seen, timeZone);

  const editor = useEditor({
    schema: wakeFormInput,
    values: { endAt },
    save: (form) =>
      wakeAt(
        sleep,
        instantInForm('endAt', form, { event: seen, timeZone, now: toInstant(Date.now()) }),
      ),
  });

  return (
    <EditorScreen
      title={t('records.careEvent.values.type.sleep')}
      editor={editor}
      deletion={useCareDeletion(sleep)}
    >
      <ChildLine childId={seen.childId} />
      <CheckBanner event={seen} />
      <OthersEventCard event={sleep} />
      <Card>
        <DateTimeField
          name="endAt"
          label={t('care.wokeUp')}
          hint={t('care.anyoneWakes')}
          startsFrom={startAt}
        />
      </Card>
      <HistoryLine type="careEvent" record={sleep} />
    </EditorScreen>
  );
};
