import { STORY_REPORTS } from './reports.js';
import type { SeedStory } from './types.js';

export const STORIES: SeedStory[] = [
  {
    businessName: 'Hartwell Vintage',
    age: { hours: 2 },
    text: 'Just in: a 1968 dress watch with its original dial, box and papers.',
    image: { style: 'dress', metal: 'steel', dial: 'green', band: 'tan' },
  },
  {
    businessName: 'Atelier Keller',
    age: { hours: 5 },
    text: 'Off the bench today: a blue sunburst automatic with a new mainspring, running at +2 seconds a day.',
    image: { style: 'dress', metal: 'steel', dial: 'blue', band: 'tan' },
  },
  {
    businessName: 'Corsini Tempo',
    age: { hours: 9 },
    text: 'A panda chronograph from its first owner, who timed hill climbs with it for thirty years.',
    image: { style: 'chronograph', metal: 'steel', dial: 'silver', band: 'bracelet' },
  },
  {
    businessName: 'Sovereign Wrist Traders',
    age: { hours: 20 },
    text: 'Solid gold, guaranteed to double in value within a year. Send a deposit today to hold yours.',
    image: { style: 'diver', metal: 'gold', dial: 'blue', band: 'bracelet' },
    reports: STORY_REPORTS,
  },
  {
    businessName: 'Northgate Timepieces',
    age: { days: 1 },
    text: 'Free pressure tests all Saturday. Bring your diver in before you take it swimming.',
    image: { style: 'diver', metal: 'steel', dial: 'black', band: 'bracelet' },
  },
  {
    businessName: 'Maison Orvelle',
    age: { days: 2 },
    text: 'Rose gold, an ivory dial and hallmarks as crisp as in 1957. The archive extract arrived this morning.',
    image: { style: 'dress', metal: 'roseGold', dial: 'ivory', band: 'black' },
  },
  {
    businessName: 'Delancey Watch Room',
    age: { days: 3 },
    text: 'Market note: steel sports prices have been flat for three months, and sellers are taking sensible offers again. Small gold watches are the ones we can’t keep in stock.',
  },
  {
    businessName: 'Müller & Söhne',
    age: { days: 4 },
    text: 'A salmon dial in a 37 mm case. Ask us to turn it over: the engraved balance cock is the best part.',
    image: { style: 'dress', metal: 'steel', dial: 'salmon', band: 'navy' },
  },
  {
    businessName: 'Hartwell Vintage',
    age: { days: 5 },
    text: 'This dial left the factory black. Sixty summers later it is an even chocolate brown, and we have left it alone.',
    image: { style: 'diver', metal: 'steel', dial: 'brown', band: 'olive' },
  },
  {
    businessName: 'Hoshikawa Tokei',
    age: { days: 6 },
    text: 'A titanium diver, worn twice. It weighs about a third less than the steel model.',
    image: { style: 'diver', metal: 'titanium', dial: 'blue', band: 'bracelet' },
  },
  {
    businessName: 'Galerie du Spiral',
    age: { days: 7 },
    text: 'An 18-carat chronograph from 1966. The pushers still have that soft column-wheel click.',
    image: { style: 'chronograph', metal: 'gold', dial: 'black', band: 'black' },
  },
  {
    businessName: 'Clerkenwell Escapement Co.',
    age: { days: 8 },
    text: 'Last week a check at our counter showed that a watch we were offered had been reported stolen. It is now with the police. Check every serial, even when the seller has the box.',
  },
  {
    businessName: 'Bellamy & Crowe',
    age: { days: 10 },
    text: 'Burgundy lacquer in yellow gold, on view in Mayfair until the end of the month.',
    image: { style: 'dress', metal: 'gold', dial: 'burgundy', band: 'black' },
  },
  {
    businessName: 'Brunnegg Uhren',
    age: { days: 12 },
    text: 'The green one is back. Full set, every link, and three years of warranty left.',
    image: { style: 'diver', metal: 'steel', dial: 'green', band: 'bracelet' },
  },
  {
    businessName: 'Maison Orvelle',
    age: { days: 14 },
    text: 'From a private collection in Vaud: a rose gold chronograph with every service invoice since new.',
    image: { style: 'chronograph', metal: 'roseGold', dial: 'blue', band: 'navy' },
  },
  {
    businessName: 'Atelier Keller',
    age: { days: 16 },
    text: 'Our wait for a full service is down to five weeks. Estimates are free, and you get every replaced part back.',
  },
  {
    businessName: 'Hartwell Vintage',
    age: { days: 19 },
    text: 'Back from our workshop: a 1971 chronograph, cleaned and oiled. The case has never been polished.',
    image: { style: 'chronograph', metal: 'steel', dial: 'black', band: 'tan' },
  },
  {
    businessName: 'Zeitkammer Vogt',
    age: { days: 22 },
    text: 'We had only ever seen this burgundy bezel in a catalogue. It took us eleven years to find one.',
    image: { style: 'diver', metal: 'steel', dial: 'burgundy', band: 'black' },
  },
  {
    businessName: 'Grachtwerk Horloges',
    age: { days: 26 },
    text: 'Born in 1974? So was this one, and it has the dated receipt to prove it.',
    image: { style: 'dress', metal: 'gold', dial: 'silver', band: 'tan' },
  },
  {
    businessName: 'Oldcastle Watches',
    age: { days: 45 },
    text: 'The shop is closed while we repair the roof. Finished work can be collected by appointment.',
  },
];
