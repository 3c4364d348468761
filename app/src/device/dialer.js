import { openURL } from 'expo-linking';

/**
 * `open` takes a tel: link, and rejects or resolves to false on a device that cannot call. It does
 * not ask first, because Android's `canOpenURL` says no without a query in the manifest.
 */
export const dialer = { open: (link) => openURL(link) };
