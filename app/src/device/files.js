import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { SHARED_COPIES } from './sharing.js';

const DOWNLOADS = 'Downloads';

// The folders of the cache in which copies of photos are left.
const COPIES = ['ImagePicker', 'ImageManipulator', SHARED_COPIES, DOWNLOADS];

const fileAt = (path) => new File(Paths.document, path);
const erase = async (entry) => entry.exists && entry.delete();

/** Files that must outlast the cache. A `path` is relative to the documents folder. */
export const files = {
  has: async (path) => fileAt(path).exists,
  uriOf: async (path) => fileAt(path).uri,
  sizeOf: async (uri) => new File(uri).size,
  remove: (path) => erase(fileAt(path)),
  removeFolder: (path) => erase(new Directory(Paths.document, path)),

  async keep(uri, path) {
    fileAt(path).parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(uri).move(fileAt(path));
  },

  /** Fetches a file into the cache, and gives its uri. It rejects unless the reply is a success. */
  async download({ uri, headers, signal }, name) {
    const file = new File(Paths.cache, DOWNLOADS, name);
    file.parentDirectory.create({ idempotent: true });
    await File.downloadFileAsync(uri, file, { headers, signal, idempotent: true });
    return file.uri;
  },

  async upload(path, { uri, headers, fields, signal, onProgress }) {
    const { status, body } = await fileAt(path).upload(uri, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: 'application/octet-stream',
      parameters: fields,
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
    });
    return { status, data: body };
  },

  clearCaches: () =>
    Promise.all([
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      ...COPIES.map((name) => erase(new Directory(Paths.cache, name))),
    ]),
};
