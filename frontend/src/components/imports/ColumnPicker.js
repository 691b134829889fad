import { checkInput } from '@doubles/rules';
import { importColumnsInput } from '@doubles/rules/src/spreadsheet/schemas.js';
import { useState } from 'react';
import { columnLetter } from '../../utils/importText';
import { Button, Card, Chip, FieldFrame, Notice, Row, Segmented, Stack, Text } from '../ui';

const PARTS = { date: 'Date', teamA: 'Team A', teamB: 'Team B', score: 'Score' };
const SCORE_ORDERS = [
  { value: false, label: 'Set by set' },
  { value: true, label: 'Team by team' },
];

const ascending = (list) => [...list].sort((a, b) => a - b);

/** The server wants a pair for each set, where a table may give all of one team's games first. */
function inPairs(score) {
  const half = score.length / 2;
  return score.slice(0, half).flatMap((column, index) => [column, score[half + index]]);
}

/** Lets the admin say what each of a sheet's columns holds. */
export function ColumnPicker({ sheet, onDone }) {
  const [columns, setColumns] = useState(
    sheet.columns ?? { date: [], teamA: [], teamB: [], score: [] },
  );
  const [problem, setProblem] = useState(null);
  const { score } = columns;

  function toggle(part, index) {
    const listFor = (each) => {
      const others = columns[each].filter((column) => column !== index);
      if (each !== part || others.length < columns[each].length) return others;
      return part === 'date' ? [index] : ascending([...others, index]);
    };
    setColumns(Object.fromEntries(Object.keys(PARTS).map((each) => [each, listFor(each)])));
    setProblem(null);
  }

  function submit() {
    const checked = checkInput(importColumnsInput, columns);
    if (checked.problem) setProblem(checked.problem.message);
    else onDone(columns);
  }

  return (
    <Stack>
      <Text kind="small" tone="muted">
        Mark one or two columns for each team, and every column of the score. Leave the rest.
      </Text>
      {sheet.headings.map(({ text, values }, index) => {
        const name = `Column ${columnLetter(index)}`;
        if (!text && values.length === 0) return null;
        return (
          <Card key={index}>
            <Stack gap="none">
              <Text strong>{text ? `${name}: ${text}` : name}</Text>
              <Text kind="small" tone="muted" numberOfLines={1}>
                {values.join(' · ') || 'Empty'}
              </Text>
            </Stack>
            <Row wrap gap="xs">
              {Object.entries(PARTS).map(([part, label]) => (
                <Chip
                  key={part}
                  label={label}
                  accessibilityLabel={`${name}: ${label}`}
                  isOn={columns[part].includes(index)}
                  onPress={() => toggle(part, index)}
                />
              ))}
            </Row>
          </Card>
        );
      })}
      {score.length >= 4 && score.length % 2 === 0 && (
        <FieldFrame label="The score’s columns run">
          <Segmented
            label="The score’s columns run"
            options={SCORE_ORDERS}
            value={Math.abs(score[1] - score[0]) > Math.abs(score[2] - score[0])}
            onChange={(byTeam) =>
              setColumns({
                ...columns,
                score: byTeam ? inPairs(ascending(score)) : ascending(score),
              })
            }
          />
        </FieldFrame>
      )}
      <Notice isProblem text={problem} />
      <Button label="Use these columns" onPress={submit} />
    </Stack>
  );
}
