import { CODE_NOT_RECOGNISED_TEXT, readInviteCode } from '@doubles/rules';
import { Group } from '../../models/group.model.js';
import { Membership } from '../../models/membership.model.js';
import { keyedMutex } from '../../utils/keyedMutex.js';
import { HttpError } from '../../utils/HttpError.js';
import { lockAccount } from '../account/lock.js';
import { scorebookOf, latestScorebook } from '../scorebook/cache.js';
import { UNCHANGED, changeGroupWithoutRoleCheck } from '../scorebook/writes.js';
import { checkQuotas, spendQuotas } from '../quota.service.js';
import {
  checkAccountCanJoin,
  checkRoomForNewPlayers,
  checkRoomInGroup,
  activateMember,
} from './memberships.js';

const GUESSES = { windowMs: 15 * 60_000, reason: 'Too many codes have been tried.' };

const withGuessLock = keyedMutex();

const codeNotRecognised = () => new HttpError(404, 'CODE_NOT_RECOGNISED', CODE_NOT_RECOGNISED_TEXT);

function guessQuotas({ network, userId }, keyring) {
  const byNetwork = { name: 'guesses-network', subject: keyring.digest(network), limit: 300 };
  const byAccount = { name: 'guesses-account', subject: keyring.digest(userId), limit: 30 };
  return (userId ? [byNetwork, byAccount] : [byNetwork]).map((quota) => ({ ...quota, ...GUESSES }));
}

async function groupWithCode(text) {
  const { code } = readInviteCode(text);
  return code ? Group.findOne({ inviteCode: code }).lean() : null;
}

/** Only misses count. One network's tries take turns, so a burst can't outrun the count. */
function groupWithinGuessLimit(text, asker, keyring) {
  const quotas = guessQuotas(asker, keyring);
  return withGuessLock(asker.network, async () => {
    const [group] = await Promise.all([groupWithCode(text), checkQuotas(quotas)]);
    if (!group) await spendQuotas(quotas);
    return group;
  });
}

/** The group that a typed or pasted invitation leads to. `asker` is `{ network, userId? }`. */
export async function findInvitedGroup(text, asker, { keyring, config }) {
  const group = await (config.rateLimits
    ? groupWithinGuessLimit(text, asker, keyring)
    : groupWithCode(text));
  if (!group) throw codeNotRecognised();
  return group;
}

/** What anyone with the code may know. Only a member, `userId`, is told which group it is. */
export async function invitationView({ _id: groupId, name, memberCount }, userId) {
  const [playerCount, isMember] = await Promise.all([
    Membership.countDocuments({ groupId, active: true, linkedTo: null }),
    userId && Membership.exists({ groupId, playerId: userId, active: true }),
  ]);
  return { name, memberCount, playerCount, ...(isMember && { groupId }) };
}

async function admit({ scorebook, revision, session }, userId, inviteCode) {
  if (scorebook.group.inviteCode !== inviteCode) throw codeNotRecognised();
  const known = scorebook.roster.entry(userId);
  if (known?.active) return UNCHANGED;
  if (known?.barredCode === inviteCode) {
    throw new HttpError(
      403,
      'REMOVED_FROM_GROUP',
      'You were removed from this group. Ask an admin for a new invitation code.',
    );
  }
  await checkAccountCanJoin(await lockAccount(userId, session), session);
  if (known) checkRoomInGroup(scorebook);
  else checkRoomForNewPlayers(scorebook, 1);
  return activateMember({
    groupId: scorebook.group._id,
    userId,
    role: 'member',
    revision,
    session,
  });
}

export async function joinGroup(userId, group) {
  try {
    // Loaded first, so that a cold group is not locked while its matches are read.
    await scorebookOf(group);
    const outcome = await changeGroupWithoutRoleCheck(group._id, (write) =>
      admit(write, userId, group.inviteCode),
    );
    return { scorebook: await latestScorebook(group._id), alreadyMember: outcome === UNCHANGED };
  } catch (error) {
    throw error.code === 'NOT_FOUND' ? codeNotRecognised() : error;
  }
}
