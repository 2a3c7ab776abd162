export const METALS = {
  steel: { light: '#fafbfc', base: '#bcc1c8', dark: '#646a73' },
  gold: { light: '#fff1c2', base: '#dcb45c', dark: '#86621d' },
  roseGold: { light: '#ffe4d4', base: '#d9a080', dark: '#8a553b' },
  titanium: { light: '#cfd1d2', base: '#8f9295', dark: '#47494d' },
};
export type MetalName = keyof typeof METALS;

export const BLUED_STEEL = { light: '#3f66c4', base: '#27448f', dark: '#0f1c45' };

export const DIALS = {
  green: { base: '#123a2b', print: '#f0e4bd', contrast: '#e9e4d4', background: '#2b5a48' },
  blue: { base: '#15295a', print: '#eef1f7', contrast: '#dfe3ea', background: '#2f4677' },
  black: { base: '#131417', print: '#f1eee4', contrast: '#e7e4da', background: '#4b5058' },
  burgundy: { base: '#531522', print: '#f5e3c5', contrast: '#ecdfc9', background: '#66303a' },
  brown: { base: '#472a15', print: '#f1dcae', contrast: '#e6d3a8', background: '#624a30' },
  silver: { base: '#d9dad8', print: '#1d1f24', contrast: '#1b1d22', background: '#465563' },
  ivory: { base: '#eadfc4', print: '#2d251b', contrast: '#3a2f22', background: '#5e3038' },
  salmon: { base: '#e2a489', print: '#2b2024', contrast: '#f0cdb9', background: '#35495a' },
};
type DialName = keyof typeof DIALS;

export const LIGHT_DIALS: DialName[] = ['silver', 'ivory', 'salmon'];

export const STRAPS = { tan: '#74461f', black: '#1d1c1e', navy: '#1e2b48', olive: '#4a4f32' };

export interface WatchDesign {
  style: 'dress' | 'diver' | 'chronograph';
  metal: MetalName;
  dial: DialName;
  band: keyof typeof STRAPS | 'bracelet';
}
