import { tidyName, utcDay } from '@doubles/rules';
import { newId } from '../../models/define.js';
import { Group } from '../../models/group.model.js';
import { Import } from '../../models/import.model.js';
import { Match } from '../../models/match.model.js';
import { conflict, tooLarge } from '../../utils/HttpError.js';
import { checkRoomForNewPlayers, insertGuests } from '../group/memberships.js';
import { newMatch } from '../match/content.js';
import { createInGroup } from '../scorebook/writes.js';
import { daySpanOf, digestOf, planFor, readFile } from './planning.js';
import { importView, previewView, summaryView } from './views.js';

// Small enough that other groups' saves get a turn between batches.
const BATCH = 250;
const IMPORTS_LISTED = 200;
// MongoDB must hold a whole transaction in a tenth of its cache.
const TOO_LARGE_FOR_CACHE = 388;

export async function listImports({ groupId }) {
  const records = await Import.find({ groupId, undoneAt: null, added: { $gt: 0 } })
    .select('-problems -people -guestIds')
    .sort({ firstOrder: -1 })
    .limit(IMPORTS_LISTED)
    .lean();
  return records.map(importView);
}

export async function previewImport({ scorebook }, file, options, signal) {
  const players = scorebook.roster.players.map(({ id, displayName }) => ({ id, displayName }));
  const reading = await readFile(file, options, { players, signal });
  const plan = await planFor({ scorebook }, reading, options);
  const activeCount = plan.guests.filter(({ active }) => active).length;
  checkRoomForNewPlayers(scorebook, plan.guests.length, activeCount);
  return previewView(scorebook, reading, plan);
}

function checkNoProblems({ problems }) {
  if (problems.length === 0) return;
  const [{ row, message }] = problems;
  const count = problems.length === 1 ? 'one row' : `${problems.length} rows`;
  throw conflict(
    'ROWS_UNREADABLE',
    `Nothing was added, because ${count} can’t be imported. Row ${row}: ${message}`,
    { problems },
  );
}

/** Adds the plan's guests, and gives `{ guestIds, playerIds }`: the latter for each name. */
async function addGuests(write, { guests, people }, importId) {
  const retired = { active: false, leftOn: utcDay(Date.now()) };
  const memberships = await insertGuests(
    write,
    guests.map(({ name, active }) => ({ guestName: name, importId, ...(!active && retired) })),
  );
  const ids = new Map(guests.map(({ index }, place) => [index, memberships[place].playerId]));
  return {
    guestIds: [...ids.values()],
    playerIds: people.map(({ playerId, guestOf }) => playerId ?? ids.get(guestOf)),
  };
}

async function addMatches(write, added, playerIds, importId) {
  const { scorebook, revision, session } = write;
  const documentOf = ({ playedOn, four, sets, seasonId }, place) => {
    const [a1, a2, b1, b2] = four.map((index) => playerIds[index]);
    const input = { playedOn, teamA: [a1, a2], teamB: [b1, b2], sets, seasonId, importId };
    return newMatch(
      { ...write, revision: revision + place },
      { ...input, clientId: `${importId}-${place}` },
    );
  };
  for (let start = 0; start < added.length; start += BATCH) {
    const batch = added.slice(start, start + BATCH);
    const documents = batch.map((match, index) => documentOf(match, start + index));
    await Match.collection.insertMany(documents, { session }).catch((error) => {
      if (error.code === TOO_LARGE_FOR_CACHE) {
        throw tooLarge(
          'This server’s database can’t take so many matches at once. Split the file.',
        );
      }
      // The driver's bulk error would hide a lost connection behind a 500.
      throw error.errorResponse instanceof Error ? error.errorResponse : error;
    });
  }
  // One revision for each match, and this write has had its own already.
  const $inc = { revision: Math.max(0, added.length - 1) };
  await Group.updateOne({ _id: scorebook.group._id }, { $inc }, { session });
}

async function writeImport(write, file, reading, options) {
  const groupId = write.scorebook.group._id;
  const plan = await planFor(write, reading, options);
  if (!options.skipProblems) checkNoProblems(plan);

  const importId = newId();
  const { guestIds, playerIds } = await addGuests(write, plan, importId);
  await addMatches(write, plan.added, playerIds, importId);
  const record = {
    _id: importId,
    groupId,
    clientId: options.clientId ?? undefined,
    fileName: [...tidyName(file.name)].slice(0, 80).join(''),
    importedBy: write.userId,
    firstOrder: write.revision,
    added: plan.added.length,
    alreadyThere: plan.alreadyThere,
    ...daySpanOf(plan.added),
    guestIds,
    problems: plan.problems,
    people: reading.names
      .filter(({ index }) => playerIds[index])
      .map((person) => [digestOf(groupId, person), playerIds[person.index]]),
  };
  return (await Import.insertOne(record, { session: write.session })).toObject();
}

/** Imports a file, all of it or none. Gives `{ summary, created }`. */
export async function runImport(access, file, options) {
  // Read before the group is locked, so that its saves wait only for the write.
  const reading = await readFile(file, options);
  const { scorebook, record, created } = await createInGroup(
    access,
    Import,
    options.clientId,
    (write) => writeImport(write, file, reading, options),
  );
  return { summary: summaryView(scorebook, record), created };
}
