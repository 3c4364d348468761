import { NO_SUCCESSOR } from '@hibinoki/domain';
import { PASSWORD, apiClient } from './people.js';

export const memberPath = (family, { user }) => `/families/${family.id}/members/${user.id}`;

/** The body that deletes an account. Its `families` go to `successor`, or else with it. */
export const deletionOf = (families, successor) => ({
  password: PASSWORD,
  ownedFamilies: families.map(({ id }) => ({ id, successor: successor?.user.id ?? NO_SUCCESSOR })),
});

/** Each of a person's families as `['Aya owner', 'Ken member']`. */
export const rolesSeenBy = async (person) =>
  (await person.get('/me')).families.map(({ members }) =>
    members.map(({ displayName, role }) => `${displayName} ${role}`),
  );

/** The same person, signed in on another phone. */
export async function onAnotherPhone(url, { user }, password = PASSWORD) {
  const { token } = await apiClient(url).post('/auth/login', { email: user.email, password });
  return { ...apiClient(url, token), user };
}
