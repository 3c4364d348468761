import { tickedAmong } from '@hibinoki/domain';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { FieldFrame } from '../../components/index.js';
import { useDoseWarnings } from '../../hooks/useVaccinations.js';
import { DoseLine } from './DoseLine.js';

const TICKED = { name: 'checkbox-marked', tone: 'blue' };
const UNTICKED = { name: 'checkbox-blank-outline', tone: 'border' };

/**
 * The form's `ticked` doses. Each ticked one shows any warning about the date in the field
 * `dateName`, and then `fieldsOf(dose)`.
 */
export const DoseChecklist = ({ doses, dateName, fieldsOf, ...frame }) => {
  const { field, fieldState } = useController({ name: 'ticked' });
  const date = useWatch({ name: dateName });
  const warnings = useDoseWarnings(tickedAmong(doses, field.value), date);

  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <View>
        {doses.map((dose) => {
          const isTicked = field.value.includes(dose.key);
          const others = field.value.filter((key) => key !== dose.key);
          return (
            <DoseLine
              key={dose.key}
              role="checkbox"
              aria-checked={isTicked}
              dose={dose}
              mark={isTicked ? TICKED : UNTICKED}
              warning={warnings[dose.key]}
              onPress={() => field.onChange(isTicked ? others : [...others, dose.key])}
            >
              {isTicked && fieldsOf?.(dose)}
            </DoseLine>
          );
        })}
      </View>
    </FieldFrame>
  );
};
