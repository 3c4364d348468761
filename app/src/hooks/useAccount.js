import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const AccountContext = createContext(null);

/** The signed-in person's services. For other hooks: a screen asks for what it needs by name. */
export const useAccount = () => use(AccountContext);

export const useIsOnline = () => useStore(useAccount().connection, ({ isOnline }) => isOnline);
