import { useAccount } from './useAccount.js';
import { useFamily } from './useFamily.js';

/** Changes to the open family and its members. Each needs a connection. */
export function useFamilySettings() {
  const { api, localCopy, pullFamilies } = useAccount();
  const { family, userId: ownId } = useFamily();
  const path = `/families/${family.id}`;
  const change = async (...request) => localCopy.storeChanges((await api(...request)).changes);

  return {
    edit: (body) => change('patch', path, { body }),
    makeOwner: ({ userId }) => change('post', `${path}/owner`, { body: { userId } }),
    removeMember: ({ userId }) => change('delete', `${path}/members/${userId}`),
    leave: () => api('delete', `${path}/members/${ownId}`).then(pullFamilies),
    deleteFamily: (body) => api('post', `${path}/deletion`, { body }).then(pullFamilies),
  };
}
