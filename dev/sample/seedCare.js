import { datesBetween, plusDays, toInstant } from '@hibinoki/domain';
import { careDay } from './careDay.js';

const DAYS = 35;

export async function seedCare({ mother, father, baby, today, timeZone }) {
  const now = toInstant(Date.now());
  const events = datesBetween(plusDays(today, -DAYS), today)
    .flatMap((date) => careDay(date, timeZone))
    .filter(({ startAt }) => startAt <= now);

  for (const event of events) {
    const carer =
      event.type === 'bath' || event.amountMl || event.diaperKind === 'both' ? father : mother;
    const endAt = event.endAt <= now ? event.endAt : null;
    await carer.create('/care-events', { ...event, endAt, childId: baby.id });
  }
}
