/** A round case with four lugs and a crown, whose hands form a check mark. The view box is 48 by 48. */
export const LOGO_PATH =
  'M9 24a15 15 0 1 0 30 0a15 15 0 1 0-30 0M17 10l1.6-6.5M31 10l-1.6-6.5M17 38l1.6 6.5M31 38l-1.6 6.5M42 22v4M17.5 23.5l5 5 8.5-10';

const CIRCLE_COUNT = 36;
const CIRCLE_RADIUS = 63;
const CENTER_OFFSET = 36;

/** Circles rotated around the origin, within a radius of 100. */
export const GUILLOCHE_PATH = Array.from({ length: CIRCLE_COUNT }, (_circle, index) => {
  const angle = (2 * Math.PI * index) / CIRCLE_COUNT;
  const startX = (CENTER_OFFSET * Math.cos(angle) - CIRCLE_RADIUS).toFixed(2);
  const startY = (CENTER_OFFSET * Math.sin(angle)).toFixed(2);
  const arc = `a${CIRCLE_RADIUS} ${CIRCLE_RADIUS} 0 1 0`;
  return `M${startX} ${startY}${arc} ${2 * CIRCLE_RADIUS} 0${arc} ${-2 * CIRCLE_RADIUS} 0`;
}).join('');
