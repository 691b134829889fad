import { guestInput, namesakeFinder } from '@doubles/rules';
import { useState } from 'react';
import { useAddPendingGuest } from '../../hooks/matches/usePending';
import { useChangeGuest, useCreateGuest } from '../../hooks/players/queries';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import { useGroup, useRoster } from '../../hooks/useGroup';
import { closeSheet } from '../../store/overlay';
import { playerSummary } from '../../utils/playerText';
import { Button, Notice, Stack, Text, TextField } from '../ui';

function Namesake({ player, isOnlyOne, onChosen }) {
  const { isAdmin } = useGroup();
  const changeGuest = useChangeGuest();
  const bringBack = useAction('Couldn’t bring this guest back', async () => {
    await changeGuest({ guestId: player.id, active: true });
    onChosen(player);
  });
  const label = isOnlyOne ? 'Yes, the same person' : `Yes, ${player.label}`;

  return (
    <Stack gap="xs">
      <Text kind="small" tone="muted">
        {player.label} · {playerSummary(player)}
      </Text>
      {player.active && <Button label={label} onPress={() => onChosen(player)} />}
      {!player.active &&
        (isAdmin && player.guest ? (
          <Button label="Yes, bring them back" isBusy={bringBack.isBusy} onPress={bringBack.run} />
        ) : (
          <Text kind="small">If it is, add them anyway. An admin can join the two up later.</Text>
        ))}
    </Stack>
  );
}

/** One guest's name. If the group has that name, it asks whether they are the same person. */
export function GuestForm({ worksOffline, onAdded }) {
  const roster = useRoster();
  const createGuest = useCreateGuest();
  const addPendingGuest = useAddPendingGuest();
  const [namesakes, setNamesakes] = useState([]);
  const isAsking = namesakes.length > 0;

  function finish(player) {
    closeSheet();
    onAdded?.(player);
  }

  const form = useForm({
    schema: guestInput,
    initialValues: { displayName: '' },
    async onSubmit({ displayName }) {
      const candidates = roster.offered.filter(({ pending }) => worksOffline || !pending);
      const known = isAsking ? [] : namesakeFinder(candidates)(displayName);
      if (known.length > 0) return setNamesakes(known);
      const add = worksOffline ? addPendingGuest : createGuest;
      return add({ displayName, askIfNamesake: !isAsking }).then(finish, (error) => {
        if (error.code !== 'NAME_IN_USE') throw error;
        const { player } = error.details;
        setNamesakes([{ ...player, label: player.displayName }]);
      });
    },
  });
  const name = form.field('displayName');

  return (
    <Stack>
      <TextField
        label="Guest’s name"
        hint={
          !isAsking &&
          'A guest gets a rating like anyone else. If they join later, their matches can move over.'
        }
        autoFocus
        autoCapitalize="words"
        {...name}
        onChange={(typed) => {
          setNamesakes([]);
          name.onChange(typed);
        }}
        // A second press of Return must not answer the question.
        onSubmit={isAsking ? undefined : form.submit}
      />
      {isAsking && (
        <Notice
          title="Is it the same person?"
          text="The group has that name already. For someone else, an initial above helps to tell them apart."
        />
      )}
      {namesakes.map((player) => (
        <Namesake
          key={player.id}
          player={player}
          isOnlyOne={namesakes.length === 1}
          onChosen={finish}
        />
      ))}
      <Notice isProblem text={form.problem} />
      <Button
        kind={isAsking ? 'secondary' : 'primary'}
        label={isAsking ? 'Add as a new guest' : 'Add guest'}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
    </Stack>
  );
}
