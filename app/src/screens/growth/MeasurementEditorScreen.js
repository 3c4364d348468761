import { useTranslation } from 'react-i18next';
import { RecordGate } from '../../components/index.js';
import { usePermission } from '../../hooks/useWrites.js';
import { MeasurementForm } from './MeasurementForm.js';
import { OthersMeasurement } from './OthersMeasurement.js';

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
