import { showErrorToast, useMenu } from '@/app/components/ui';
import { useServices } from '@/app/providers/ServicesProvider';
import type { PdfDocument } from '@/app/services/documents';

/** Returns a function that offers to share or print a document. */
export function usePdfMenu(): (pdfDocument: PdfDocument) => Promise<void> {
  const { documents } = useServices();
  const showMenu = useMenu();
  return (pdfDocument) =>
    showMenu(pdfDocument.title, [
      {
        icon: 'share-outline',
        title: 'Share or save PDF',
        onSelect: () => documents.sharePdf(pdfDocument).catch(showErrorToast),
      },
      {
        icon: 'print-outline',
        title: 'Print',
        onSelect: () => documents.printPdf(pdfDocument).catch(showErrorToast),
      },
    ]);
}
