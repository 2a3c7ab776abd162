export interface SerialLocation {
  position: 'innerBezel' | 'betweenLugs' | 'lugBack' | 'caseBack';
  description: string;
  /** The nearby number that people mistake for the serial. */
  warning: string;
}

const GENERAL_LOCATION: SerialLocation = {
  position: 'caseBack',
  description:
    'Look on the case back first. Otherwise try the back of a lug, or between the lugs with the strap off.',
  warning:
    'The reference number is the same on every watch of a model, and a number such as 123/500 is an edition number.',
};

const CASE_BACK_LOCATION: SerialLocation = {
  ...GENERAL_LOCATION,
  description: 'The serial is engraved on the case back.',
};

const LOCATIONS_BY_BRAND = new Map<string, SerialLocation>([
  [
    'Rolex',
    {
      position: 'innerBezel',
      description:
        'Since about 2005 it’s on the inner bezel ring at 6 o’clock. On earlier watches it’s between the lugs at 6, under the bracelet.',
      warning: 'The number between the lugs at 12 o’clock is the reference.',
    },
  ],
  [
    'Tudor',
    {
      position: 'betweenLugs',
      description: 'It’s between the lugs at 6 o’clock. The bracelet or strap has to come off.',
      warning: 'The number between the lugs at 12 o’clock is the reference.',
    },
  ],
  [
    'Omega',
    {
      position: 'lugBack',
      description:
        'It’s on the back of a lug or on the case back. On vintage watches it’s on the movement, so ask a watchmaker to open the case.',
      warning: 'A number with dots, such as 210.30.42.20, is the reference.',
    },
  ],
  [
    'Cartier',
    { ...CASE_BACK_LOCATION, warning: 'The 4-digit number on the case back is the reference.' },
  ],
  [
    'TAG Heuer',
    {
      position: 'caseBack',
      description: 'It’s the lower of the two lines on the case back.',
      warning: 'The upper line is the reference.',
    },
  ],
  [
    'Panerai',
    {
      position: 'caseBack',
      description: 'It’s on the case back and starts with BB or PB.',
      warning: 'A number such as B123/500 is the edition number.',
    },
  ],
  ['Audemars Piguet', CASE_BACK_LOCATION],
  ['IWC', CASE_BACK_LOCATION],
  ['Hublot', CASE_BACK_LOCATION],
  ['Breitling', CASE_BACK_LOCATION],
]);

export function getSerialLocation(brand: string): SerialLocation {
  return LOCATIONS_BY_BRAND.get(brand) ?? GENERAL_LOCATION;
}
