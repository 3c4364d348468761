import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../../hooks/useAttempt.js';
import { useCareActions } from '../../../hooks/useCareActions.js';
import { useFormat } from '../../../hooks/useFormat.js';
import { usePrompts } from '../../../hooks/useServices.js';
import { useMoveToSibling } from '../useMoveToSibling.js';
import { StripChoice, StripRow } from './StripChoices.js';

const EARLIER_MINUTES = [5, 15, 30];

/** It really happened a little earlier, or to another child. */
export const CorrectionChoices = ({ event, isWake }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { notify } = usePrompts();
  const { startEarlier, wakeEarlier } = useCareActions();
  const { siblings, moveTo } = useMoveToSibling(event);
  const attempt = useAttempt();

  async function moveEarlier(minutes) {
    const moved = await (isWake ? wakeEarlier : startEarlier)(event, minutes);
    if (!moved) notify(t(isWake ? 'faults.endBeforeStart' : 'care.noEarlier'));
  }

  return (
    <StripRow>
      {EARLIER_MINUTES.map((minutes) => (
        <StripChoice
          key={minutes}
          title={t('care.earlier', { minutes })}
          label={format.facts(t('care.earlier', { minutes }), t('care.earlierSpoken', { minutes }))}
          onPress={() => attempt(() => moveEarlier(minutes))}
        />
      ))}
      {!isWake &&
        siblings.map((sibling) => (
          <StripChoice
            key={sibling.id}
            icon="arrow-right"
            title={sibling.name}
            label={t('care.moveTo', { name: sibling.name })}
            onPress={() => moveTo(sibling)}
          />
        ))}
    </StripRow>
  );
};
