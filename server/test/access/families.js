import { memberPath } from '../../../test/support/membership.js';
import { PASSWORD, familyDetails } from '../../../test/support/people.js';
import { AUTHOR_OR_OWNER, MEMBERS, OWNER, SIGNED_IN, collectionRows } from '../accessRows.js';

const invitePath = ({ family }) => `/families/${family.id}/invite`;
const childFields = ({ family }) => ({ ...familyDetails().child, familyId: family.id });

async function archiving(scene) {
  const { id } = await scene.owner.create('/children', childFields(scene));
  return [`/children/${id}/archive`];
}

export default {
  'POST /families': { statuses: SIGNED_IN, request: () => ['/families', familyDetails()] },
  'POST /families/join': {
    statuses: SIGNED_IN,
    endsSomething: true,
    request: async (scene) => [
      '/families/join',
      { ...(await scene.owner.get(invitePath(scene))), relation: 'other' },
    ],
  },
  'GET /families/:id/invite': { statuses: OWNER, request: (scene) => [invitePath(scene)] },
  'POST /families/:id/invite': { statuses: OWNER, request: (scene) => [invitePath(scene)] },
  'PATCH /families/:id': {
    statuses: OWNER,
    request: ({ family }) => [`/families/${family.id}`, { name: 'The Itos' }],
  },
  'POST /families/:id/owner': {
    statuses: OWNER,
    endsSomething: true,
    request: ({ family, member }) => [`/families/${family.id}/owner`, { userId: member.user.id }],
  },
  'DELETE /families/:id/members/:userId': {
    statuses: AUTHOR_OR_OWNER,
    endsSomething: true,
    request: ({ family, author }) => [memberPath(family, author)],
  },
  'POST /families/:id/deletion': {
    statuses: OWNER,
    endsSomething: true,
    request: ({ family }) => [`/families/${family.id}/deletion`, { password: PASSWORD }],
  },
  'POST /children/:id/archive': { statuses: OWNER, request: archiving },
  'DELETE /children/:id/archive': { statuses: OWNER, request: archiving },
  'GET /children/:id/changes': {
    statuses: MEMBERS,
    request: ({ child }) => [`/children/${child.id}/changes`],
  },
  ...collectionRows('/children', {
    fields: childFields,
    edit: { name: 'Sota' },
    madeBy: 'owner',
    create: OWNER,
    update: MEMBERS,
    remove: OWNER,
  }),
};
