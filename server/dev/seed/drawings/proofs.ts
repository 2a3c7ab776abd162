import type { ProofBody } from '../../../src/features/watches/schemas.js';
import type { FactoryWatch } from '../../factories/watches.js';
import { drawCard, drawFields, drawSheet, drawStamp } from './document-layout.js';
import {
  drawBackground,
  drawCanvas,
  drawGuilloche,
  drawText,
  repeatRadially,
  repeatShape,
} from './svg.js';
import { drawCase } from './watch-case.js';

const RETAILER_NAME = 'Pemberly & Vane';
const ENGRAVING_COLOR = '#2c3037';
const RIM_TEXT = 'SAPPHIRE CRYSTAL · WATER RESISTANT · SHOCK PROTECTED · ';

export type ProofKind = ProofBody['kind'];

function drawReceipt({ owner, brand, model, serial }: FactoryWatch): string {
  const fields = drawFields(64, 296, [
    ['Sold to', owner.displayName],
    ['Brand', brand],
    ['Model', model],
    ['Serial number', serial],
    ['Payment', 'Card, paid in full'],
  ]);
  return drawSheet({
    title: RETAILER_NAME,
    subtitle: 'SALES RECEIPT',
    accentColor: '#1d3a30',
    content: fields + drawStamp(590, 850, 'PAID', '#1d6a47'),
  });
}

function drawWarrantyCard({ brand, model, serial }: FactoryWatch): string {
  const fields = drawFields(56, 234, [
    ['Model', model],
    ['Serial number', serial],
    ['Retailer', RETAILER_NAME],
  ]);
  return drawCard({
    title: brand.toUpperCase(),
    subtitle: 'INTERNATIONAL WARRANTY',
    accentColor: '#1d3a30',
    content: drawGuilloche(730, 342, 140, '#8a6719') + fields,
  });
}

function drawCaseBack({ brand, serial }: FactoryWatch): string {
  const engraving = { color: ENGRAVING_COLOR, anchor: 'middle' } as const;
  const rimText = repeatRadially(RIM_TEXT.length, (index) =>
    drawText(RIM_TEXT.charAt(index), { ...engraving, y: -168, size: 21, family: 'monospace' }),
  );
  return drawCanvas(
    1080,
    810,
    `${drawBackground('#3a4658')}
    <g transform="translate(540 405) rotate(-8) scale(1.2)">
      <g transform="scale(-1 1)">${drawCase({ metal: 'steel', band: 'bracelet' })}</g>
      <circle r="218" fill="url(#recessed)" stroke="${ENGRAVING_COLOR}" stroke-width="2"/>
      ${repeatRadially(6, () => '<rect x="-14" y="-217" width="28" height="18" rx="3" fill="#4a4f57"/>')}
      <circle r="196" fill="#c9cdd3" stroke="#f4f5f7" stroke-width="2"/>
      <circle r="154" fill="url(#brushed)" stroke="#737983" stroke-width="2"/>
      <g fill="none" stroke="#fff" stroke-opacity="0.2">
        ${repeatShape(38, (index) => `<circle r="${index * 4 + 3}"/>`)}
      </g>
      ${rimText}
      ${drawText(brand.toUpperCase(), { ...engraving, y: -48, size: 22, family: 'serif', spacing: 1 })}
      ${drawText(serial, { ...engraving, y: 20, size: 46, family: 'monospace', weight: 'bold' })}
      ${drawText('SERIAL NUMBER', { ...engraving, y: 60, size: 14, spacing: 3 })}
    </g>`,
  );
}

export function drawProof(kind: ProofKind, watch: FactoryWatch): string {
  switch (kind) {
    case 'receipt':
      return drawReceipt(watch);
    case 'papers':
      return drawWarrantyCard(watch);
    case 'photo':
      return drawCaseBack(watch);
  }
}
