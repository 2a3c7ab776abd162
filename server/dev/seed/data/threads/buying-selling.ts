import { COMMENT_REPORTS, THREAD_REPORTS } from '../reports.js';
import type { SeedThread } from '../types.js';

export const BUYING_SELLING_THREADS: SeedThread[] = [
  {
    author: 'calibre321',
    age: { hours: 3 },
    title: 'First private sale: where do you meet?',
    body: 'The buyer suggests a hotel lobby. I’d rather use a bank or a dealer’s shop.',
    comments: [
      [
        'flatlink',
        'Your own bank. There are cameras, and you can confirm the transfer at the counter.',
      ],
      [
        'hairspring',
        'Or a watchmaker’s. The buyer sees the movement, and you’re both behind a locked door.',
      ],
      ['ghost_bezel', 'A lobby has too many exits. An honest buyer won’t mind moving.'],
      [
        'no_date_nina',
        'Check the money in your own banking app. A confirmation on his phone proves nothing.',
      ],
      [
        'escrow_express',
        'No need to meet. Post the watch to our agent, pay a small release fee, and we send your money the same day.',
        COMMENT_REPORTS,
      ],
      ['calibre321', 'He has also asked about paying part of it in cash.'],
      ['pie_pan', 'Then it has to be the bank. Pay it in before the watch changes hands.'],
      ['sector_sue', 'Take a friend, and carry the box in a plain bag.'],
      [
        'tropic_dial',
        'Send him the certificate beforehand, so he can compare the serial when you meet.',
      ],
      ['lug_to_lug', 'Write two receipts with the serial and both names, and sign them both.'],
      ['calibre321', 'He has agreed to my branch on Thursday morning. Thank you, everyone.'],
    ],
  },
  {
    author: 'quickflip_deals',
    age: { hours: 34 },
    title: 'CASH TODAY for any watch, no questions asked',
    body: 'No box, no papers, no problem. Best prices paid, and I can collect within the hour.',
    comments: [['hairspring', 'You may have picked the wrong forum for that.']],
    reports: THREAD_REPORTS,
  },
  {
    author: 'pie_pan',
    age: { days: 4 },
    title: 'Shipping a watch abroad without losing sleep',
    body: 'I have a buyer in the Netherlands. How do you pack and insure a watch?',
    comments: [
      [
        'flatlink',
        'Read the exclusions. Many couriers will sell you cover and then cap what they pay for watches.',
      ],
      ['beat_error', 'Use two boxes, keep brand names off the label, and film the packing.'],
      [
        'sector_sue',
        'Send it on a Monday so it doesn’t spend the weekend in a depot, and declare the full value.',
      ],
      ['pie_pan', 'Booked with a specialist insurer for Monday.'],
    ],
  },
  {
    author: 'hairspring',
    age: { days: 6 },
    title: 'The seller won’t share the serial before we meet',
    body: 'He’s worried that it will end up on a fake. Is that reasonable?',
    comments: [
      ['tropic_dial', 'Quite common. Agree that you’ll check it in person before any money moves.'],
      [
        'no_date_nina',
        'Remember that “No record” only means nobody has registered it here. Ask for the receipt as well.',
      ],
      [
        'hairspring',
        'He was happy with that. It came up as registered, and the certificate matched.',
      ],
    ],
  },
  {
    author: 'ghost_bezel',
    age: { days: 11 },
    title: 'Consignment or an outright sale?',
    body: 'One dealer offers £5,200 today. Another would list it at £6,500 and keep 12%.',
    comments: [
      [
        'flatlink',
        'That’s £520 more if it sells at the full price, which it may not. I’d take the money.',
      ],
      [
        'calibre321',
        'If you consign, get the minimum price, the insurance and the payment date in writing.',
      ],
    ],
  },
  {
    author: 'lug_to_lug',
    age: { days: 16 },
    title: 'Missing bracelet links: how much to take off?',
    body: 'It fits me, but it’s two links short of the full length.',
    comments: [
      [
        'flatlink',
        'Price two genuine links and ask for exactly that. On discontinued bracelets it can be a surprising amount.',
      ],
      [
        'pie_pan',
        'Hold it sideways to check for stretch while you’re there. That costs more to fix.',
      ],
    ],
  },
  {
    author: 'no_date_nina',
    age: { days: 30 },
    title: 'What I learned from my first vintage purchase',
    body: 'Budget for a service, ask for photos in daylight, and get the return terms in writing. I did one of the three.',
    comments: [
      ['sector_sue', 'One more: assume it isn’t water resistant until it has been tested.'],
      ['tropic_dial', 'One out of three is better than most of us managed. Enjoy the watch.'],
    ],
  },
];
