import { undecidedText } from '../../utils/figureText';
import { Text } from '../ui';

/** Says why a table's wins and losses fall short of its matches, when they do. */
export function UndecidedNote({ rows, matchCount }) {
  const text = undecidedText({ rows, matchCount });
  return (
    text && (
      <Text kind="small" tone="muted">
        {text}
      </Text>
    )
  );
}
