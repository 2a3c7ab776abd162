import { Asset } from 'expo-asset';
import { setStringAsync } from 'expo-clipboard';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';
import { showToast } from '@/app/components/ui';
import type { PdfDocument } from '@/app/services/documents';
import { devicePhotos } from '@/app/services/photos';
import type { Services } from '@/app/services/types';
import { BrowserDatePicker } from './BrowserDatePicker';

const SESSION_KEY = 'lugmark.dev.session';

/** The browser's print dialog saves the page as a PDF. */
async function openDocument({ html }: PdfDocument): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

/** expo-camera would download its decoder from a CDN. */
async function configureLocalQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
}

/** Stand-ins for the device services that the browser preview lacks. */
export function createBrowserServices(): Partial<Services> {
  void configureLocalQrDecoder();
  return {
    sessionStorage: {
      readSession: async () => localStorage.getItem(SESSION_KEY),
      writeSession: async (value) => localStorage.setItem(SESSION_KEY, value),
      deleteSession: async () => localStorage.removeItem(SESSION_KEY),
    },
    documents: { sharePdf: openDocument, printPdf: openDocument },
    photos: { ...devicePhotos, createFilePart: async (uri) => (await fetch(uri)).blob() },
    DatePicker: BrowserDatePicker,
    async shareText(message) {
      await setStringAsync(message);
      showToast('Copied, because the browser preview has no share sheet.');
    },
    deleteCachedFiles: async () => undefined,
    openSettings: async () => showToast('Change this permission in the browser’s site settings.'),
  };
}
