import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const SHARED_COPIES = 'SharedPhotos';

/** The phone's share sheet. */
export const sharing = {
  shareText: (message) => Share.share({ message }),

  /** A source with `headers` is on the server, and one without is a file on this phone. */
  async sharePhoto({ uri, headers }, name) {
    const copy = new File(Paths.cache, SHARED_COPIES, name);
    copy.parentDirectory.create({ idempotent: true });
    if (headers) await File.downloadFileAsync(uri, copy, { headers, idempotent: true });
    else await new File(uri).copy(copy, { overwrite: true });
    await shareAsync(copy.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  },
};
