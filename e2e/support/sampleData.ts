/** The verified watch of the sample account "owner". */
export const VERIFIED_WATCH = {
  name: /Seamaster/,
  brand: 'Omega',
  serial: '84213907',
  serialMasked: '84••••07',
  code: 'K7MQ4XH9TD',
  formattedCode: 'K7MQ4 XH9TD',
};

/** The stolen watch of the sample account "owner". */
export const STOLEN_WATCH = {
  name: /Submariner/,
  brand: 'Rolex',
  serial: '7Q4K9021',
  serialMasked: '7Q••••21',
  code: 'R4TW8NB2XC',
};

export const OWNER_NAME = 'Elena Marsh';
export const REVOKED_CODE = 'V9DX2PM6WE';
