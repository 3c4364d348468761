import {
  BLANK_CLINIC,
  CLINIC_LIMITS,
  changedFields,
  clinicInput,
  formValues,
} from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Card, EditorScreen, HistoryLine, RecordGate, TextField } from '../../components/index.js';
import { useDraftEditor } from '../../hooks/useDraftEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { CardField } from './CardField.js';

const ClinicForm = ({ clinic }) => {
  const { t } = useTranslation();
  const familyId = useFamily().family.id;
  const words = useFieldWords('clinic');
  const field = (name) => ({ ...words(name), limits: CLINIC_LIMITS[name] });
  const editor = useDraftEditor({
    type: 'clinic',
    record: clinic,
    placeId: familyId,
    schema: clinicInput,
    values: formValues(BLANK_CLINIC, clinic ?? BLANK_CLINIC),
    seen: clinic,
    fieldsOf: (input, seen) => (seen ? changedFields(seen, input) : { ...input, familyId }),
  });
  const restore = (replaced) => editor.fill(formValues(BLANK_CLINIC, replaced));

  return (
    <EditorScreen title={clinic ? t('clinics.edit') : t('clinics.add')} editor={editor}>
      <Card>
        <TextField {...field('name')} />
        <TextField {...field('phone')} isOptional inputMode="tel" autoComplete="off" />
        <TextField
          {...field('hoursText')}
          isOptional
          multiline
          placeholder={t('clinics.hoursExample')}
        />
      </Card>
      <Card>
        <CardField {...words('insuranceCardKey')} isOptional hint={t('clinics.cardAdvice')} />
      </Card>
      {clinic && <HistoryLine type="clinic" record={clinic} onRestore={restore} />}
    </EditorScreen>
  );
};

/** Edits the clinic `{ id }`, or adds one. */
export const ClinicEditorScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  if (!params) return <ClinicForm />;
  return (
    <RecordGate outlasts type="clinic" id={params.id} title={t('clinics.edit')}>
      {(clinic) => <ClinicForm clinic={clinic} />}
    </RecordGate>
  );
};
