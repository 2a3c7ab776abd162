import outfitMedium from '@/assets/fonts/Outfit-Medium.ttf';
import outfitRegular from '@/assets/fonts/Outfit-Regular.ttf';
import outfitSemiBold from '@/assets/fonts/Outfit-SemiBold.ttf';
import spaceMonoBold from '@/assets/fonts/SpaceMono-Bold.ttf';
import spaceMonoRegular from '@/assets/fonts/SpaceMono-Regular.ttf';

export const fonts = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semibold: 'Outfit-SemiBold',
  mono: 'SpaceMono-Regular',
  monoBold: 'SpaceMono-Bold',
};

export const fontAssets = {
  [fonts.regular]: outfitRegular,
  [fonts.medium]: outfitMedium,
  [fonts.semibold]: outfitSemiBold,
  [fonts.mono]: spaceMonoRegular,
  [fonts.monoBold]: spaceMonoBold,
};

export const textVariants = {
  display: { fontSize: 32, lineHeight: 38, fontFamily: fonts.regular },
  title: { fontSize: 26, lineHeight: 32, fontFamily: fonts.semibold },
  heading: { fontSize: 19, lineHeight: 25, fontFamily: fonts.semibold },
  subheading: { fontSize: 17, lineHeight: 22, fontFamily: fonts.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
};
