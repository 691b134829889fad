import { mention } from '../mentions.js';

const MOST_CHOICES = 8;
const listFormat = new Intl.ListFormat('en-GB', { type: 'disjunction' });

const CAN_ANSWER =
  'I can tell you how you compare with another player, about form, rank, rating, partners and opponents, and what to practise.';

const ABOUT_ME = [
  'How is my form?',
  'What rank am I?',
  'Who is my best partner?',
  'Who do I lose to most?',
  'What should I practise?',
];
const aboutAnother = (name) => [
  `How do I compare with ${name}?`,
  `What is my record with ${name}?`,
  `How is ${name}’s form?`,
  `Who is ${name}’s best partner?`,
];

const offering =
  (line) =>
  ({ namedIds: [playerId] }) => ({
    lines: [line, CAN_ANSWER],
    suggestions: playerId ? aboutAnother(mention(playerId)) : ABOUT_ME,
  });

function whichPlayer({ choices }) {
  if (choices.length > MOST_CHOICES) {
    return { lines: ['Many players fit that. Give a full name, or pick one with “Compare with”.'] };
  }
  const names = listFormat.format(choices.map(mention));
  return { lines: [`I can take one player at a time. Which do you mean: ${names}?`], choices };
}

/** What the coach says when it is not sure what is asked, by the kind of doubt. */
export const DOUBTS = {
  topic: offering('I can’t answer that from this group’s scores.'),
  stranger: offering('I can’t find another player by that name in this group.'),
  noPlayer: offering('Which player do you mean? Give a name, or pick one with “Compare with”.'),
  whichPlayer,
};

export const help = offering('I answer from this group’s scores.');
export const greeting = offering('Hello!');
export const thanks = () => ({ lines: ['You’re welcome. Enjoy your tennis.'] });

export const health = () => ({
  lines: [
    'I can’t give medical advice. If something hurts or you feel unwell, stop playing and see a doctor or physiotherapist. If it is sudden or severe, get urgent help.',
  ],
});

export const courts = () => ({
  lines: [
    'Today’s courts are in Suggested matchups, on the Clubhouse. They are drawn from the ratings of those who are there.',
  ],
  link: 'matchups',
});
