import { CLINIC_LIMITS } from '@hibinoki/domain';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choice, ChoiceGroup, FieldFrame, TextField } from '../../components/index.js';
import { useClinics } from '../../hooks/useClinics.js';

/** Holds a form's `clinicId`, or the `newClinicName` that `useClinicChoice` turns into one. */
export const ClinicField = () => {
  const { t } = useTranslation();
  const { clinics } = useClinics();
  const { setValue } = useFormContext();
  const { field, fieldState } = useController({ name: 'clinicId' });
  const hasNewName = useWatch({ name: 'newClinicName' }) !== '';
  const [isAdding, setIsAdding] = useState(hasNewName);
  const label = t('records.clinic.name');

  function choose(id, adds = false) {
    setValue('newClinicName', '', { shouldDirty: true });
    field.onChange(id);
    setIsAdding(adds);
  }

  return (
    <>
      <FieldFrame label={label} isOptional error={fieldState.error}>
        <ChoiceGroup label={label}>
          {clinics.map(({ id, name }) => (
            <Choice
              key={id}
              title={name}
              isChosen={id === field.value}
              onPress={() => choose(id === field.value ? null : id)}
            />
          ))}
          <Choice
            icon="plus"
            title={t('clinics.new')}
            isChosen={isAdding}
            onPress={() => choose(null, !isAdding)}
          />
        </ChoiceGroup>
      </FieldFrame>
      {isAdding && (
        <TextField
          name="newClinicName"
          label={t('records.clinic.fields.name')}
          hint={t('clinics.newHint')}
          limits={CLINIC_LIMITS.name}
          autoFocus={!hasNewName}
        />
      )}
    </>
  );
};
