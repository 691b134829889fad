import { useState } from 'react';
import { byLabel, searchPlayers } from '../../utils/roster';
import { Avatar, Card, ListItem, Stack, TextField, useFirstRows } from '../ui';

const SEARCH_ABOVE = 12;

/**
 * Players as tappable rows, alphabetical unless `keepOrder`, with a search field once there are
 * many. `trailing(player)` ends a row.
 */
export function PlayerList({ players, keepOrder, detail, trailing, onPick }) {
  const [search, setSearch] = useState('');
  const found = searchPlayers(keepOrder ? players : [...players].sort(byLabel), search);
  const [shown, showAll] = useFirstRows(found);

  return (
    <Stack>
      {(players.length > SEARCH_ABOVE || search !== '') && (
        <TextField
          bare
          label="Search players"
          placeholder="Search players"
          autoCorrect={false}
          value={search}
          onChange={setSearch}
        />
      )}
      <Card list>
        {shown.map((player) => (
          <ListItem
            key={player.id}
            leading={<Avatar player={player} size={32} />}
            title={player.label}
            detail={detail?.(player)}
            onPress={() => onPick(player)}
          >
            {trailing?.(player)}
          </ListItem>
        ))}
        {found.length === 0 && <ListItem tone="muted" title="Nobody by that name." />}
        {showAll}
      </Card>
    </Stack>
  );
}
