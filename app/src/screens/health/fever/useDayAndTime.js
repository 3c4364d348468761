import { dateIn } from '@hibinoki/domain';
import { useToday } from '../../../hooks/useClock.js';
import { useFamily } from '../../../hooks/useFamily.js';
import { useFormat } from '../../../hooks/useFormat.js';

/** `when(event)`: its time, always with its day, as in "Yesterday 21:05". */
export function useDayAndTime() {
  const format = useFormat();
  const today = useToday();
  const { timeZone } = useFamily();
  return ({ startAt }) =>
    `${format.relativeDate(dateIn(startAt, timeZone), today)} ${format.time(startAt)}`;
}
