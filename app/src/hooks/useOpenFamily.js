import { isOwner } from '@hibinoki/domain';
import { useMemo } from 'react';
import { useAccount } from './useAccount.js';
import { phoneTimeZone } from './useFamily.js';
import { useLocalQuery } from './useRecords.js';
import { usePreference } from './useServices.js';

async function readFamilies(records) {
  const families = await records.list({ type: 'family' });
  const members = await records.list({ type: 'member' });
  const children = await records.list({ type: 'child' });
  return families.map((family) => ({
    ...family,
    members: members.filter(({ familyId }) => familyId === family.id),
    children: children.filter(({ familyId }) => familyId === family.id),
  }));
}

/** What was chosen last, or the nearest thing to it that is still here. */
function chosenIn(families, { familyId, childId }) {
  const isChosen = ({ id }) => id === childId;
  const family =
    families.find(({ children }) => children.some(isChosen)) ??
    families.find(({ id }) => id === familyId) ??
    families.find(({ children }) => children.length > 0) ??
    families[0];
  const children = family?.children ?? [];
  const child =
    children.find(isChosen) ?? children.find(({ archived }) => !archived) ?? children[0];
  return { family, child };
}

/** The value for FamilyContext, with the query behind it. `family` or `child` may be missing. */
export function useOpenFamily() {
  const { userId } = useAccount();
  const [familyId] = usePreference('familyId');
  const [childId] = usePreference('childId');
  const query = useLocalQuery({
    key: ['families'],
    types: ['family', 'member', 'child'],
    read: readFamilies,
  });

  const open = useMemo(() => {
    const families = query.data ?? [];
    const { family, child } = chosenIn(families, { familyId, childId });
    const owns = Boolean(family) && isOwner({ family, userId });
    const timeZone = family?.timeZone ?? phoneTimeZone();
    return { userId, families, family, child, timeZone, isOwner: owns };
  }, [query.data, familyId, childId, userId]);

  return { query, open };
}
