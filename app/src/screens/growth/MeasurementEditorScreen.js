import { MEASURES, asTyped, measurementForm, measurementInput } from '@hibinoki/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AgeDateField } from '../../components/fields/AgeDateField.js';
import {
  AppText,
  Card,
  DeleteButton,
  EditorScreen,
  HistoryLine,
  RecordGate,
  Row,
  ScreenFrame,
  ScreenScroll,
} from '../../components/index.js';
import { GROWTH_LOOK } from '../../constants/handbook.js';
import { useToday } from '../../hooks/useClock.js';
import { useEditor } from '../../hooks/useEditor.js';
import { useFamily, useMemberName } from '../../hooks/useFamily.js';
import { useFieldWords } from '../../hooks/useFieldWords.js';
import { useFormat } from '../../hooks/useFormat.js';
import { usePermission, useWrites } from '../../hooks/useWrites.js';
import { MeasureField } from './MeasureField.js';
import { useGrowthWords } from './useGrowthWords.js';

/** A DeleteButton's props, for someone who may delete the measurement. */
function useDeletion(measurement) {
  const { t } = useTranslation();
  const { remove } = useWrites('measurement');
  const may = usePermission('measurement');
  if (!measurement || !may('delete', measurement)) return null;
  return {
    title: t('growth.delete'),
    question: t('growth.deleteQuestion'),
    remove: () => remove(measurement),
  };
}

const MeasurementForm = ({ measurement }) => {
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
      deletion={useDeletion(measurement)}
    >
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

const OthersMeasurement = ({ measurement }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const words = useGrowthWords();
  const name = useMemberName()(measurement.authorId);
  const deletion = useDeletion(measurement);

  return (
    <ScreenFrame title={t('records.measurement.name')}>
      <ScreenScroll>
        <Card>
          <Row
            {...GROWTH_LOOK}
            title={words.figures(measurement)}
            detail={format.date(measurement.date, 'dayWithYear')}
          />
          <AppText variant="detail" tone="muted">
            {t('growth.readOnly', { name })}
          </AppText>
        </Card>
        <HistoryLine type="measurement" record={measurement} />
        {deletion && <DeleteButton {...deletion} onDeleted={navigation.goBack} />}
      </ScreenScroll>
    </ScreenFrame>
  );
};

/** Opens the measurement `id`, or else a new one. */
export const MeasurementEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const may = usePermission('measurement');
  const id = route.params?.id;
  if (!id) return <MeasurementForm />;
  return (
    <RecordGate outlasts type="measurement" id={id} title={t('records.measurement.name')}>
      {(measurement) =>
        may('update', measurement) ? (
          <MeasurementForm measurement={measurement} />
        ) : (
          <OthersMeasurement measurement={measurement} />
        )
      }
    </RecordGate>
  );
};
