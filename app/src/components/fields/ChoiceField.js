import { useController } from 'react-hook-form';
import { Choice, ChoiceGroup } from '../Choice.js';
import { FieldFrame } from './FieldFrame.js';

/**
 * One of `options`, `[{ value, title }]`, or with `isMultiple` a list of them. An optional choice
 * is cleared by a second tap.
 */
export const ChoiceField = ({ name, options, isMultiple, ...frame }) => {
  const { field, fieldState } = useController({ name });
  const chosen = isMultiple ? field.value : [field.value];

  const toggled = (value) => {
    const isChosen = chosen.includes(value);
    if (isMultiple)
      return isChosen ? chosen.filter((other) => other !== value) : [...chosen, value];
    return isChosen && frame.isOptional ? null : value;
  };

  return (
    <FieldFrame {...frame} error={fieldState.error}>
      <ChoiceGroup label={frame.label} role={isMultiple ? 'group' : 'radiogroup'}>
        {options.map(({ value, title }) => (
          <Choice
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            title={title}
            isChosen={chosen.includes(value)}
            onPress={() => field.onChange(toggled(value))}
          />
        ))}
      </ChoiceGroup>
    </FieldFrame>
  );
};
