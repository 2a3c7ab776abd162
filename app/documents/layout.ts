import type { PdfDocument } from '@/app/services/documents';
import { lightColors as colors } from '@/app/styles';
import { GUILLOCHE_PATH, LOGO_PATH } from '@/app/styles/motifs';
import { html, type Markup } from './markup';

const STYLE_SHEET = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; }
  body { padding: 48px; color: ${colors.text}; font: 15px/1.5 system-ui, sans-serif; }
  body { overflow-wrap: anywhere; }
  header { position: relative; overflow: hidden; padding: 40px; border-radius: 20px; }
  header { background: ${colors.headerBackground}; color: ${colors.headerText}; }
  header > * { position: relative; }
  .frame { position: absolute; inset: 10px; border: 1px solid ${colors.accentText}; border-radius: 12px; }
  .pattern { position: absolute; top: -230px; right: -200px; width: 620px; opacity: 0.3; }
  .wordmark { display: flex; align-items: center; gap: 12px; margin-bottom: 36px; }
  .wordmark { color: ${colors.accent}; font-weight: 600; letter-spacing: 3px; text-transform: uppercase; }
  h1 { font-size: 38px; line-height: 1.2; }
  h2 { font-size: 16px; }
  section { margin: 20px 0; padding: 18px 20px; border-radius: 14px; background: ${colors.accentTint}; }
  table { width: 100%; margin: 20px 0; border-collapse: collapse; }
  td { padding: 10px 4px; border-bottom: 1px solid ${colors.border}; color: ${colors.textMuted}; }
  td + td { color: ${colors.text}; font-weight: 600; text-align: right; }
  header td { border-color: ${colors.headerBorder}; color: ${colors.headerTextMuted}; }
  header td + td { color: ${colors.accent}; font: 600 18px ui-monospace, monospace; }
  .columns { display: flex; align-items: center; gap: 40px; margin-top: 48px; }
  .qr-code { flex: none; width: 200px; height: 200px; overflow: hidden; border-radius: 14px; }
`;

export function buildDocument(title: string, body: Markup[]): PdfDocument {
  const styleElement = { source: `<style>${STYLE_SHEET}</style>` };
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return { title, html: page.source };
}

export function renderBanner(label: string, content: Markup): Markup {
  return html`<header>
    <svg class="pattern" viewBox="-100 -100 200 200">
      <path d="${GUILLOCHE_PATH}" fill="none" stroke="${colors.accent}" stroke-width="0.25" />
    </svg>
    <div class="frame"></div>
    <p class="wordmark">
      <svg width="40" height="40" viewBox="0 0 48 48">
        <path
          d="${LOGO_PATH}"
          fill="none"
          stroke="currentColor"
          stroke-width="3.4"
          stroke-linecap="round"
          stroke-linejoin="round"
        />
      </svg>
      ${label}
    </p>
    ${content}
  </header>`;
}

export function renderNote(title: string, text: string): Markup {
  return html`<section>
    <h2>${title}</h2>
    <p>${text}</p>
  </section>`;
}

/** Rows without a value are omitted. */
export function renderTable(rows: Record<string, string | null | undefined>): Markup {
  const tableRows = Object.entries(rows).flatMap(([label, value]) =>
    value
      ? [
          html`<tr>
            <td>${label}</td>
            <td>${value}</td>
          </tr>`,
        ]
      : [],
  );
  return html`<table>
    ${tableRows}
  </table>`;
}
