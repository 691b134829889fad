import { matchWinner } from '@doubles/rules';
import { daySpanOf } from './planning.js';

const MATCHES_SHOWN = 3;

/** An import as the list shows it. */
export const importView = (record) => ({
  id: record._id,
  clientId: record.clientId ?? null,
  fileName: record.fileName,
  importedBy: record.importedBy,
  createdAt: record.createdAt,
  added: record.added,
  firstDay: record.firstDay,
  lastDay: record.lastDay,
});

/** The answer to a real run, and to any repeat of it. */
export const summaryView = ({ roster }, record) => ({
  ...importView(record),
  alreadyThere: record.alreadyThere,
  newPlayers: record.guestIds.flatMap((id) => roster.entry(id)?.displayName ?? []),
  problems: record.problems,
});

/** The answer to a dry run. A guest who is yet to be made has an id that starts with "new-". */
export function previewView({ roster }, reading, plan) {
  const idOf = ({ playerId, guestOf }) => (playerId ? roster.resolve(playerId) : `new-${guestOf}`);
  const ids = plan.people.map(idOf);
  const matchView = ({ playedOn, four, sets }) => ({
    playedOn,
    teamA: four.slice(0, 2).map((index) => ids[index]),
    teamB: four.slice(2).map((index) => ids[index]),
    sets,
    winner: matchWinner(sets),
  });
  return {
    id: null,
    added: plan.added.length,
    alreadyThere: plan.alreadyThere,
    newPlayers: plan.guests.map(({ name }) => name),
    problems: plan.problems,
    ...daySpanOf(plan.added),
    withoutWinner: plan.added.filter(({ sets }) => matchWinner(sets) === 'none').length,
    firstMatches: plan.added.slice(0, MATCHES_SHOWN).map(matchView),
    guests: plan.guests.map(({ index, name, active }) => ({
      id: idOf({ guestOf: index }),
      displayName: name,
      active,
    })),
    names: reading.names.map(({ index, name, matchCount }) => ({
      name,
      matchCount,
      playerId: plan.people[index].playerId ? ids[index] : null,
      guestOf: reading.names[plan.people[index].guestOf]?.name ?? null,
      near: reading.near[index],
    })),
    warnings: reading.warnings,
    sheets: reading.sheets,
    dateOrder: reading.dateOrder,
    playedOn: reading.playedOn,
  };
}
