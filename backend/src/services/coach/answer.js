import { PRACTICE_NOTE, profileOf, seasonToShow, utcDay } from '@doubles/rules';
import { foldOf } from '../scorebook/results.js';
import { courts, DOUBTS, greeting, health, help, thanks } from './answers/conversation.js';
import { wordsFor } from './answers/phrases.js';
import { practice } from './answers/practice.js';
import * as ranks from './answers/ranks.js';
import * as ratings from './answers/ratings.js';
import { comparison, form, headToHead, lastMatch, record, together } from './answers/records.js';
import * as rivals from './answers/rivals.js';
import { mention } from './mentions.js';
import { resultsIn } from './question/periods.js';
import { readQuestion } from './question/read.js';

const ANSWERS = {
  ...{ comparison, form, headToHead, lastMatch, record, together },
  ...{ courts, greeting, health, help, practice, thanks },
  ...ranks,
  ...ratings,
  ...rivals,
};

/** A table is the current season's unless another is asked for, as on the Standings tab. */
function defaultPeriod(topic, { seasons, results }, today) {
  const season = topic in ranks && seasonToShow(seasons, today);
  const period = season ? { seasonId: season.id } : {};
  return resultsIn(period, { seasons, results }).results.length > 0 ? period : {};
}

function withFigures(reading, { scorebook, userId }, today) {
  const period = reading.period ?? defaultPeriod(reading.topic, scorebook, today);
  const { results, ...scope } = resultsIn(period, scorebook);
  const profile = (id) => ({
    id,
    isAsker: id === userId,
    rating: foldOf(scorebook.results).ratingOf(id),
    ...wordsFor(id, userId),
    ...profileOf(results, foldOf(results), id),
  });
  const { subjectId = userId, otherId } = reading;
  const subject = profile(subjectId);
  return { ...reading, ...scope, scorebook, results, subject, other: otherId && profile(otherId) };
}

/** A guest who was being discussed may have been linked to a member, or deleted, since. */
function isStillTrue({ subjectId, otherId, partnerId, playerIds = [], choices = [] }, { roster }) {
  const ids = [subjectId, otherId, partnerId, ...playerIds, ...choices].filter(Boolean);
  return ids.every((id) => roster.find(id)?.id === id);
}

/**
 * The coach's `{ text, memory, choices?, suggestions?, sessionId?, link? }`, from the group's own
 * results alone. `last` is the `memory` of the answer before.
 */
export async function answerQuestion(access, { text, pickedId, last = {} }) {
  const { scorebook, userId } = access;
  const { roster, seasons } = scorebook;
  const today = utcDay(Date.now());
  const asker = { roster, seasons, today, userId, pickedId };
  const reading = readQuestion(text, { ...asker, last: isStillTrue(last, scorebook) ? last : {} });
  const { lines, playerId, ...links } = reading.doubt
    ? DOUBTS[reading.doubt](reading)
    : await ANSWERS[reading.topic](withFigures(reading, access, today));

  const guesses = reading.subjectId ? [...new Set(reading.guessedIds)] : [];
  const guessLine =
    guesses.length > 0 && `I take that to mean ${guesses.map(mention).join(' and ')}.`;
  // The player whom an answer names is the one being discussed from then on.
  const named = [reading.subjectId, playerId].filter((id) => id && id !== userId);
  const memory =
    playerId && named.length > 0 ? { ...reading.memory, playerIds: named } : reading.memory;
  return {
    text: [guessLine, ...lines, PRACTICE_NOTE].filter(Boolean).join('\n'),
    memory,
    ...links,
  };
}
