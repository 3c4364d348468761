import { MEASURES, asTyped, measurementForm, measurementInput } from '@hibinoki/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AgeDateField,
  AppText,
  Card,
  ChildLine,
  EditorScreen,
  HistoryLine,
} from '../../components/index.js';
import { useToday } from '../../hooks/useClock.js';
import { useDeletion } from '../../hooks/useDeletion.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFamily } from '../../hooks/useFamily.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { useWrites } from '../../hooks/useWrites.js';
import { MeasureField } from './MeasureField.js';

export const MeasurementForm = ({ measurement }) => {
  const { t } = useTranslation();
  const { child } = useFamily();
  const today = useToday();
  const field = useFieldWords('measurement');
  const { create, update } = useWrites('measurement');
  const [seen] = useState(measurement ?? { childId: child.id, date: today });
  const editor = useEditor({
    schema: measurementForm,
    values: asTyped(measurementInput.parse(seen), MEASURES),
    save: (fields) => (seen.id ? update(seen, fields) : create({ ...seen, ...fields })),
  });

  return (
    <EditorScreen
      title={t('records.measurement.name')}
      editor={editor}
      deletion={useDeletion('measurement', measurement)}
    >
      <ChildLine childId={seen.childId} />
      <Card>
        <AgeDateField {...field('date')} min={child.birthDate} />
        {MEASURES.map((name) => (
          <MeasureField key={name} name={name} />
        ))}
        <AppText variant="detail" tone="muted">
          {t('growth.anyOne')}
        </AppText>
      </Card>
      {measurement && (
        <HistoryLine
          type="measurement"
          record={measurement}
          onRestore={(values) => editor.fill(asTyped(values, MEASURES))}
        />
      )}
    </EditorScreen>
  );
};
