import { planReminders } from '@hibinoki/domain';
import { createFormat } from '../../utils/createFormat.js';
import { dayAndTime } from '../../utils/dayAndTime.js';

/** Every child of every family on the phone, with the records that the sources read. */
async function readChildren(reader, sources) {
  const children = [];
  for (const child of await reader.list({ type: 'child' })) {
    const { timeZone } = await reader.get('family', child.familyId);
    const records = {};
    for (const { type } of sources)
      records[type] ??= await reader.list({ type, parentId: child.id });
    children.push({ child, timeZone, records });
  }
  return children;
}

/** The plan for what is in the local copy. Each reminder carries the `notice` that words it. */
export async function readPlan({ localCopy, t, language, ...planning }) {
  const children = await localCopy.read((reader) => readChildren(reader, planning.sources));
  const format = createFormat({ t, language });

  return planReminders({ ...planning, children }).map((reminder) => {
    const { id, at, kind, child, about = {}, opens } = reminder;
    const values = {
      name: child.name,
      when: about.date && dayAndTime(format.date(about.date), about.time, format),
      subject: about.subjectIn?.(language),
    };
    const [title, body] = ['title', 'body'].map((part) =>
      t(`reminders.kinds.${kind}.${part}`, values),
    );
    return { ...reminder, notice: { id, at, title, body, opens: { ...opens, childId: child.id } } };
  });
}
