import { dosesToCopy, givenDosesInput, givenDosesPosts, tickedAmong } from '@hibinoki/domain';
import { useEffect, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppButton, Banner, Card, ChildLine, FormScreen } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useDoseRecords, useSaveDoses } from '../../hooks/useVaccinations.js';
import { DoneOnField, GivenChecklist, forEachDose } from './GivenFields.js';
import { useVaccineWords } from './useVaccineWords.js';

/** Copies the paper book a day at a time: pick a date, tick its shots, save, and go on. */
export const CopyDosesScreen = () => {
  const { t } = useTranslation();
  const today = useToday();
  const words = useVaccineWords();
  const { child, records } = useDoseRecords();
  const save = useSaveDoses();
  const [showsAll, setShowsAll] = useState(false);
  const [saved, setSaved] = useState(null);
  const offeredOn = (date) => dosesToCopy(child, records, date);
  const [blank] = useState(() => ({
    ticked: [],
    lots: {},
    products: forEachDose(offeredOn(today), null),
  }));

  const editor = useEditor({
    schema: givenDosesInput,
    values: { ...blank, doneOn: null },
    async save(input) {
      const doses = tickedAmong(offeredOn(input.doneOn), input.ticked);
      await save(givenDosesPosts(doses, input, { child, records }));
      setSaved({ date: input.doneOn, doses });
    },
  });
  const { control, reset } = editor.form;
  const [doneOn, ticked] = useWatch({ control, name: ['doneOn', 'ticked'] });
  const { isSubmitSuccessful } = useFormState({ control });

  useLeaveGuard(ticked.length > 0);
  // The date stays, so that the picker opens near the next one in the book.
  useEffect(() => {
    if (isSubmitSuccessful) reset({ ...blank, doneOn });
  }, [isSubmitSuccessful, reset, blank, doneOn]);

  return (
    <FormScreen
      // Each saved day starts again from the top.
      key={saved?.doses[0].key}
      title={t('vaccines.copy.title')}
      editor={editor}
      button={{ title: t('vaccines.copy.saveDay') }}
    >
      <ChildLine />
      {saved && (
        <Banner
          tone="green"
          icon="check"
          text={t('vaccines.copy.saved', {
            date: words.day(saved.date),
            doses: words.doses(saved.doses),
          })}
        />
      )}
      <Card>
        <DoneOnField hint={t('vaccines.copy.how')} />
      </Card>
      {doneOn && (
        <Card>
          <GivenChecklist
            doses={offeredOn(doneOn).filter(
              ({ key, isLikely }) => showsAll || isLikely || ticked.includes(key),
            )}
          />
          {!showsAll && (
            <AppButton
              kind="tinted"
              title={t('vaccines.copy.showAll')}
              onPress={() => setShowsAll(true)}
            />
          )}
        </Card>
      )}
    </FormScreen>
  );
};
