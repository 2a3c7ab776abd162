import { drawCanvas, repeatRadially } from './svg.js';

const MARK_COLOR = '#efd9a0';

const MARKS = {
  gear: `<circle r="104"/><circle r="22"/>
    ${repeatRadially(5, () => '<path d="M0 -24 V-102"/>')}
    ${repeatRadially(20, () => '<path d="M0 -108 v-22" stroke-width="16" stroke-linecap="butt"/>')}`,
  hourglass: `<path d="M-92 -124 H92 M-92 124 H92 M-68 -124 C-68 -20 68 20 68 124 M68 -124 C68 -20 -68 20 -68 124"/>
    <path d="M-32 104 L0 66 L32 104 Z" fill="${MARK_COLOR}"/>`,
  dial: `<circle r="134"/><path d="M-46 -32 L0 0 L64 -46"/>
    ${repeatRadially(12, () => '<path d="M0 -110 v12" stroke-width="8"/>')}`,
  moon: `<circle r="134"/>
    <path d="M14 -86 A87 87 0 1 0 82 30 A70 70 0 0 1 14 -86 Z" fill="${MARK_COLOR}" stroke="none"/>`,
  compass: `<circle r="92" stroke-width="7"/>
    ${repeatRadially(4, () => `<path d="M0 -150 L28 -28 L0 0 L-28 -28 Z" fill="${MARK_COLOR}" stroke-width="1"/>`)}`,
};

export interface LogoDesign {
  mark: keyof typeof MARKS;
  color: string;
}

export function drawLogo({ mark, color }: LogoDesign): string {
  return drawCanvas(
    400,
    400,
    `<rect width="400" height="400" fill="${color}"/>
    <g transform="translate(200 200)" fill="none" stroke="${MARK_COLOR}" stroke-width="13"
      stroke-linecap="round" stroke-linejoin="round">${MARKS[mark]}</g>`,
  );
}
