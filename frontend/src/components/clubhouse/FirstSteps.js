import { useNavigation } from '@react-navigation/native';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { countText } from '../../utils/numberText';
import { Button, EmptyState } from '../ui';

/** What a group with no matches does next: gather four players, then record one. */
export function FirstSteps() {
  const navigation = useNavigation();
  const { isAdmin } = useGroup();
  const missing = 4 - useRoster().players.filter((player) => player.active).length;
  const isShort = missing > 0;

  return (
    <EmptyState
      title={
        isShort ? `${countText(missing, 'more player')} for a four` : 'Ready for the first match'
      }
      text={
        isShort
          ? 'Players join with the group’s invitation. Anyone who hasn’t yet can play as a guest.'
          : 'Everyone starts on 1500. Ratings move with the first result.'
      }
    >
      {!isShort && (
        <Button label="Record the first match" onPress={() => navigation.navigate('RecordMatch')} />
      )}
      {isAdmin && (
        <Button
          kind={isShort ? 'primary' : 'secondary'}
          icon="share"
          label="Invite players"
          onPress={() => navigation.navigate('Invite')}
        />
      )}
      <Button
        kind="secondary"
        icon="addPerson"
        label="Add guests"
        onPress={() => navigation.navigate('AddGuests')}
      />
      {isAdmin && (
        <Button
          kind="secondary"
          icon="upload"
          label="Import past matches"
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </EmptyState>
  );
}
