import { useEffect } from 'react';
import { useAccount } from './useAccount.js';
import { useAuth } from './useAuth.js';
import { useFamiliesPull } from './usePolling.js';
import { usePreference, useServices } from './useServices.js';

/** The signed-in person's own account. Each change needs a connection. */
export function useProfile() {
  const { auth } = useServices();
  const { api, pullFamilies } = useAccount();
  const changeBy = (method, path) => async (body) =>
    auth.keepUser((await api(method, path, { body })).user);
  const update = changeBy('patch', '/me');
  return {
    user: useAuth().user,
    update,
    rename: (body) => update(body).then(pullFamilies),
    changePassword: (body) => api('post', '/me/password', { body }),
    sendCode: () => api('post', '/me/email/code'),
    confirmEmail: changeBy('post', '/me/email/confirm'),
  };
}

/** Learns of changes made on another phone, and has mail come in this phone's language. */
export function useProfileSync() {
  const { auth } = useServices();
  const { api } = useAccount();
  const [language] = usePreference('language');
  const { data, dataUpdatedAt } = useFamiliesPull();
  const pulled = data?.user;
  const { locale } = useAuth().user;

  // A failure needs no message: both run again when the app next comes to the front.
  useEffect(() => {
    if (pulled) auth.keepUser(pulled).catch(() => {});
  }, [auth, pulled, dataUpdatedAt]);

  useEffect(() => {
    if (locale === language) return;
    api('patch', '/me', { body: { locale: language } })
      .then(({ user }) => auth.keepUser(user))
      .catch(() => {});
  }, [api, auth, locale, language, dataUpdatedAt]);
}
