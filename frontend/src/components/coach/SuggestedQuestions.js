import { ScrollView } from 'react-native';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { useMe } from '../../store/account';
import { byLabel } from '../../utils/roster';
import { pickPlayer } from '../players/pickPlayer';
import { Chip, Row } from '../ui';

const QUESTIONS = {
  'My form': 'How is my form?',
  'Best partner': 'Who is my best partner?',
  'Rating change': 'Why did my rating change?',
  'What to practise': 'What should I practise?',
};

/** `inOneLine` leaves the room to the latest answer, which matters with the keyboard open. */
export function SuggestedQuestions({ inOneLine, onAsk, onCompare, style }) {
  const groupId = useGroup().id;
  const myId = useMe().id;
  const players = useRoster()
    .players.filter(({ id }) => id !== myId)
    .sort(byLabel);
  const choose = () => pickPlayer({ title: 'Compare with', groupId, players, onPick: onCompare });
  const chips = (
    <Row wrap={!inOneLine} style={style}>
      {players.length > 0 && <Chip opens label="Compare with" onPress={choose} />}
      {Object.entries(QUESTIONS).map(([label, text]) => (
        <Chip key={label} label={label} onPress={() => onAsk({ text })} />
      ))}
    </Row>
  );
  if (!inOneLine) return chips;
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      {chips}
    </ScrollView>
  );
}
