import { AUTHOR, MEMBERS, collectionRows } from '../accessRows.js';

// A child of its own each time, or the profile's author would be whoever posted to it first.
async function newProfile({ owner, family, child: { name, status, birthDate } }) {
  const { id } = await owner.create('/children', { familyId: family.id, name, status, birthDate });
  return { childId: id, allergies: 'Egg' };
}

export default {
  ...collectionRows('/visits', {
    fields: ({ child }) => ({ childId: child.id, date: '2025-06-10', symptoms: 'A cough' }),
    edit: { diagnosis: 'A cold' },
    update: AUTHOR,
  }),
  ...collectionRows('/clinics', {
    fields: ({ family }) => ({ familyId: family.id, name: 'Aoba' }),
    edit: { phone: '03-0000-0000' },
    update: MEMBERS,
  }),
  ...collectionRows('/health-profiles', {
    fields: newProfile,
    edit: { conditions: 'Asthma' },
    update: MEMBERS,
  }),
};
