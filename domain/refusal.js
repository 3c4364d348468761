/** A "no" that asking again will not change. It carries codes only: the app words them. */
export class Refusal extends Error {
  constructor(status, code, fields) {
    super(code);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export const invalid = (fields) => new Refusal(400, 'invalid', fields);
export const signedOut = () => new Refusal(401, 'signedOut');
export const forbidden = () => new Refusal(403, 'forbidden');
export const notFound = () => new Refusal(404, 'notFound');
export const idTaken = () => new Refusal(409, 'idTaken');
export const gone = () => new Refusal(410, 'deleted');
