// Each rule takes the acting member, `{ userId, family }`, and the record.
export const anyMember = () => true;
export const isOwner = ({ userId, family }) => family.ownerId === userId;
const author = ({ userId }, record) => record.authorId === userId;
const authorOrOwner = (actor, record) => author(actor, record) || isOwner(actor);

/** Told from one person's point of view: nobody else rewords it. */
export const OWN_RECORD = { create: anyMember, update: author, delete: authorOrOwner };

/** A fact about the child: whoever knows it fills it in or corrects it. */
export const SHARED_RECORD = { ...OWN_RECORD, update: anyMember };
