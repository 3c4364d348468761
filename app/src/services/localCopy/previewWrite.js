import { applyWrite, gone, notFound } from '@hibinoki/domain';

/** What the server will make of an outbox entry, going by what this phone knows. */
export async function previewWrite({ write, at }, { userId, read }) {
  const anchor = await read.find(write.anchor.type, write.anchor.id);
  if (anchor?.deleted) throw gone();
  const family = anchor && (await read.get('family', anchor.record.familyId ?? anchor.id));
  if (!family) throw notFound();
  // Versions are the server's to give. An unsent record has version 0.
  const nextVersion = (record) => record?.version ?? 0;
  return applyWrite(write, { userId, family, now: at, nextVersion, read });
}
