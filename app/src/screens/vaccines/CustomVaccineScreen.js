import {
  DOSE_NO_LIMITS,
  NAME_LIMITS,
  customVaccineInput,
  customVaccinePosts,
} from '@hibinoki/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Card,
  ChildLine,
  ChoiceField,
  DateField,
  EditorScreen,
  TextField,
} from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { useDevice } from '../../hooks/useServices.js';
import { useSaveDoses } from '../../hooks/useVaccinations.js';
import { DoneOnField } from './GivenFields.js';

export const CustomVaccineScreen = () => {
  const { t } = useTranslation();
  const { child } = useFamily();
  const today = useToday();
  const field = useFieldWords('dose');
  const save = useSaveDoses();
  const [vaccineCode] = useState(useDevice().newId);
  const editor = useEditor({
    schema: customVaccineInput,
    values: { name: '', doseNo: '1', dateName: 'plannedOn', plannedOn: null, doneOn: null },
    save: (form) => save(customVaccinePosts({ childId: child.id, vaccineCode }, form)),
  });
  const dateName = useWatch({ control: editor.form.control, name: 'dateName' });
  const stages = [
    { value: 'plannedOn', title: t('vaccines.add.planned') },
    { value: 'doneOn', title: t('vaccines.add.given') },
  ];

  return (
    <EditorScreen title={t('vaccines.add.custom')} editor={editor}>
      <ChildLine />
      <Card>
        <TextField {...field('name')} limits={NAME_LIMITS} />
        <TextField {...field('doseNo')} inputMode="numeric" limits={DOSE_NO_LIMITS} />
        <ChoiceField name="dateName" label={t('vaccines.add.stage')} options={stages} />
        {dateName === 'doneOn' ? (
          <DoneOnField />
        ) : (
          <DateField {...field('plannedOn')} min={today} />
        )}
      </Card>
    </EditorScreen>
  );
};
