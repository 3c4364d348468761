import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';
import { files } from '../src/device/files.js';
import { sharing } from '../src/device/sharing.js';

jest.mock('expo-sharing');

const SERVED = { uri: 'https://hibinoki.test/media', headers: { Authorization: 'Bearer token' } };

function cached(...path) {
  const file = new File(Paths.cache, ...path);
  file.create({ intermediates: true });
  file.write('bytes');
  return file.uri;
}

test('a kept file moves out of the cache, outlasts its clearing, and goes with its folder', async () => {
  const clearing = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  cached('ImagePicker', 'original.heic');
  await files.keep(cached('ImageManipulator', 'a.jpg'), 'photos/aya/a.photo');
  await files.clearCaches();
  expect(clearing).toHaveBeenCalled();
  expect(new Directory(Paths.cache, 'ImagePicker').exists).toBe(false);
  expect(await files.sizeOf(await files.uriOf('photos/aya/a.photo'))).toBe(5);

  await files.removeFolder('photos/aya');
  await files.remove('photos/aya/a.photo');
  expect(await files.has('photos/aya/a.photo')).toBe(false);
});

test('an upload is a multipart form that reports progress, and hands back any status', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options.onProgress({ bytesSent: 1, totalBytes: 4 });
    return { status: 415, body: '{}' };
  });
  const form = {
    fields: { key: 'a' },
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };
  expect(await files.upload('a.photo', { ...SERVED, ...form })).toEqual({
    status: 415,
    data: '{}',
  });
  expect(form.onProgress).toHaveBeenCalledWith(0.25);
  expect(upload.mock.lastCall).toMatchObject([
    SERVED.uri,
    {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: form.fields,
      headers: SERVED.headers,
      signal: form.signal,
    },
  ]);
});

test('a download lands in the cache, and half of a failed one goes with the cache', async () => {
  jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  const download = jest.spyOn(File, 'downloadFileAsync');
  const source = { ...SERVED, signal: new AbortController().signal };
  download.mockImplementationOnce(async (_url, file) => file.write('card'));
  await files.keep(await files.download(source, 'a'), 'photos/aya/a.photo');
  const { uri, ...options } = source;
  expect(download).toHaveBeenLastCalledWith(
    uri,
    expect.any(File),
    expect.objectContaining(options),
  );

  download.mockImplementationOnce(async (_url, file) => {
    file.write('ca');
    throw new Error('The connection was lost');
  });
  await expect(files.download(source, 'b')).rejects.toThrow();
  await files.clearCaches();
  expect(download.mock.lastCall[1].exists).toBe(false);
  expect(await new File(await files.uriOf('photos/aya/a.photo')).text()).toBe('card');
});

test('the share sheet gets a copy of a photo, from the server or from this phone', async () => {
  const download = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => file.write('served'));
  const shared = () => new File(shareAsync.mock.lastCall[0]).text();
  await sharing.sharePhoto(SERVED, 'a.jpg');
  expect([await shared(), download.mock.lastCall[2].headers]).toEqual(['served', SERVED.headers]);

  const uri = cached('held.photo');
  await sharing.sharePhoto({ uri }, 'a.jpg');
  expect([await shared(), new File(uri).exists]).toEqual(['bytes', true]);
});
