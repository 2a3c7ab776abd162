import type { Image } from '@/app/api/schema';

export const IMAGE_KINDS: Record<Image['kind'], { label: string; hint: string }> = {
  receipt: { label: 'Receipt', hint: 'With the seller, the date and your name.' },
  papers: { label: 'Papers', hint: 'The warranty card or service papers.' },
  photo: { label: 'Case back', hint: 'The watch itself, with the serial readable.' },
  identity: {
    label: 'Identity document',
    hint: 'The owner’s passport, ID card or driving licence.',
  },
  business: {
    label: 'Business document',
    hint: 'A register extract with the legal name and number.',
  },
  logo: { label: 'Logo', hint: 'A square picture works best. It’s saved at once.' },
  story: { label: 'Photo', hint: 'Optional. Keep serials out of the picture.' },
};
