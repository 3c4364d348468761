import { givenDosesInput, givenDosesPosts, tickedAmong } from '@hibinoki/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ChildLine, EditorScreen } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useDoseRecords, useSaveDoses } from '../../hooks/useVaccinations.js';
import { DoneOnField, GivenChecklist, LotField, forEachDose } from './GivenFields.js';
import { useVaccineWords } from './useVaccineWords.js';

/** Records its route's `doses` as given: today, or on their planned `date` if that has passed. */
export const MarkDoneScreen = ({ route }) => {
  const { t } = useTranslation();
  const today = useToday();
  const words = useVaccineWords();
  const known = useDoseRecords();
  const save = useSaveDoses();
  const { doses, date } = route.params;
  const editor = useEditor({
    schema: givenDosesInput,
    values: {
      doneOn: date < today ? date : today,
      ticked: doses.map(({ key }) => key),
      lots: forEachDose(doses, ''),
      products: forEachDose(doses, null),
    },
    save: (form) => save(givenDosesPosts(doses, form, known)),
  });
  const given = tickedAmong(doses, useWatch({ control: editor.form.control, name: 'ticked' }));

  return (
    <EditorScreen title={t('vaccines.markDone')} editor={editor}>
      <ChildLine />
      <Card>
        <DoneOnField />
        <GivenChecklist
          doses={doses}
          hint={doses.length > 1 ? t('vaccines.untickHeldBack') : undefined}
        />
      </Card>
      {given.length > 0 && (
        <Card title={t('common.optional', { label: t('records.dose.fields.lot') })}>
          {given.map((dose) => (
            <LotField key={dose.key} name={`lots.${dose.key}`} label={words.dose(dose)} />
          ))}
        </Card>
      )}
    </EditorScreen>
  );
};
