import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deviceDocuments } from '@/app/services/documents';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => ({ uri: segments.join('/'), move: mockMoveFile })),
}));

const DOCUMENT = { title: 'Lugmark certificate', html: '<p>Certificate</p>' };

test('a shared PDF is A4', async () => {
  await deviceDocuments.sharePdf(DOCUMENT);

  expect(printToFileAsync).toHaveBeenCalledWith({ html: DOCUMENT.html, width: 595, height: 842 });
});

test('a shared PDF is named after its title', async () => {
  await deviceDocuments.sharePdf(DOCUMENT);

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Lugmark certificate.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('a shared PDF replaces an earlier one of the same name', async () => {
  await deviceDocuments.sharePdf(DOCUMENT);

  expect(mockMoveFile).toHaveBeenCalledWith(expect.anything(), { overwrite: true });
});

test('closing the print dialog is not an error', async () => {
  jest.mocked(printAsync).mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(deviceDocuments.printPdf(DOCUMENT)).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  jest.mocked(printAsync).mockRejectedValue(error);

  await expect(deviceDocuments.printPdf(DOCUMENT)).rejects.toBe(error);
});
