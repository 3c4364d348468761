import {
  BLANK_VISIT,
  VISIT_LIMITS,
  carriedOver,
  checkedVisit,
  formValues,
  visitFormInput,
} from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChildLine,
  DateField,
  EditorScreen,
  HistoryLine,
  PhotosField,
  RecordGate,
} from '../../components/index.js';
import { useClinicChoice } from '../../hooks/useClinics.js';
import { useToday } from '../../hooks/useClock.js';
import { useDraftEditor } from '../../hooks/useDraftEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { usePrompts } from '../../hooks/useServices.js';
import { ClinicField } from '../clinics/index.js';
import { ExtraFields } from './ExtraFields.js';
import { SymptomFields } from './SymptomFields.js';

const VisitForm = ({ visit, follows }) => {
  const { t } = useTranslation();
  const { child } = useFamily();
  const today = useToday();
  const field = useFieldWords('visit');
  const withClinic = useClinicChoice();
  const { notify } = usePrompts();
  const opening = visit ?? { childId: child.id, date: today, ...(follows && carriedOver(follows)) };
  const editor = useDraftEditor({
    type: 'visit',
    record: visit,
    placeId: follows ? `${follows.id}/followUp` : child.id,
    schema: visitFormInput,
    values: { ...BLANK_VISIT, ...formValues(BLANK_VISIT, opening) },
    fieldsOf: (form) => withClinic(checkedVisit(form, today)),
    // This closes onto the earlier visit, where nothing else would show that it was saved.
    onSaved: () => follows && notify(t('visits.followUpSaved')),
  });
  const restore = (replaced) => editor.fill(formValues(BLANK_VISIT, replaced));
  const newTitle = follows ? t('visits.addFollowUp') : t('visits.add');

  return (
    <EditorScreen title={visit ? t('visits.edit') : newTitle} editor={editor}>
      <ChildLine childId={opening.childId} />
      <Card>
        <DateField {...field('date')} max={today} />
        <SymptomFields />
      </Card>
      <Card>
        <ClinicField />
        <ExtraFields />
      </Card>
      <Card>
        <PhotosField
          name="photoKeys"
          label={t('visits.photos')}
          isOptional
          purpose="health"
          limits={VISIT_LIMITS.photoKeys}
        />
      </Card>
      {visit && <HistoryLine type="visit" record={visit} onRestore={restore} />}
    </EditorScreen>
  );
};

/** Edits the visit `{ id }`, or records one: that `{ follows }` another, or for the open child. */
export const VisitEditorScreen = ({ route: { params: { id, follows } = {} } }) => {
  const { t } = useTranslation();
  if (!id) return <VisitForm follows={follows} />;
  return (
    <RecordGate outlasts type="visit" id={id} title={t('visits.edit')}>
      {(visit) => <VisitForm visit={visit} />}
    </RecordGate>
  );
};
