import type { SeedThread } from '../types.js';

export const AUTHENTICATION_THREADS: SeedThread[] = [
  {
    author: 'tropic_dial',
    age: { minutes: 25 },
    title: 'Is this dial refinished?',
    body: 'The minute track looks too sharp for 1964, and the lume doesn’t match the hands.',
    comments: [
      [
        'calibre321',
        'Sharp isn’t a bad sign. Factory printing was very fine, and it’s the redials that look soft. Which model?',
      ],
      ['tropic_dial', 'A steel Seamaster with calibre 552. Silver dial, applied markers.'],
      [
        'pie_pan',
        'What does it say below six? With lume in 1964 I’d expect a T on each side of Swiss Made.',
      ],
      ['tropic_dial', 'Just Swiss Made, no Ts.'],
      [
        'pie_pan',
        'That’s close to the changeover, so it could be older stock. One mark against it, not a verdict.',
      ],
      [
        'flatlink',
        'See whether the track meets the centre of every marker. A reprint usually drifts on one side.',
      ],
      ['tropic_dial', 'Spot on at twelve, about half a tick out at four and five.'],
      [
        'dealer',
        'We see a lot of these. Look at the foot of each marker through a loupe. Refinishers lift the markers to strip the dial, and often leave glue or tiny scratches when they refit them.',
      ],
      [
        'ghost_bezel',
        'Don’t read too much into the hands. They were lumed separately and often swapped at a service.',
      ],
      [
        'hairspring',
        'Do you have a UV torch? Old lume fades within seconds. Modern paint keeps glowing for minutes.',
      ],
      [
        'tropic_dial',
        'Just tried it. The hands go dark at once, but the dots on the dial are still glowing.',
      ],
      [
        'hairspring',
        'Then the hands are the old part, and the dial has been relumed at the very least.',
      ],
      [
        'owner',
        'My father’s was the same. An old invoice showed that the dial was redone at a routine service, and nobody thought to mention it.',
      ],
      ['sector_sue', 'That was normal then. Customers wanted their watch back looking new.'],
      [
        'lug_to_lug',
        'Could it be a factory service dial? That would explain modern lume and no Ts.',
      ],
      ['calibre321', 'Good thought, but a factory dial wouldn’t have the track off centre.'],
      [
        'beat_error',
        'The back of the dial will settle it. Refinishers tend to scratch a job number there.',
      ],
      ['no_date_nina', 'How much does a redial take off the price?'],
      ['flatlink', 'A third to a half on a common steel reference, and it takes longer to sell.'],
      ['tropic_dial', 'Found a shiny spot beside the marker at nine. It looks a lot like glue.'],
      ['pie_pan', 'There’s your answer. Still a good watch to wear, at the right price.'],
      [
        'ghost_bezel',
        'If it was sold as original, save a copy of the listing before you write to the seller.',
      ],
      [
        'tropic_dial',
        'Saved. I have it on approval until Friday, so I’ll ask for a third off or send it back. Thanks, all.',
      ],
    ],
  },
  {
    author: 'ghost_bezel',
    age: { days: 2 },
    title: 'Serial between the lugs is almost worn away',
    body: 'The end links have rubbed off two digits on my 1970s diver. Is that a warning sign, or just age?',
    comments: [
      [
        'hairspring',
        'Usually age. Bracelet wear is curved and uneven. Flat, parallel marks mean someone used a file.',
      ],
      [
        'calibre321',
        'Light it from the side at a very low angle. Shallow digits often show up in a photo.',
      ],
      ['ghost_bezel', 'That worked. All seven digits, and they match an old service receipt.'],
    ],
  },
  {
    author: 'no_date_nina',
    age: { days: 5 },
    title: 'Movement and case numbers don’t match',
    body: 'I’m looking at a 1950s IWC with two different numbers. Has the movement been swapped?',
    comments: [
      [
        'sector_sue',
        'They numbered cases and movements separately, so the two should differ. Both should date to within a year or two.',
      ],
      [
        'beat_error',
        'Also check that the case screws sit in their original marks. A second set of marks suggests a swap.',
      ],
      ['no_date_nina', 'They come out as 1956 and 1957. That’s a relief.'],
    ],
  },
  {
    author: 'lug_to_lug',
    age: { days: 9 },
    title: 'Can a warranty card prove anything?',
    body: 'The seller keeps pointing to the card whenever I ask for a photo of the movement.',
    comments: [
      [
        'flatlink',
        'A card is far easier to copy than a watch. It supports the story, but it can’t stand in for an inspection.',
      ],
      [
        'tropic_dial',
        'Read the serial from the watch itself, then compare. Real cards get paired with other watches.',
      ],
      ['lug_to_lug', 'He refused to meet at a watchmaker’s, so I walked away.'],
    ],
  },
  {
    author: 'beat_error',
    age: { days: 14 },
    title: 'What a timegrapher can and can’t tell you',
    body: 'A clean trace shows that a movement is healthy, not that it’s genuine. Good clones now run at the right beat rate. You still have to open the case.',
    comments: [
      ['hairspring', 'And set the lift angle first, or the amplitude reading means very little.'],
      [
        'calibre321',
        'The wrong beat rate does rule a watch out in ten seconds, so it’s still my first test.',
      ],
    ],
  },
  {
    author: 'pie_pan',
    age: { days: 20 },
    title: 'How do you spot a laser-welded case?',
    body: 'The bevels on this fifty-year-old watch look perfect, and it’s listed as unpolished.',
    comments: [
      [
        'ghost_bezel',
        'Compare the wear. A sharp case with a tired crown and clasp has had work done.',
      ],
      [
        'beat_error',
        'Look for pinholes and a slight change of colour where the new steel meets the old.',
      ],
    ],
  },
  {
    author: 'sector_sue',
    age: { days: 27 },
    title: 'Radium dials: how do you store them?',
    body: 'I’ve inherited three watches from the 1940s, all with dark brown lume.',
    comments: [
      [
        'hairspring',
        'Keep them closed, in a ventilated room that nobody sleeps in. Dust and radon are the concerns.',
      ],
      [
        'beat_error',
        'Tell your watchmaker before handing them over. Not every workshop is set up for it.',
      ],
    ],
  },
];
