import { Paths } from 'expo-file-system';

/** The cache directories of expo-image-picker and expo-image-manipulator. */
const PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** Deletes picked photos and shared PDFs, which can show identity documents and full serials. */
export async function deleteCachedFiles(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    if (PHOTO_DIRECTORY_NAMES.includes(entry.name) || entry.name.endsWith('.pdf')) entry.delete();
  }
}
