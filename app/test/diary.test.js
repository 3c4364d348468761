import { act, fireEvent, screen } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import { memoryFiles } from '../../test/support/memoryFiles.js';
import { layOut, press, renderApp, settle, type } from './support/renderApp.js';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));

const HEIC = {
  uri: 'file:///cache/a.heic',
  mimeType: 'image/heic',
  fileSize: 6e6,
  width: 8064,
  height: 6048,
};

const PHONE = { width: 390, height: 700 };

/** Opens the editor on a phone whose JPEGs weigh a quarter of a byte a pixel. Gives what it saves. */
async function openEditor(device) {
  const files = memoryFiles();
  const saved = [];
  ImageManipulator.manipulate.mockImplementation(() => {
    const contextOf = (size) => ({
      resize: contextOf,
      release() {},
      renderAsync: async () => ({
        ...size,
        release() {},
        async saveAsync({ format }) {
          const uri = `file:///cache/${saved.push(`${format} ${size.width}×${size.height}`)}`;
          files.disk.set(uri, { length: (size.width * size.height) / 4 });
          return { uri };
        },
      }),
    });
    return contextOf({ width: 6048, height: 8064 });
  });
  const app = await renderApp({ device: { files, ...device } });
  await press(/^Diary/, 'tab');
  await press('Write the first entry');
  return { ...app, saved };
}

beforeEach(() => ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true }));

test('a denied camera is explained, with a way to Settings', async () => {
  const openSettings = jest.fn();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await openEditor({ openSettings });
  await press('Camera');
  expect(screen.getByRole('alert')).toHaveTextContent(/not allowed to use the camera/);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a HEIC becomes a JPEG, shrunk if that is too heavy, and only ten photos fit', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: Array(11).fill(HEIC) });
  const { saved } = await openEditor();
  await press('Library');
  expect(saved.slice(0, 2)).toEqual(['jpeg 6048×8064', 'jpeg 1536×2048']);
  expect(screen.getByText('10 of 10 photos')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/room for 10 photos/);
  expect(screen.getByRole('button', { name: 'Camera' })).toBeDisabled();
});

test('a photo that the camera returns after the editor has gone joins the draft', async () => {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await openEditor();
  type('What happened', 'At the park');
  await press('Camera');
  await press('Back');

  ImagePicker.getPendingResultAsync.mockResolvedValueOnce({ assets: [HEIC] });
  await press(/Continue your draft/);
  expect(await screen.findByText('1 of 10 photos')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('At the park')).toBeOnTheScreen();
  await press('Discard the draft');
  await press('Discard');
  expect(screen.getByText('0 of 10 photos')).toBeOnTheScreen();
  await press('Back');
  expect(screen.queryByText('Continue your draft')).toBeNull();
});

test('when a draft cannot reach the disk, the editor says so and asks before closing', async () => {
  const { device } = await openEditor();
  jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('full'));
  type('What happened', 'At the park');
  expect(await screen.findByText(/could not be kept/)).toBeOnTheScreen();
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a new entry takes a comment, is shared by email, and opens its photos', async () => {
  const photoKeys = [crypto.randomUUID(), crypto.randomUUID()];
  await renderApp({
    seed: ({ create, child, today }) =>
      create('/entries', { childId: child.id, date: today, text: 'A first smile', photoKeys }),
  });
  await press(/^Diary/, 'tab');
  await press(/A first smile/);
  await screen.findByTestId('GC_WRAPPER');
  layOut(screen.getByTestId('GC_WRAPPER'), PHONE);
  type('Write a comment', 'So sweet');
  await press('Send the comment');
  expect(await screen.findByTestId('comment')).toHaveTextContent(/Aya.*So sweet/);

  await press('Share by email');
  fireEvent.changeText(await screen.findByLabelText('Email address 1'), 'jiji@hibinoki.test');
  await press('Send the link');
  expect(await screen.findByText(/people outside the family can read/)).toBeOnTheScreen();

  await press('Photo 2 of 2');
  layOut(screen.getByTestId('photo-pager'), PHONE);
  await settle();
  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save or share' })).toBeDisabled();
});

test('an invite link opens the join screen, which also takes a whole pasted invitation', async () => {
  const listening = jest.spyOn(Linking, 'addEventListener').mockClear();
  await renderApp();
  const link = { url: 'hibinoki://join/ABCDE23456' };
  await act(async () => listening.mock.calls.forEach(([, listener]) => listener(link)));
  expect(await screen.findByDisplayValue('ABCDE23456')).toBeOnTheScreen();
  type('Invite code', 'Join us https://hibinoki.test/join/ZZZZZ77777 Valid until Friday');
  await settle();
  expect(screen.getByDisplayValue('ZZZZZ77777')).toBeOnTheScreen();
});
