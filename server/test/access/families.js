import { familyDetails } from '../../../test/support/people.js';
import { MEMBERS, OWNER, SIGNED_IN, collectionRows } from '../accessRows.js';

const invitePath = ({ family }) => `/families/${family.id}/invite`;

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
  'GET /children/:id/changes': {
    statuses: MEMBERS,
    request: ({ child }) => [`/children/${child.id}/changes`],
  },
  ...collectionRows('/children', {
    fields: ({ family }) => ({ ...familyDetails().child, familyId: family.id }),
    edit: { name: 'Sota' },
    madeBy: 'owner',
    create: OWNER,
    update: MEMBERS,
    remove: OWNER,
  }),
};
