import { deleteCachedFiles } from '@/app/services/cachedFiles';

const mockListCache = jest.fn();
jest.mock('expo-file-system', () => ({ Paths: { cache: { list: () => mockListCache() } } }));

test.each([
  ['Lugmark theft record.pdf', 1],
  ['ImagePicker', 1],
  ['ImageManipulator', 1],
  ['ExponentAsset-1.ttf', 0],
])('the cache entry %s is deleted %i times', async (name, expectedCount) => {
  const entry = { name, delete: jest.fn() };
  mockListCache.mockReturnValue([entry]);

  await deleteCachedFiles();

  expect(entry.delete).toHaveBeenCalledTimes(expectedCount);
});
