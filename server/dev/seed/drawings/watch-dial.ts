import { BLUED_STEEL, DIALS, LIGHT_DIALS, METALS, type WatchDesign } from './palette.js';
import { drawText, repeatRadially, rotateShape } from './svg.js';

const DIAL_RADIUS = 208;
const LUME_COLOR = '#f3eed6';
const SUBDIAL_OFFSET = 92;
const CAPTIONS = { dress: 'AUTOMATIC', diver: 'DIVER 300', chronograph: '' };

/** Steel has too little contrast on a light dial, so it is blued there. */
function getHandColors({ metal, dial }: WatchDesign): typeof BLUED_STEEL {
  return metal === 'steel' && LIGHT_DIALS.includes(dial) ? BLUED_STEEL : METALS[metal];
}

function drawSunburst(): string {
  return repeatRadially(120, (index) => {
    const brightness = Math.cos(((index + 20) / 120) * 4 * Math.PI);
    return `<path d="M0 0 L-5.45 -${DIAL_RADIUS} h10.9 Z" shape-rendering="crispEdges"
      fill="${brightness > 0 ? '#fff' : '#000'}" fill-opacity="${brightness ** 2 * 0.14}"/>`;
  });
}

function drawDiverMarker(hour: number): string {
  if (hour === 0) return '<path d="M-21 -182 h42 L0 -128 Z"/>';
  if (hour % 3 === 0) return '<rect x="-10" y="-182" width="20" height="48" rx="2"/>';
  return '<circle cy="-165" r="16"/>';
}

function drawHourMarker({ style, metal }: WatchDesign, hour: number): string {
  const { light, base, dark } = METALS[metal];
  if (style === 'diver') {
    return `<g fill="${LUME_COLOR}" stroke="${base}" stroke-width="4">${drawDiverMarker(hour)}</g>`;
  }
  const length = style === 'dress' ? 44 : 30;
  const offsets = hour === 0 ? [-8, 8] : [0];
  const batons = offsets.map(
    (
      x,
    ) => `<rect x="${x - 5}" y="-184" width="10" height="${length}" fill="${light}" stroke="${dark}"/>
      <rect x="${x}" y="-184" width="5" height="${length}" fill="${dark}" fill-opacity="0.55"/>`,
  );
  return batons.join('');
}

function drawSubdials({ dial }: WatchDesign): string {
  const { base, contrast } = DIALS[dial];
  const ticks = repeatRadially(20, (index) => `<path d="M0 -47 v${index % 5 === 0 ? 12 : 6}"/>`);
  const subdials = [
    { x: -SUBDIAL_OFFSET, y: 0, degrees: 220 },
    { x: SUBDIAL_OFFSET, y: 0, degrees: 130 },
    { x: 0, y: SUBDIAL_OFFSET, degrees: 40 },
  ].map(
    ({ x, y, degrees }) => `<g transform="translate(${x} ${y})" stroke="${base}" stroke-width="2">
      <circle r="52" fill="${contrast}" stroke="url(#recessed)"/>${ticks}
      ${rotateShape(degrees, '<path d="M0 8 V-40" stroke-width="4" stroke-linecap="round"/>')}
      <circle r="5" fill="${base}"/></g>`,
  );
  return subdials.join('');
}

function drawHand(design: WatchDesign, degrees: number, length: number): string {
  const { light, dark } = getHandColors(design);
  const isDauphine = design.style === 'dress';
  const outline = isDauphine
    ? `M0 26 L-12 -12 L0 ${-length} L12 -12 Z`
    : `M-6 24 L-10 ${22 - length} L0 ${-length} L10 ${22 - length} L6 24 Z`;
  const inlay = isDauphine
    ? `<path d="M0 26 V${-length} L12 -12 Z" fill="${dark}" fill-opacity="0.65"/>`
    : `<path d="M-3 -34 L-5 ${26 - length} h10 L3 -34 Z" fill="${LUME_COLOR}" stroke="${dark}"/>`;
  return `<path d="${outline}" transform="translate(5 6) rotate(${degrees})" fill-opacity="0.3"/>
    ${rotateShape(degrees, `<path d="${outline}" fill="${light}" stroke="${dark}" stroke-width="1.5"/>${inlay}`)}`;
}

/** Draws the dial, hands and crystal around the origin. Requires the gradients of `drawCase`. */
export function drawDial(design: WatchDesign): string {
  const { base, print } = DIALS[design.dial];
  const isChronograph = design.style === 'chronograph';
  const secondsColor = isChronograph ? '#d2452f' : METALS[design.metal].base;
  const textStyle = { color: print, anchor: 'middle' } as const;
  return `<circle r="${DIAL_RADIUS + 8}" fill="url(#recessed)"/>
    <circle r="${DIAL_RADIUS}" fill="${base}"/>
    ${drawSunburst()}
    <circle r="${DIAL_RADIUS - 1}" fill="none" stroke="#000" stroke-opacity="0.45" stroke-width="5"/>
    ${repeatRadially(60, () => `<path d="M0 -200 v10" stroke="${print}" stroke-width="2"/>`)}
    ${repeatRadially(12, (hour) => drawHourMarker(design, hour))}
    ${drawText('VALDORNE', { ...textStyle, y: -84, size: 19, family: 'serif', spacing: 3 })}
    ${drawText(CAPTIONS[design.style], { ...textStyle, y: 96, size: 13, spacing: 2 })}
    ${isChronograph ? drawSubdials(design) : ''}
    ${drawHand(design, 304, 126)}${drawHand(design, 54, 184)}
    ${rotateShape(212, `<path d="M-3.5 48 L-1 -194 h2 L3.5 48 Z" fill="${secondsColor}"/>`)}
    <circle r="10" fill="url(#brushed)"/><circle r="3" fill="${base}"/>
    <path d="M-201 54 A208 208 0 0 1 54 -201 Q-120 -120 -201 54 Z" fill="#fff" fill-opacity="0.07"/>`;
}
