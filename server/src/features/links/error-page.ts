import { renderNotice, renderPage } from './page-layout.js';

export function renderErrorPage(message: string): string {
  return renderPage({
    variant: 'no_record',
    documentTitle: 'Lugmark',
    heading: 'We can’t show this page',
    subheading: message,
    body: renderNotice(
      'warning',
      'Checking a watch?',
      'This page is not a result. Don’t buy until you have seen one.',
    ),
  });
}
