import { ratingText } from '@doubles/rules';
import { closeSheet, openSheet } from '../../store/overlay';
import { Button, Stack } from '../ui';
import { PlayerList } from './PlayerList';

const describe = ({ rating, guest, active }) =>
  [ratingText(rating), guest && 'Guest', !active && 'No longer playing']
    .filter(Boolean)
    .join(' · ');

/**
 * Opens a sheet to choose one of `players`, and takes PlayerList's other props too. With
 * `noneLabel`, choosing nobody gives null.
 */
export function pickPlayer({ title, groupId, noneLabel, onPick, ...list }) {
  const pick = (player) => {
    closeSheet();
    onPick(player);
  };
  const content = (
    <Stack>
      {noneLabel && <Button kind="secondary" label={noneLabel} onPress={() => pick(null)} />}
      <PlayerList detail={describe} trailing={() => null} {...list} onPick={pick} />
    </Stack>
  );
  openSheet({ title, groupId, content });
}
