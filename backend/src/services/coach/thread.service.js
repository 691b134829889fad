import { COACH_LIMITS } from '@doubles/rules';
import { CoachMessage } from '../../models/coachMessage.model.js';
import { Membership } from '../../models/membership.model.js';
import { invalid, notFound } from '../../utils/HttpError.js';
import { changeAccount } from '../account/lock.js';
import { withinDailyQuota } from '../dailyQuota.js';
import { answerQuestion } from './answer.js';
import { withNames } from './players.js';

const SHOWN_MESSAGES = 2 * COACH_LIMITS.messagesPerDay;

const MESSAGES = {
  name: 'coach',
  limit: COACH_LIMITS.messagesPerDay,
  reason: `You have sent today’s ${COACH_LIMITS.messagesPerDay} messages to the coach.`,
  code: 'COACH_LIMIT',
};

const messageView = (message, { roster }) => ({
  id: message._id,
  userId: message.userId,
  groupId: message.groupId,
  role: message.role,
  text: message.role === 'coach' ? withNames(message.text, roster) : message.text,
  choices: message.choices,
  sessionId: message.sessionId,
  createdAt: message.createdAt,
});

/** The latest messages of the caller's thread in a group, oldest first. */
export async function readThread({ scorebook, groupId, userId }) {
  const latest = await CoachMessage.find({ userId, groupId })
    .sort({ createdAt: -1, _id: -1 })
    .limit(SHOWN_MESSAGES)
    .lean();
  return latest.reverse().map((message) => messageView(message, scorebook));
}

function pickedPlayerId({ scorebook, userId }, playerId) {
  if (!playerId) return undefined;
  const player = scorebook.roster.find(playerId);
  if (player && player.id !== userId) return player.id;
  throw invalid('context', 'Choose another of this group’s players to compare with.');
}

const saveMessages = ({ groupId, userId }, messages) =>
  changeAccount(userId, async (_user, session) => {
    // Writing the membership collides with the group's deletion, so no chat outlives its group.
    const { matchedCount } = await Membership.updateOne(
      { groupId, playerId: userId, active: true },
      { $inc: { coachQuestions: 1 } },
      { session },
    );
    if (matchedCount === 0) throw notFound();
    const shared = { userId, groupId, createdAt: new Date() };
    const documents = messages.map((message) => ({ ...shared, ...message }));
    return CoachMessage.create(documents, { session, ordered: true });
  });

/** Stores a question with its answer. Gives the answer, with the stored `question` in it. */
export async function askCoach(access, { text, context }) {
  const pickedId = pickedPlayerId(access, context?.playerId);
  const saved = await withinDailyQuota(access.userId, MESSAGES, async () =>
    saveMessages(access, [
      { role: 'user', text },
      { role: 'coach', ...(await answerQuestion(access, text, pickedId)) },
    ]),
  );
  const [question, answer] = saved.map((message) => messageView(message, access.scorebook));
  return { ...answer, question };
}
