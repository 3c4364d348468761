import { useToday } from '../hooks/useClock.js';
import { useFamily } from '../hooks/useFamily.js';
import { useFormat } from '../hooks/useFormat.js';
import { Aside } from './Aside.js';

/** Says whose records these are, the open child's unless given, on a phone with several children. */
export const ChildLine = ({ childId }) => {
  const { child: open, families } = useFamily();
  const format = useFormat();
  const today = useToday();
  const all = families.flatMap(({ children }) => children);
  const child = all.find(({ id }) => id === childId) ?? open;
  if (all.length === 1) return null;
  return <Aside bold tone="ink" text={format.facts(child.name, format.age(child, today))} />;
};
