import { useAttempt } from '../../../hooks/useAttempt.js';
import { useCareActions } from '../../../hooks/useCareActions.js';
import { useFieldWords } from '../../../hooks/useFieldWords.js';
import { StripChoice, StripRow } from './StripChoices.js';

/** Sets the event's field `name` to one of `kinds`. */
export const KindChoices = ({ event, name, kinds }) => {
  const { label, options } = useFieldWords('careEvent')(name, kinds);
  const { update } = useCareActions();
  const attempt = useAttempt();

  return (
    <StripRow role="radiogroup" aria-label={label}>
      {options.map(({ value, title }) => (
        <StripChoice
          key={value}
          role="radio"
          title={title}
          isChosen={event[name] === value}
          onPress={() => attempt(() => update(event, { [name]: value }))}
        />
      ))}
    </StripRow>
  );
};
