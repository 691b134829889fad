import { ratingText } from '@doubles/rules';
import { closeSheet, openSheet } from '../../store/overlay';
import { Button, Stack } from '../ui';
import { PlayerList } from './PlayerList';

const describe = ({ rating, guest, active }) =>
  [ratingText(rating), guest && 'Guest', !active && 'No longer playing']
    .filter(Boolean)
    .join(' · ');

/** Opens a sheet to choose one of `players`. With `noneLabel`, choosing nobody gives null. */
export function pickPlayer({ title, groupId, players, noneLabel, onPick }) {
  const pick = (player) => {
    closeSheet();
    onPick(player);
  };
  const content = (
    <Stack>
      {noneLabel && <Button kind="secondary" label={noneLabel} onPress={() => pick(null)} />}
      <PlayerList players={players} detail={describe} trailing={() => null} onPick={pick} />
    </Stack>
  );
  openSheet({ title, groupId, content });
}
