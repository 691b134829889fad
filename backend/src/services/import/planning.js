import { createHash } from 'node:crypto';
import { latestDayOnEarth, matchFingerprint, utcDay } from '@doubles/rules';
import { ImportRefusal, planImport } from '@doubles/rules/src/spreadsheet/index.js';
import { Import } from '../../models/import.model.js';
import { Match } from '../../models/match.model.js';
import { invalid } from '../../utils/HttpError.js';
import { contentView } from '../match/views.js';
import { runJob } from '../spreadsheet/runJob.js';

const IMPORTS_REMEMBERED = 20;

/** Reads a file's matches. With `players`, it also finds who each name may be. */
export const readFile = ({ bytes }, options, { players, signal } = {}) =>
  runJob(
    'read',
    { bytes, options: { ...options, latestDay: latestDayOnEarth(Date.now()) }, players },
    {
      heapMegabytes: 200,
      tooBig: 'That file is too big to read. Save only the results as CSV, and choose that.',
      signal,
    },
  );

export const digestOf = (groupId, { key }) =>
  createHash('sha256').update(`${groupId} ${key}`).digest('base64url').slice(0, 16);

export function daySpanOf(matches) {
  const days = [...new Set(matches.map(({ playedOn }) => playedOn))].sort();
  return { firstDay: days[0] ?? null, lastDay: days.at(-1) ?? null };
}

async function storedFingerprints({ scorebook, session }, reading) {
  const { firstDay, lastDay } = daySpanOf(reading.matches);
  const wasCorrected = { importId: { $type: 'string' }, version: { $gt: 1 } };
  const cursor = Match.find(
    {
      groupId: scorebook.group._id,
      deletedAt: null,
      $or: [{ playedOn: { $gte: firstDay, $lte: lastDay } }, wasCorrected],
    },
    {
      playedOn: 1,
      teamA: 1,
      teamB: 1,
      sets: 1,
      importId: 1,
      history: { $elemMatch: { action: 'edited' } },
    },
    { session, lean: true },
  ).cursor({ batchSize: 1000 });

  const stored = [];
  for await (const match of cursor) {
    // The file still has a corrected match as it was first imported.
    const forms = [match, match.importId && match.history?.[0]?.before].filter(Boolean);
    stored.push(forms.map((form) => matchFingerprint(contentView(scorebook, form))));
  }
  return stored;
}

async function rememberedPlayers({ scorebook: { group, roster }, session }, { names }) {
  const earlier = await Import.find(
    { groupId: group._id, undoneAt: null, added: { $gt: 0 } },
    'people',
  )
    .sort({ firstOrder: -1 })
    .limit(IMPORTS_REMEMBERED)
    .session(session)
    .lean();
  const byDigest = new Map(earlier.reverse().flatMap(({ people }) => people));
  return new Map(
    names
      .map((person) => [person.index, byDigest.get(digestOf(group._id, person))])
      .filter(([, playerId]) => roster.find(playerId)),
  );
}

/** What a reading would do to `scorebook`. Inside a write, its `session` makes that exact. */
export async function planFor(write, reading, options) {
  const { roster, seasons } = write.scorebook;
  const stored = await storedFingerprints(write, reading);
  const remembered = await rememberedPlayers(write, reading);
  const group = { roster, seasons, stored, remembered, today: utcDay(Date.now()) };
  try {
    return planImport(reading, group, options.players);
  } catch (error) {
    throw error instanceof ImportRefusal ? invalid('players', error.message) : error;
  }
}
