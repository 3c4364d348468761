import { invalid } from '../refusal.js';

/** Returns the clean input, or refuses it with the first fault of each field. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input ?? {});
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues) {
    fields[path.filter((step) => typeof step === 'string').join('.') || 'body'] ??= message;
  }
  throw invalid(fields);
}

/** Refuses when any of `{ field: condition && 'code' }` holds. `prefix` places nested fields. */
export function refuseFaults(faults, prefix = '') {
  const found = Object.entries(faults).flatMap(([name, code]) =>
    code ? [[prefix + name, code]] : [],
  );
  if (found.length > 0) throw invalid(Object.fromEntries(found));
}
