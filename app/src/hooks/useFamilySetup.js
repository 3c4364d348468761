import { useState } from 'react';
import { useAccount } from './useAccount.js';
import { useFamily, useSwitchTo } from './useFamily.js';
import { useServices } from './useServices.js';

/** Creating and joining a family. Each ends with that family open on Home. */
export function useFamilySetup() {
  const { device, preferences } = useServices();
  const { api, pullFamilies } = useAccount();
  const openFamily = useFamily().family;
  const switchTo = useSwitchTo();
  // One key for as long as the screen is open, so that a retry never makes a second family.
  const [key] = useState(device.newId);

  async function open(family) {
    await preferences.set({ inviteCode: null });
    await pullFamilies();
    await switchTo(family);
  }

  return {
    create: async (body) => open((await api('post', '/families', { body, key })).family),

    async join(body) {
      const { family } = await api('post', '/families/join', { body });
      await open(family);
      return { isAlreadyOpen: family.id === openFamily?.id };
    },
  };
}
