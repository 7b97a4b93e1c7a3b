import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { pickPhoto } from './pickPhoto';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(size) {
  const context = {
    crop: jest.fn(() => context),
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => ({
      ...size,
      saveAsync: async ({ format }) => ({ uri: `file:///output.${format}` }),
    })),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///IMG_1.HEIC' }] });
});

test('a HEIC photo is returned as a JPEG', async () => {
  mockImage({ width: 3000, height: 4000 });

  expect(await pickPhoto()).toEqual({ status: 'picked', uri: 'file:///output.jpeg' });
});

test('a portrait is cropped to its centre and shrunk', async () => {
  const { crop, resize } = mockImage({ width: 3000, height: 4000 });
  await pickPhoto();

  expect(crop).toHaveBeenCalledWith({ originX: 0, originY: 500, width: 3000, height: 3000 });
  expect(resize).toHaveBeenCalledWith({ width: 640 });
});

test('a small photo is not enlarged', async () => {
  const { resize } = mockImage({ width: 300, height: 200 });
  await pickPhoto();

  expect(resize).toHaveBeenCalledWith({ width: 200 });
});

test('a truncated file gives a message for the parent', async () => {
  mockImage({}).renderAsync.mockRejectedValue(new Error('Could not decode'));

  await expect(pickPhoto()).rejects.toThrow('That photo couldn’t be opened');
});

test('a denied permission is reported', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickPhoto()).toEqual({ status: 'denied' });
});

test('closing the picker is a cancellation', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhoto()).toEqual({ status: 'cancelled' });
});
