import { METALS, STRAPS, type MetalName, type WatchDesign } from './palette.js';
import { defineGradient, drawRoundShadow, repeatRadially, repeatShape } from './svg.js';

const CASE_RADIUS = 244;
const LUG_PATH = 'M104 -200 V-296 Q118 -304 132 -294 Q146 -214 200 -140 Z';

function defineMetalGradients(metal: MetalName): string {
  const { light, base, dark } = METALS[metal];
  return (
    defineGradient('brushed', [light, base, dark]) +
    defineGradient('polished', [base, light, light, dark, base, light, dark]) +
    defineGradient('recessed', [dark, base, light])
  );
}

function drawStrap(color: string): string {
  const outline = 'M-102 -200 V-300 L-88 -560 H88 L102 -300 V-200 Z';
  return `<path d="${outline}" fill="${color}"/>
    <path d="${outline}" fill="url(#padding)" stroke="#000" stroke-opacity="0.5" stroke-width="3"/>
    <path d="M-72 -560 L-85 -296 H85 L72 -560" fill="none" stroke="#eadbb8" stroke-opacity="0.8"
      stroke-width="3" stroke-dasharray="11 8" stroke-linecap="round"/>`;
}

function drawBracelet(): string {
  const links = repeatShape(6, (index) => {
    const y = -278 - index * 58;
    const halfWidth = 103 - index * 2;
    return `<rect x="${-halfWidth}" y="${y}" width="${halfWidth * 2}" height="58" rx="6" fill="url(#brushed)"/>
      <rect x="-40" y="${y + 29}" width="80" height="58" rx="7" fill="url(#polished)"/>`;
  });
  return `<g stroke="#1c1d20" stroke-opacity="0.75" stroke-width="2.5">${links}</g>`;
}

/**
 * Draws the band, lugs, crown and case around the origin. Also defines the gradients `brushed`,
 * `polished` and `recessed` for the shapes drawn over them.
 */
export function drawCase({ metal, band }: Pick<WatchDesign, 'metal' | 'band'>): string {
  const { light, dark } = METALS[metal];
  const bandHalf = band === 'bracelet' ? drawBracelet() : drawStrap(STRAPS[band]);
  const lugs = ['1 1', '-1 1', '1 -1', '-1 -1'].map(
    (scale) => `<path d="${LUG_PATH}" transform="scale(${scale})"/>`,
  );
  return `${defineMetalGradients(metal)}
    <linearGradient id="padding">
      <stop stop-opacity="0.4"/><stop offset="0.2" stop-opacity="0"/>
      <stop offset="0.4" stop-color="#fff" stop-opacity="0.1"/>
      <stop offset="0.7" stop-opacity="0.05"/><stop offset="1" stop-opacity="0.5"/>
    </linearGradient>
    ${repeatRadially(2, () => bandHalf)}
    ${drawRoundShadow(CASE_RADIUS)}
    <g fill="url(#brushed)" stroke="${dark}" stroke-width="1.5">
      ${lugs.join('')}
      <rect x="236" y="-16" width="20" height="32"/>
      <rect x="250" y="-32" width="32" height="64" rx="9"/>
      ${repeatShape(7, (index) => `<path d="M253 ${index * 8 - 24} h26"/>`)}
      <circle r="${CASE_RADIUS}"/>
    </g>
    <circle r="${CASE_RADIUS - 8}" fill="url(#polished)" stroke="${light}" stroke-opacity="0.7"/>`;
}
