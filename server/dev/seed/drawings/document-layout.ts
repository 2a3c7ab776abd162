import { drawCanvas, drawText } from './svg.js';

const TEXT_COLOR = '#23252b';
const LABEL_COLOR = '#6d6a62';
const PAPER_COLOR = '#f8f4ea';
const SPECIMEN_NOTICE = 'SPECIMEN · FICTIONAL DOCUMENT';

type Field = [label: string, value: string];

interface DocumentLayout {
  title: string;
  subtitle: string;
  accentColor: string;
  /** SVG in the document's coordinates. */
  content: string;
}

/** Draws `fields` as a column whose first label is at `x`, `y`. */
export function drawFields(x: number, y: number, fields: Field[]): string {
  const rows = fields.map(
    ([label, value], index) => `<g transform="translate(${x} ${y + index * 96})">
      ${drawText(label.toUpperCase(), { size: 17, color: LABEL_COLOR, spacing: 2 })}
      ${drawText(value, { y: 40, size: 32, color: TEXT_COLOR, family: 'monospace' })}</g>`,
  );
  return rows.join('');
}

export function drawStamp(x: number, y: number, text: string, color: string): string {
  return `<g transform="translate(${x} ${y}) rotate(-14)" opacity="0.75">
    <g fill="none" stroke="${color}"><circle r="84" stroke-width="5"/><circle r="73" stroke-width="2"/></g>
    ${drawText(text, { y: 10, size: 28, color, anchor: 'middle', weight: 'bold', spacing: 2 })}</g>`;
}

function drawSpecimenNotice(x: number, y: number): string {
  return drawText(SPECIMEN_NOTICE, {
    x,
    y,
    size: 18,
    color: '#a3262e',
    anchor: 'middle',
    spacing: 4,
  });
}

/** Draws a signed portrait sheet of 760 × 1060 units on a dark surface. */
export function drawSheet({ title, subtitle, accentColor, content }: DocumentLayout): string {
  const centered = { x: 380, anchor: 'middle' } as const;
  return drawCanvas(
    900,
    1200,
    `<rect width="100%" height="100%" fill="#3d3128"/>
    <g transform="translate(70 70) rotate(-1.5 380 530)">
      <rect x="8" y="12" width="760" height="1060" fill-opacity="0.35"/>
      <rect width="760" height="1060" fill="${PAPER_COLOR}"/>
      ${drawText(title, { ...centered, y: 124, size: 46, color: accentColor, family: 'serif' })}
      ${drawText(subtitle, { ...centered, y: 172, size: 19, color: LABEL_COLOR, spacing: 5 })}
      <path d="M64 214 H696 M64 220 H696 M64 930 H360" stroke="${accentColor}" stroke-width="1.5"/>
      ${content}
      <path d="M80 906 c40 -90 70 -80 40 -20 s10 20 34 -10 s4 44 34 8 s16 22 44 0 s30 10 96 -14"
        fill="none" stroke="#27408b" stroke-width="3" stroke-linecap="round"/>
      ${drawSpecimenNotice(380, 1012)}
    </g>`,
  );
}

/** Draws a landscape card of 920 × 580 units on a dark surface. */
export function drawCard({ title, subtitle, accentColor, content }: DocumentLayout): string {
  return drawCanvas(
    1080,
    810,
    `<rect width="100%" height="100%" fill="#4a4e55"/>
    <g transform="translate(80 115) rotate(2 460 290)">
      <rect x="8" y="14" width="920" height="580" rx="34" fill-opacity="0.35"/>
      <rect width="920" height="580" rx="34" fill="${PAPER_COLOR}"/>
      <path d="M0 160 V34 A34 34 0 0 1 34 0 H886 A34 34 0 0 1 920 34 V160 Z" fill="${accentColor}"/>
      <path d="M0 160 H920" stroke="#d2ac58" stroke-width="5"/>
      ${drawText(title, { x: 56, y: 82, size: 44, color: '#f5e6bd', family: 'serif', spacing: 4 })}
      ${drawText(subtitle, { x: 56, y: 124, size: 19, color: PAPER_COLOR, spacing: 5 })}
      ${content}
      ${drawSpecimenNotice(460, 542)}
    </g>`,
  );
}
