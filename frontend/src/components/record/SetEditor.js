import { LIMITS, setText } from '@doubles/rules';
import {
  isBlank,
  scoreProblem,
  setName,
  toStoredSet,
  withScore,
  withStatus,
} from '../../utils/draftSets';
import { Card, Icon, Notice, Row, Segmented, Stack, Text } from '../ui';
import { ScoreRow } from './ScoreRow';

const STATUSES = [
  { value: 'completed', label: 'Completed' },
  { value: 'unfinished', label: 'Unfinished' },
];

/** Two rows of eight points, and another whenever a long tiebreak nears the end of them. */
const pointsOffered = ({ A, B }) => Math.max(16, Math.ceil((Math.max(A, B) + 3) / 8) * 8);

function summary(set) {
  if (isBlank(set)) return 'No score';
  return set.A === null || set.B === null
    ? `${set.A ?? '?'}–${set.B ?? '?'}`
    : setText(toStoredSet(set));
}

export const TIEBREAK_HINT =
  'A match tiebreak is played in place of the deciding set. The tiebreak in a 7–6 set needs no entry.';

/** One set: open for tapping in its games, or folded to a line. */
export function SetEditor({ set, index, teamNames, afterUnfinished, isOpen, onOpen, onChange }) {
  const name = setName(set, index);
  const setStatus = (status) => onChange((latest) => withStatus(latest, status));

  const editor = (
    <>
      <Row spread wrap>
        <Text kind="heading" heading>
          {name}
        </Text>
        {!set.isTiebreak && (
          <Segmented
            label={`${name} status`}
            options={STATUSES}
            value={set.status}
            onChange={setStatus}
          />
        )}
      </Row>
      {set.isTiebreak && (
        <Text kind="small" tone="muted">
          {TIEBREAK_HINT}
        </Text>
      )}
      {['A', 'B'].map((side) => (
        <ScoreRow
          key={side}
          team={teamNames[side]}
          accessibilityLabel={`${name}, ${teamNames[side]}`}
          count={set.isTiebreak ? pointsOffered(set) : LIMITS.gamesPerSet + 1}
          value={set[side]}
          onChange={(score) =>
            onChange((latest) => withScore(latest, side, score, { afterUnfinished }))
          }
        />
      ))}
    </>
  );

  const folded = (
    <Card label={`Edit ${name}, ${summary(set)}`} onPress={onOpen}>
      <Row>
        <Text strong grow>
          {name}
        </Text>
        <Text strong>{summary(set)}</Text>
        <Icon name="edit" size={15} />
      </Row>
    </Card>
  );

  return (
    <Stack gap="sm">
      {isOpen ? editor : folded}
      <Notice
        isProblem
        text={scoreProblem(set)}
        action={
          !set.isTiebreak && { label: 'Mark unfinished', onPress: () => setStatus('unfinished') }
        }
      />
    </Stack>
  );
}
