import type { SeedThread } from '../types.js';

export const VALUES_THREADS: SeedThread[] = [
  {
    author: 'flatlink',
    age: { days: 1 },
    title: 'How much do box and papers add?',
    body: 'Two watches from the same year, and the full set costs 18% more.',
    comments: [
      ['calibre321', 'On a modern watch I’d expect about ten percent. How old are these?'],
      ['flatlink', 'Both from 1998, same reference, similar condition.'],
      ['tropic_dial', 'Then 18% isn’t wild. Fewer sets survive, so the gap grows with age.'],
      ['pie_pan', 'Nearly all of that is the papers. You can buy a period box any day.'],
      [
        'no_date_nina',
        'I always buy without. I can’t wear the paperwork, and the difference pays for two services.',
      ],
      ['ghost_bezel', 'You do get the premium back when you sell, and it sells faster.'],
      ['hairspring', 'Make sure the papers belong to it. Blank ones get filled in decades later.'],
      ['sector_sue', 'Condition first. I’d take the sharper case over the full set every time.'],
      ['flatlink', 'The loose one does have better lugs. I’m seeing both again on Saturday.'],
    ],
  },
  {
    author: 'lug_to_lug',
    age: { days: 3 },
    title: 'Should I service it before selling?',
    body: 'My chronograph keeps good time but hasn’t been opened in nine years. The quote is £780.',
    comments: [
      [
        'beat_error',
        'You’ll get perhaps half of that back. Sell it as it is and include a timing printout.',
      ],
      [
        'flatlink',
        'Many buyers would rather choose their own watchmaker. Just be clear about the history.',
      ],
      ['lug_to_lug', 'Good, that saves me three months of waiting too.'],
    ],
  },
  {
    author: 'sector_sue',
    age: { days: 7 },
    title: 'Are 34 mm watches finally getting noticed?',
    body: 'I was outbid on three small steel Longines this month. Two years ago nobody else turned up.',
    comments: [
      [
        'pie_pan',
        'Only the best dials. Ordinary examples still sell for less than a service costs.',
      ],
      [
        'tropic_dial',
        'A thin bezel and long lugs wear much larger than the number suggests. People have worked that out.',
      ],
    ],
  },
  {
    author: 'no_date_nina',
    age: { days: 12 },
    title: 'Insurance valuation is far above the market',
    body: 'The valuer wrote down 40% more than I could sell it for. Should I ask for a lower figure?',
    comments: [
      [
        'flatlink',
        'That’s the cost of replacing it at retail, not what a dealer would pay you. They’re different numbers.',
      ],
      [
        'calibre321',
        'Ask whether the policy pays an agreed value. If not, you may be paying for cover you’ll never receive.',
      ],
      ['ghost_bezel', 'And check that it’s covered outside the house. Mine wasn’t.'],
    ],
  },
  {
    author: 'tropic_dial',
    age: { days: 17 },
    title: 'Patina or damage: where is the line?',
    body: 'Every stained dial is now called tropical. What do you actually pay extra for?',
    comments: [
      [
        'ghost_bezel',
        'Even colour and intact printing. Blotches around the crown just mean that water got in.',
      ],
      [
        'hairspring',
        'If the dial got wet, so did the movement. I’d want to see under it before paying more.',
      ],
    ],
  },
  {
    author: 'calibre321',
    age: { days: 24 },
    title: 'Reading auction results properly',
    body: 'Published results usually include the buyer’s premium, which can be a quarter on top of the hammer price. Take that off, and the seller’s fee too, before you price your own watch.',
    comments: [],
  },
];
