/** Words for a refusal or a failure. A code that this release does not know reads as general. */
export const errorText = (t, { code }) => t([`errors.${code}`, 'errors.general']);

/** Words for one field's fault. `limits` is the `{ min, max }` that the message may quote. */
export const faultText = (t, code, limits) =>
  t([`faults.${code}`, 'faults.invalid'], { ...limits });
