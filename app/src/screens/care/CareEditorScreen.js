import {
  AMOUNT_LIMITS,
  DIAPER_KINDS,
  NOTE_LIMITS,
  TEMPERATURE_LIMITS,
  careFormInput,
  fromCareForm,
  toCareForm,
  toInstant,
} from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChoiceField,
  DateTimeField,
  EditorScreen,
  HistoryLine,
  RecordGate,
  TextField,
} from '../../components/index.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { usePermission, useWrites } from '../../hooks/useWrites.js';

const CareForm = ({ event }) => {
  const { t } = useTranslation();
  const { timeZone } = useFamily();
  const writes = useWrites('careEvent');
  const may = usePermission('careEvent');
  const field = useFieldWords('careEvent');
  const [seen] = useState(event);
  const { type } = event;
  const editor = useEditor({
    schema: careFormInput(type),
    values: toCareForm(seen, timeZone),
    save: (form) =>
      writes.update(
        seen,
        fromCareForm(form, { event: seen, timeZone, now: toInstant(Date.now()) }),
      ),
  });
  const deletion = may('delete', event) && {
    title: t('care.delete'),
    question: t('care.deleteQuestion'),
    remove: () => writes.remove(event),
  };

  return (
    <EditorScreen
      title={t(`records.careEvent.values.type.${type}`)}
      editor={editor}
      button={{ disabled: !may('update', event) }}
      deletion={deletion}
    >
      <Card>
        <DateTimeField {...field('startAt')} />
        {type === 'sleep' && <DateTimeField {...field('endAt')} />}
        {type === 'feed' && (
          <TextField
            {...field('amountMl')}
            isOptional
            unit="ml"
            inputMode="numeric"
            limits={AMOUNT_LIMITS}
          />
        )}
        {type === 'diaper' && <ChoiceField {...field('diaperKind', DIAPER_KINDS)} isOptional />}
        {type === 'temp' && (
          <TextField {...field('tempC')} unit="℃" inputMode="decimal" limits={TEMPERATURE_LIMITS} />
        )}
        <TextField {...field('note')} isOptional multiline limits={NOTE_LIMITS} />
      </Card>
      <HistoryLine type="careEvent" record={event} />
    </EditorScreen>
  );
};

export const CareEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  return (
    <RecordGate outlasts type="careEvent" id={route.params.id} title={t('records.careEvent.name')}>
      {(event) => <CareForm event={event} />}
    </RecordGate>
  );
};
