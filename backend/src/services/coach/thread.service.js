import { COACH_LIMITS } from '@doubles/rules';
import { CoachMessage } from '../../models/coachMessage.model.js';
import { Membership } from '../../models/membership.model.js';
import { invalid, notFound } from '../../utils/HttpError.js';
import { changeAccount } from '../account/lock.js';
import { createOnce } from '../createOnce.js';
import { withinDailyQuota } from '../dailyQuota.js';
import { answerQuestion } from './answer.js';
import { firstMentioned, withMention, withNames } from './mentions.js';

const SHOWN_MESSAGES = 2 * COACH_LIMITS.messagesPerDay;

const MESSAGES = {
  name: 'coach',
  limit: COACH_LIMITS.messagesPerDay,
  reason: `You have sent today’s ${COACH_LIMITS.messagesPerDay} messages to the coach.`,
  code: 'COACH_LIMIT',
};

function textOf({ role, text, playerId }, roster) {
  if (role === 'coach') return withNames(text, roster);
  return playerId ? withNames(text, roster, playerId) : text;
}

const messageView = (message, { roster }) => ({
  id: message._id,
  userId: message.userId,
  groupId: message.groupId,
  role: message.role,
  text: textOf(message, roster),
  choices: message.choices,
  suggestions: (message.suggestions ?? []).map((text) => ({
    text: withNames(text, roster),
    playerId: firstMentioned(text) ?? null,
  })),
  sessionId: message.sessionId,
  link: message.link ?? null,
  createdAt: message.createdAt,
});

const latestMessages = ({ userId, groupId }, count) =>
  CoachMessage.find({ userId, groupId }).sort({ createdAt: -1, _id: -1 }).limit(count).lean();

/** The latest messages of the caller's thread in a group, oldest first. */
export async function readThread(access) {
  const latest = await latestMessages(access, SHOWN_MESSAGES);
  return latest.reverse().map((message) => messageView(message, access.scorebook));
}

function pickedPlayerId({ scorebook, userId }, playerId) {
  if (!playerId) return undefined;
  const player = scorebook.roster.find(playerId);
  if (player && player.id !== userId) return player.id;
  throw invalid('context', 'Choose another of this group’s players to compare with.');
}

async function exchangeFor(access, typed, playerId) {
  const text = playerId ? withMention(typed, access.scorebook.roster, playerId) : typed;
  const [previous] = await latestMessages(access, 1);
  const last = JSON.parse(previous?.memory ?? '{}');
  const answer = await answerQuestion(access, { text, pickedId: playerId, last });
  return [
    { role: 'user', text, playerId },
    { role: 'coach', ...answer, memory: JSON.stringify(answer.memory) },
  ];
}

async function holdMembership({ groupId, userId }, session) {
  // Writing the membership collides with the group's deletion, so no chat outlives its group.
  const { matchedCount } = await Membership.updateOne(
    { groupId, playerId: userId, active: true },
    { $inc: { coachQuestions: 1 } },
    { session },
  );
  if (matchedCount === 0) throw notFound();
}

const findExchange = (key) =>
  key.clientId ? CoachMessage.find(key).sort({ role: -1 }).lean() : [];

// Thrown so that the day's quota is refunded, as for any question that is not stored.
class AlreadyAnswered extends Error {}

const saveExchange = (key, messages) =>
  changeAccount(key.userId, async (_user, session) => {
    const { record, created } = await createOnce(CoachMessage, key, session, async () => {
      await holdMembership(key, session);
      const createdAt = new Date();
      const documents = messages.map((message) => ({ ...key, createdAt, ...message }));
      return CoachMessage.create(documents, { session, ordered: true });
    });
    if (!created) throw new AlreadyAnswered();
    return record;
  });

/**
 * Answers a question and stores both. Gives `{ answer, created }`, with the stored `question` in
 * the answer. A repeat of a `clientId` gives the first answer, and uses none of the day's messages.
 */
export async function askCoach(access, { text, context, clientId }) {
  const { userId, groupId, scorebook } = access;
  const key = { userId, groupId, clientId };
  const reply = ([question, answer], created) => ({
    answer: { ...messageView(answer, scorebook), question: messageView(question, scorebook) },
    created,
  });
  try {
    const pickedId = pickedPlayerId(access, context?.playerId);
    const saved = await withinDailyQuota(userId, MESSAGES, async () =>
      saveExchange(key, await exchangeFor(access, text, pickedId)),
    );
    return reply(saved, true);
  } catch (error) {
    const first = await findExchange(key);
    if (first.length === 0) throw error;
    return reply(first, false);
  }
}
