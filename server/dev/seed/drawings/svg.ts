import escapeHtml from 'escape-html';

interface TextStyle {
  size: number;
  color: string;
  x?: number;
  y?: number;
  /** Generic families only: the installed fonts differ between machines. */
  family?: 'serif' | 'sans-serif' | 'monospace';
  anchor?: 'start' | 'middle' | 'end';
  weight?: 'normal' | 'bold';
  spacing?: number;
}

export function drawCanvas(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
}

export function drawText(text: string, style: TextStyle): string {
  const { x = 0, y = 0, family = 'sans-serif', anchor = 'start', weight = 'normal' } = style;
  return `<text x="${x}" y="${y}" font-family="${family}" font-size="${style.size}"
    font-weight="${weight}" text-anchor="${anchor}" letter-spacing="${style.spacing ?? 0}"
    fill="${style.color}">${escapeHtml(text)}</text>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_value, index) => drawShape(index)).join('');
}

export function rotateShape(degrees: number, shape: string): string {
  return `<g transform="rotate(${degrees})">${shape}</g>`;
}

/** Distributes `count` shapes clockwise around the origin. Each is drawn at 12 o'clock. */
export function repeatRadially(count: number, drawShape: (index: number) => string): string {
  return repeatShape(count, (index) => rotateShape((index * 360) / count, drawShape(index)));
}

/** Defines a diagonal gradient with evenly spaced `colors`. */
export function defineGradient(id: string, colors: readonly string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="1" y2="1">${stops.join('')}</linearGradient>`;
}

/** Fills the canvas with a vignette whose center is `color`. */
export function drawBackground(color: string): string {
  return `<radialGradient id="background" cy="0.42" r="0.78">
      <stop stop-color="${color}"/><stop offset="1" stop-color="#0b0c0e"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>`;
}

/** Uses a gradient because a blur filter is much slower to rasterize. */
export function drawRoundShadow(radius: number): string {
  return `<radialGradient id="shadow">
      <stop offset="0.7" stop-opacity="0.6"/><stop offset="1" stop-opacity="0"/>
    </radialGradient>
    <circle cx="16" cy="16" r="${radius * 1.22}" fill="url(#shadow)"/>`;
}

export function drawGuilloche(x: number, y: number, radius: number, color: string): string {
  return `<g transform="translate(${x} ${y})" fill="none" stroke="${color}" stroke-opacity="0.3">
    ${repeatRadially(36, () => `<circle cy="${radius * 0.4}" r="${radius * 0.6}"/>`)}</g>`;
}
