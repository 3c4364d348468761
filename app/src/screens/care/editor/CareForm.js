import { careFormInput, fromCareForm, toCareForm, toInstant } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton, ChildLine, EditorScreen, HistoryLine } from '../../../components/index.js';
import { useCareActions } from '../../../hooks/useCareActions.js';
import { useEditor } from '../../../hooks/useEditor.js';
import { useFamily } from '../../../hooks/useFamily.js';
import { useCareWords } from '../useCareWords.js';
import { useMoveToSibling } from '../useMoveToSibling.js';
import { CareFields } from './CareFields.js';
import { CheckBanner } from './CheckBanner.js';
import { useCareDeletion } from './useCareDeletion.js';

/** What moves is the stored event, so these wait until any edits are saved. */
const MoveButtons = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState();
  const { siblings, moveTo } = useMoveToSibling(event);

  return siblings.map((sibling) => (
    <AppButton
      key={sibling.id}
      kind="card"
      icon="arrow-right"
      title={t('care.moveTo', { name: sibling.name })}
      disabled={isDirty}
      onPress={async () => (await moveTo(sibling)) && navigation.goBack()}
    />
  ));
};

/** Adds `event` if it has no id, and otherwise edits it. */
export const CareForm = ({ event }) => {
  const { t } = useTranslation();
  const { timeZone } = useFamily();
  const { word } = useCareWords();
  const { log, update } = useCareActions();
  const [seen] = useState(event);
  const isNew = !seen.id;

  const editor = useEditor({
    schema: careFormInput,
    values: toCareForm(seen, timeZone),
    save(form) {
      const fields = fromCareForm(form, { event: seen, timeZone, now: toInstant(Date.now()) });
      return isNew ? log(fields) : update(seen, fields);
    },
  });

  return (
    <EditorScreen
      title={isNew ? t('care.add') : word('type', seen.type)}
      editor={editor}
      deletion={useCareDeletion(event)}
    >
      <ChildLine childId={seen.childId} />
      {!isNew && <CheckBanner event={seen} />}
      <CareFields event={seen} />
      {!isNew && <HistoryLine type="careEvent" record={event} />}
      {!isNew && <MoveButtons event={event} />}
    </EditorScreen>
  );
};
