import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

const A4_POINTS = { width: 595, height: 842 };
/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export interface PdfDocument {
  /** Also the file name, so it holds no text that a user typed. */
  title: string;
  html: string;
}

export interface DocumentService {
  sharePdf(document: PdfDocument): Promise<void>;
  printPdf(document: PdfDocument): Promise<void>;
}

export const deviceDocuments: DocumentService = {
  async sharePdf({ title, html }) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS });
    const namedFile = new File(Paths.cache, `${title}.pdf`);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: title,
    });
  },
  async printPdf({ html }) {
    await printAsync({ html, ...A4_POINTS }).catch((error: { code?: string }) => {
      if (error.code !== PRINT_CANCELLED_CODE) throw error;
    });
  },
};
