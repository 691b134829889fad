import { PRACTICE_NOTE } from '@doubles/rules';
import { readPlayerProfile } from '../stats.service.js';
import { bestPartner, comparison, form, ratingChange } from './figures.js';
import { mention, playersNamed } from './players.js';
import { practice } from './practice.js';
import { topicOf } from './topics.js';
import { wordsOf } from './words.js';

const MOST_CHOICES = 8;

const HEALTH =
  'I can’t give medical advice. If something hurts or you feel unwell, stop playing and see a doctor or physiotherapist. If it is sudden or severe, get urgent help.';
const NOBODY =
  'I can’t find another player by that name in this group. Give a first or full name, or pick a player to compare with.';
const CANNOT_ANSWER = 'I can’t answer that from this group’s scores.';
const CAN_ANSWER =
  'I can tell you how you compare with another player, how your form is, who your best partner is, why your rating changed and what to practise.';

const ABOUT_ME = { form, partner: bestPartner, rating: ratingChange };
const listFormat = new Intl.ListFormat('en-GB', { type: 'disjunction' });

function askWhich(playerIds) {
  if (playerIds.length > MOST_CHOICES) {
    return { lines: ['Many players fit that. Which one do you mean? Pick one to compare with.'] };
  }
  const names = listFormat.format(playerIds.map(mention));
  return {
    lines: [`I compare you with one player at a time. Which do you mean: ${names}?`],
    choices: playerIds,
  };
}

async function chooseAnswer(question, pickedId) {
  const { scorebook, me, words } = question;
  const topic = topicOf(words);
  if (topic === 'health') return { lines: [HEALTH] };
  if (topic === 'practice') return practice(question);

  const named = playersNamed(words, scorebook.roster, me.id);
  if (topic === 'ratingChange') {
    return { lines: ratingChange(question, named.length === 1 && named[0]) };
  }
  if (ABOUT_ME[topic] && named.length === 0) return { lines: ABOUT_ME[topic](question) };

  const others = pickedId ? [pickedId] : named;
  if (others.length > 1) return askWhich(others);
  if (others.length === 1)
    return { lines: comparison(question, await readPlayerProfile(scorebook, others[0])) };
  return { lines: [topic === 'comparison' ? NOBODY : CANNOT_ANSWER, CAN_ANSWER] };
}

/** The coach's `{ text, choices?, sessionId? }`, from the group's own results alone. */
export async function answerQuestion({ scorebook, userId }, text, pickedId) {
  const question = {
    scorebook,
    me: await readPlayerProfile(scorebook, userId),
    words: wordsOf(text),
  };
  const { lines, ...links } = await chooseAnswer(question, pickedId);
  return { text: [...lines.filter(Boolean), PRACTICE_NOTE].join('\n'), ...links };
}
