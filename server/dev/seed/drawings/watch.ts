import { DIALS, METALS, type WatchDesign } from './palette.js';
import { drawBackground, drawCanvas, drawText, repeatRadially, rotateShape } from './svg.js';
import { drawCase } from './watch-case.js';
import { drawDial } from './watch-dial.js';

const ROTATION_DEGREES = { dress: 18, diver: -16, chronograph: 12 };
const TACHYMETER_SPEEDS = [60, 65, 70, 80, 90, 100, 120, 140, 170, 200, 300, 500];

function drawBezelNumber(value: number, size: number, color: string): string {
  return drawText(String(value), { y: size * 0.36 - 209, size, color, anchor: 'middle' });
}

function drawDiveScale(color: string): string {
  return repeatRadially(60, (minute) => {
    if (minute === 0) return `<path d="M-18 -225 h36 L0 -193 Z" fill="${color}"/>`;
    if (minute % 10 === 0) return drawBezelNumber(minute, 32, color);
    if (minute % 5 === 0) return `<path d="M0 -223 v28" stroke="${color}" stroke-width="8"/>`;
    return minute < 15 ? `<path d="M0 -207 v12" stroke="${color}" stroke-width="3"/>` : '';
  });
}

function drawTachymeterScale(color: string): string {
  const numbers = TACHYMETER_SPEEDS.map((speed) => {
    const elapsedSeconds = 3600 / speed;
    return rotateShape(elapsedSeconds * 6, drawBezelNumber(speed, 20, color));
  });
  return numbers.join('');
}

function drawPushers(): string {
  const pusher = '<path d="M243 -12 h12 v-8 h22 v40 h-22 v-8 h-12 Z" fill="url(#brushed)"/>';
  return rotateShape(-30, pusher) + rotateShape(30, pusher);
}

function drawBezel({ style, metal, dial }: WatchDesign): string {
  const isDiver = style === 'diver';
  const { base, print } = DIALS[isDiver ? dial : 'black'];
  const notch = `<path d="M0 -244 v10" stroke="${METALS[metal].dark}" stroke-width="6"/>`;
  return `${isDiver ? repeatRadially(90, () => notch) : drawPushers()}
    <circle r="232" fill="${base}"/>
    ${isDiver ? drawDiveScale(print) : drawTachymeterScale(print)}`;
}

/** Draws a 16:9 picture of a watch of an invented brand. */
export function drawWatch(design: WatchDesign): string {
  const front =
    design.style === 'dress'
      ? drawDial(design)
      : `${drawBezel(design)}<g transform="scale(0.865)">${drawDial(design)}</g>`;
  return drawCanvas(
    1280,
    720,
    `${drawBackground(DIALS[design.dial].background)}
    <g transform="translate(640 360) rotate(${ROTATION_DEGREES[design.style]})">
      ${drawCase(design)}${front}
    </g>`,
  );
}
