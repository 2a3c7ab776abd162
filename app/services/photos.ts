import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { FilePart } from '@/app/api/client';

const MAX_EDGE_PIXELS = 2048;
const JPEG_QUALITY = 0.8;

export type PhotoSource = 'camera' | 'library';

export interface PhotoService {
  requestPermission(source: PhotoSource): Promise<boolean>;
  /** Returns the URI of a resized JPEG, or null if the user cancels. */
  pickPhoto(source: PhotoSource): Promise<string | null>;
  createFilePart(uri: string): Promise<FilePart>;
}

/** The server cannot decode HEIC, which is the iPhone's default format. */
async function convertToJpeg({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Each holds a native bitmap of tens of megabytes until it is released or garbage collected.
  context.release();
  image.release();
  return result.uri;
}

export const devicePhotos: PhotoService = {
  async requestPermission(source) {
    const { granted } =
      source === 'camera'
        ? await ImagePicker.requestCameraPermissionsAsync()
        : await ImagePicker.requestMediaLibraryPermissionsAsync();
    return granted;
  },
  async pickPhoto(source) {
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const { assets } = await launchPicker({ mediaTypes: 'images' });
    return assets?.[0] ? convertToJpeg(assets[0]) : null;
  },
  createFilePart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
};
