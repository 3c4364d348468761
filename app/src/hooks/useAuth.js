import { useStore } from 'zustand';
import { useServices } from './useServices.js';

export function useAuth() {
  const { auth, publicApi } = useServices();
  const enterBy = (path) => async (body) => auth.signIn(await publicApi('post', path, { body }));
  return {
    ...useStore(auth.store),
    restore: auth.restore,
    signUp: enterBy('/auth/signup'),
    signIn: enterBy('/auth/login'),
    sendResetCode: (email) => publicApi('post', '/auth/password/code', { body: { email } }),
    resetPassword: enterBy('/auth/password/reset'),
    signOut: auth.signOut,
    deleteAccount: auth.deleteAccount,
  };
}
