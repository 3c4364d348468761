import { takesPrompts } from '@hibinoki/domain';
import { useFamily } from '../../hooks/useFamily.js';

/** The family's other children whose care is being logged. */
export function useSiblings(childId) {
  const { family, child } = useFamily();
  return family.children.filter(
    (other) => other.id !== (childId ?? child.id) && takesPrompts(other),
  );
}
