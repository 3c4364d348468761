import { getCalendars } from 'expo-localization';
import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from './useServices.js';

export const FamilyContext = createContext(null);

/**
 * `{ userId, families, family, child, timeZone, isOwner }`: the open child and its family. Each
 * family holds its `members` and `children`.
 */
export const useFamily = () => use(FamilyContext);

export const phoneTimeZone = () => getCalendars()[0].timeZone;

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
