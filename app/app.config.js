/** Adds to app.json what each build takes from its environment. */
export default ({ config }) => {
  const { env } = process;
  const isSecure = /^https:\/\/[^\s/]\S*$/.test(env.EXPO_PUBLIC_API_URL);
  if (env.EAS_BUILD_PROFILE === 'production' && !isSecure) {
    throw new Error('A production build needs EXPO_PUBLIC_API_URL, starting with https://.');
  }
  return {
    ...config,
    android: { ...config.android, googleServicesFile: env.GOOGLE_SERVICES_JSON },
    ios: { ...config.ios, googleServicesFile: env.GOOGLE_SERVICES_PLIST },
  };
};
