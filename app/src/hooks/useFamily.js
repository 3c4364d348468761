import { getCalendars } from 'expo-localization';
import { createContext, use, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from './useAccount.js';
import { useLocalQuery } from './useRecords.js';
import { usePreference, useServices } from './useServices.js';

export const FamilyContext = createContext(null);

/**
 * `{ userId, families, family, child, timeZone, isOwner }`: the open child and its family. Each
 * family holds its `members` and `children`.
 */
export const useFamily = () => use(FamilyContext);

export const phoneTimeZone = () => getCalendars()[0].timeZone;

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
    const isOwner = family?.ownerId === userId;
    const timeZone = family?.timeZone ?? phoneTimeZone();
    return { userId, families, family, child, timeZone, isOwner };
  }, [query.data, familyId, childId, userId]);

  return { query, open };
}

/** `switchTo(family, child?)` opens that family on every screen. */
export function useSwitchTo() {
  const { preferences } = useServices();
  return (family, child) => preferences.set({ familyId: family.id, childId: child?.id });
}

/** `nameOf(userId)`: a member's name, or "former member". */
export function useMemberName() {
  const { t } = useTranslation();
  const { family } = useFamily();
  return (id) =>
    family.members.find(({ userId }) => userId === id)?.displayName ?? t('family.formerMember');
}
