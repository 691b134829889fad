import { guestInput } from '@doubles/rules';
import { useGroupWrite } from '../useAction';
import { useGroup } from '../useGroup';
import { addGuest } from '../../services/api/players';
import { promptForName } from '../../components/groups/promptForName';

/** Returns a function that asks for a guest's name, adds them, and calls `onAdded(player)`. */
export function useAddGuest(onAdded) {
  const groupId = useGroup().id;
  const add = useGroupWrite(addGuest);
  return () =>
    promptForName({
      title: 'Add a guest',
      groupId,
      schema: guestInput,
      field: 'displayName',
      label: 'Guest’s name',
      hint: 'A guest gets a rating like anyone else. If they join later, their matches can move over.',
      submitLabel: 'Add guest',
      async onSubmit(values) {
        const guest = await add(values);
        onAdded?.(guest);
      },
    });
}
