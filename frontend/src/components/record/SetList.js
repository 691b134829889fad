import { LIMITS } from '@doubles/rules';
import { useState } from 'react';
import { useRoster } from '../../hooks/useGroup';
import { blankSet, isBlank, isLevel, setName } from '../../utils/draftSets';
import { teamsOf } from '../../utils/matchDraft';
import { Chip, Row, Text } from '../ui';
import { SetEditor, TIEBREAK_HINT } from './SetEditor';

/** `afterUnfinished` says that the last set entered before this match was unfinished. */
export function SetList({ draft: { sets, seats }, afterUnfinished, change }) {
  const roster = useRoster();
  // Null follows the last set, which is the one being entered.
  const [opened, setOpened] = useState(null);
  const lastIndex = sets.length - 1;
  const openIndex = Math.min(opened ?? lastIndex, lastIndex);

  const { teamA, teamB } = teamsOf(seats);
  const nameOf = (team, side) => (team.includes(null) ? `Team ${side}` : roster.teamName(team));
  const teamNames = { A: nameOf(teamA, 'A'), B: nameOf(teamB, 'B') };

  const changeSets = (edit) => change((latest) => ({ sets: edit(latest.sets) }));
  function rearrange(edit) {
    changeSets(edit);
    setOpened(null);
  }
  const add = (isTiebreak) =>
    rearrange((latest) => [...latest.filter((set) => !isBlank(set)), blankSet(isTiebreak)]);

  const begun = sets.filter((set) => !isBlank(set));
  const hasRoom = begun.length < LIMITS.setsPerMatch && !sets[lastIndex].isTiebreak;
  const offersTiebreak = hasRoom && isLevel(sets);

  return (
    <>
      {sets.map((set, index) => (
        <SetEditor
          key={index}
          set={set}
          index={index}
          teamNames={teamNames}
          afterUnfinished={index > 0 ? sets[index - 1].status === 'unfinished' : afterUnfinished}
          isOpen={index === openIndex}
          onOpen={() => setOpened(index)}
          onChange={(edit) =>
            changeSets((latest) => latest.map((each, at) => (at === index ? edit(each) : each)))
          }
        />
      ))}
      <Row wrap>
        {hasRoom && !isBlank(sets[lastIndex]) && (
          <Chip icon="add" label="Set" accessibilityLabel="Add a set" onPress={() => add(false)} />
        )}
        {offersTiebreak && (
          <Chip
            icon="add"
            label="Match tiebreak"
            accessibilityLabel="Add a match tiebreak"
            onPress={() => add(true)}
          />
        )}
        {(sets.length > 1 || sets[0].isTiebreak) && (
          <Chip
            icon="delete"
            label="Remove"
            accessibilityLabel={`Remove ${setName(sets[openIndex], openIndex)}`}
            onPress={() =>
              rearrange((latest) =>
                latest.length > 1 ? latest.filter((_, at) => at !== openIndex) : [blankSet()],
              )
            }
          />
        )}
      </Row>
      {offersTiebreak && (
        <Text kind="small" tone="muted">
          {TIEBREAK_HINT}
        </Text>
      )}
    </>
  );
}
