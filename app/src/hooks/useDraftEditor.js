import { changedFields } from '@hibinoki/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from './useAccount.js';
import { useEditor } from './useEditor.js';
import { useFamily } from './useFamily.js';
import { useDevice } from './useServices.js';

const nameOf = (type, placeId) => `${type}/${placeId}`;
const isSame = (values, others) => Object.keys(changedFields(values, others)).length === 0;

/** The values of the draft that waits in one place, if there is one. */
export const useDraftValues = (type, placeId) =>
  useStore(useAccount().drafts.store, (drafts) => drafts[nameOf(type, placeId)]?.values);

/**
 * A `useEditor` that writes a record, and keeps what is entered, photos included, on the phone
 * until then. It edits `record`, or makes a new one; `placeId` (a family, a child, an entry)
 * says which unfinished new record it takes up. `fieldsOf(input, seen)` gives what to send if that
 * is not the whole form; it gets `seen` as that was when the draft began.
 */
export function useDraftEditor({ type, record, placeId, schema, values, ...saving }) {
  const { seen, fieldsOf = (input) => input, onSaved } = saving;
  const { drafts, write } = useAccount();
  const { newId } = useDevice();
  const familyId = useFamily().family.id;
  const name = nameOf(type, record?.id ?? placeId);

  // The target is kept with the draft, so an old draft collides with edits made since it began.
  const newTarget = () =>
    record
      ? { type, op: 'update', id: record.id, baseVersion: record.version, seen }
      : { type, op: 'create', id: newId(), seen };
  const [restored, setRestored] = useState(() => drafts.store.getState()[name]);
  const [target, setTarget] = useState(() => restored?.target ?? newTarget());
  const [isKept, setIsKept] = useState(true);
  const opening = { ...values, ...restored?.values };
  const lastKept = useRef(opening);

  const editor = useEditor({
    schema,
    values: opening,
    async save(input) {
      const fields = await fieldsOf(input, target.seen);
      await write({ ...target, fields: { baseVersion: target.baseVersion, ...fields } });
      // The record is safe, so this is no failed save: a retry would write it again.
      await drafts.remove(name).catch(() => {});
      onSaved?.();
    },
  });
  const { form } = editor;

  const keep = useEffectEvent((entered) => {
    if (isSame(lastKept.current, entered)) return;
    lastKept.current = entered;
    const keeping = isSame(values, entered)
      ? drafts.remove(name)
      : drafts.keep({ name, familyId, target, values: entered });
    keeping.then(
      () => setIsKept(true),
      () => setIsKept(false),
    );
  });
  useEffect(() => {
    const callback = (state) => keep(structuredClone(state.values));
    return form.subscribe({ formState: { values: true }, callback });
  }, [form]);

  function startAfresh() {
    lastKept.current = values;
    form.reset(values);
    setRestored(undefined);
    setTarget(newTarget());
    return drafts.remove(name);
  }

  return { ...editor, draft: { isKept, isRestored: Boolean(restored), startAfresh } };
}
