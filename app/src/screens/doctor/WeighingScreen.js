import { MEASUREMENT_LIMITS, weighingInput } from '@hibinoki/domain';
import { useTranslation } from 'react-i18next';
import { Card, DateField, EditorScreen, TextField } from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useWrites } from '../../hooks/useWrites.js';
import { ChildLine } from '../health/ChildLine.js';

/** Adds a measurement that holds only a weight. */
export const WeighingScreen = () => {
  const { t } = useTranslation();
  const { child } = useFamily();
  const today = useToday();
  const { create } = useWrites('measurement');
  const editor = useEditor({
    schema: weighingInput,
    values: { date: today, weightKg: '' },
    save: (form) => create({ ...form, childId: child.id }),
  });

  return (
    <EditorScreen title={t('doctor.addWeight')} editor={editor}>
      <ChildLine />
      <Card>
        <TextField
          name="weightKg"
          label={t('doctor.weight')}
          unit="kg"
          inputMode="decimal"
          autoFocus
          limits={MEASUREMENT_LIMITS.weightKg}
        />
        <DateField name="date" label={t('doctor.weighedOn')} min={child.birthDate} max={today} />
      </Card>
    </EditorScreen>
  );
};
