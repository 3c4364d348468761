import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

// This installs Crashlytics' handler for uncaught errors, which sends each one's message.
const crashlytics = getCrashlytics();

export const crashReporter = {
  identify: (userId) => setUserId(crashlytics, userId),
  record: (error) => recordError(crashlytics, error),

  /** Stands in front of that handler, and so also of the native crash that follows it. */
  filterUncaught(filter) {
    const report = global.ErrorUtils.getGlobalHandler();
    global.ErrorUtils.setGlobalHandler((error, isFatal) => report(filter(error), isFatal));
  },
};
