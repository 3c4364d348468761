import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttempt } from '../../hooks/useAttempt.js';
import { useCareActions } from '../../hooks/useCareActions.js';
import { usePrompts } from '../../hooks/useServices.js';
import { useSiblings } from './useSiblings.js';

/** For an event that was logged for the wrong child. `moveTo` resolves to whether it moved. */
export function useMoveToSibling(event) {
  const { t } = useTranslation();
  const { notify } = usePrompts();
  const { move } = useCareActions();
  const attempt = useAttempt();
  // A second tap before the screen has redrawn would make a second copy.
  const movedId = useRef(null);

  async function moveTo({ id, name }) {
    if (movedId.current === event.id) return false;
    movedId.current = event.id;
    const isMoved = await attempt(() => move(event, id));
    if (isMoved) notify(t('care.moved', { name }));
    else movedId.current = null;
    return isMoved;
  }

  return { siblings: useSiblings(event.childId), moveTo };
}
