import { takesPrompts } from '@hibinoki/domain';
import { useFamily } from '../../hooks/useFamily.js';
import { ChildCards } from './ChildCards.js';

/** The open child's cards, then those of any brothers and sisters who may have come along. */
export const FamilyCards = () => {
  const { family, child: open } = useFamily();
  const siblings = family.children.filter((child) => child.id !== open.id && takesPrompts(child));
  return [open, ...siblings].map((child) => <ChildCards key={child.id} child={child} />);
};
