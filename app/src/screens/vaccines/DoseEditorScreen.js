import { NOT_GIVEN, doseOf, dosePosts, givenDoseInput, productsOf } from '@hibinoki/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, ChildLine, EditorScreen, HistoryLine, RecordGate } from '../../components/index.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { useDoseWarnings, useSaveDoses } from '../../hooks/useVaccinations.js';
import { DoseWarning } from './DoseWarning.js';
import { DoneOnField, LotField, ProductField } from './GivenFields.js';
import { useVaccineWords } from './useVaccineWords.js';

const DoseForm = ({ record }) => {
  const { t } = useTranslation();
  const field = useFieldWords('dose');
  const words = useVaccineWords();
  const save = useSaveDoses();
  const [seen] = useState(() => doseOf(record));
  const editor = useEditor({
    schema: givenDoseInput,
    values: { doneOn: seen.doneOn, lot: seen.record.lot ?? '', vaccineCode: seen.vaccineCode },
    save: (form) => save(dosePosts(seen, form)),
  });
  const doneOn = useWatch({ control: editor.form.control, name: 'doneOn' });
  const warnings = useDoseWarnings([seen], doneOn);
  const products = productsOf(seen.vaccineCode);
  const deletion = {
    title: t('vaccines.undo'),
    question: t('vaccines.undoQuestion'),
    message: t('vaccines.undoMessage'),
    remove: () => save(dosePosts(seen, NOT_GIVEN)),
  };

  return (
    <EditorScreen title={words.dose(seen)} editor={editor} deletion={deletion}>
      <ChildLine />
      <Card>
        <DoneOnField
          hint={record.plannedOn && t('vaccines.wasPlanned', { date: words.day(record.plannedOn) })}
        />
        <DoseWarning warning={warnings[seen.key]} />
        {products.length > 1 && <ProductField name="vaccineCode" codes={products} />}
        <LotField {...field('lot')} isOptional />
      </Card>
      <HistoryLine type="dose" record={record} />
    </EditorScreen>
  );
};

/** Corrects or undoes a given dose. Its route takes the record's `id`. */
export const DoseEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  return (
    <RecordGate outlasts type="dose" id={route.params.id} title={t('records.dose.name')}>
      {(record) => <DoseForm record={record} />}
    </RecordGate>
  );
};
