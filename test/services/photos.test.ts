import * as ImagePicker from 'expo-image-picker';
import { devicePhotos } from '@/app/services/photos';

const JPEG_URI = 'file:///cache/converted.jpg';
const mockImage = { saveAsync: jest.fn(async () => ({ uri: JPEG_URI })), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: async () => ({ canceled: true, assets: null }),
  launchImageLibraryAsync: jest.fn(),
}));

function pickLibraryPhoto(width = 4032, height = 3024): Promise<string | null> {
  const assets = [{ uri: 'file:///cache/original.heic', width, height }];
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return devicePhotos.pickPhoto('library');
}

test('each source has its own permission', async () => {
  expect(await devicePhotos.requestPermission('camera')).toBe(false);
  expect(await devicePhotos.requestPermission('library')).toBe(true);
});

test('a cancelled picker gives null', async () => {
  expect(await devicePhotos.pickPhoto('camera')).toBeNull();
});

test('a HEIC photo is converted to JPEG', async () => {
  expect(await pickLibraryPhoto()).toBe(JPEG_URI);
  expect(mockImage.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test.each([
  [4032, 3024, { width: 2048 }],
  [3024, 4032, { height: 2048 }],
])('a photo of %i x %i is resized to %j', async (width, height, expectedSize) => {
  await pickLibraryPhoto(width, height);

  expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
});

test('a small photo is not enlarged', async () => {
  await pickLibraryPhoto(800, 600);

  expect(mockContext.resize).not.toHaveBeenCalled();
});

test('the native bitmaps are released after the conversion', async () => {
  await pickLibraryPhoto();

  expect(mockContext.release).toHaveBeenCalled();
  expect(mockImage.release).toHaveBeenCalled();
});
