export const PRODUCTS = {
  watch_registration: {
    name: 'Watch registration',
    term: 'One payment for this watch',
    benefits: [
      {
        icon: 'eye-outline',
        title: 'Proof reviewed by a person',
        subtitle: 'If it’s rejected, you correct it for free.',
      },
      {
        icon: 'qr-code-outline',
        title: 'A certificate with a QR code',
        subtitle: 'Show it to a buyer when you sell.',
      },
      {
        icon: 'megaphone-outline',
        title: 'An instant stolen flag',
        subtitle: 'Every buyer who checks will see it.',
      },
    ],
  },
  listing: {
    name: 'Directory listing',
    term: 'For 12 months, with no automatic renewal',
    benefits: [
      {
        icon: 'checkmark-circle-outline',
        title: 'The verified mark',
        subtitle: 'On your profile and on every post.',
      },
      {
        icon: 'storefront-outline',
        title: 'A profile in the directory',
        subtitle: 'Buyers find you by name, city and brand.',
      },
      { icon: 'images-outline', title: 'Stories', subtitle: 'Show new stock to your followers.' },
    ],
  },
} as const;
