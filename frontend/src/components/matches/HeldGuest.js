import { markSamePerson, resendPending } from '../../store/pending/actions';
import { Button, Notice } from '../ui';

/** A guest whom the server has not added, with the ways on. */
export function HeldGuest({ item }) {
  const { clientId, entry, refusal } = item;
  if (refusal.code !== 'NAME_IN_USE') {
    return (
      <Notice
        isProblem
        title={`${entry.displayName} couldn’t be added`}
        text={refusal.message}
        action={{ icon: 'renew', label: 'Try again', onPress: () => resendPending(clientId) }}
      />
    );
  }

  const { id, displayName, guest } = refusal.details.player;
  return (
    <>
      <Notice
        title={`Is this the same ${entry.displayName}?`}
        text={`A ${guest ? 'guest' : 'member'} called ${displayName} reached the group before the guest that you added.`}
      />
      <Button label="Same person" onPress={() => markSamePerson(clientId, id)} />
      <Button
        kind="secondary"
        label="Someone else, add them too"
        onPress={() => resendPending(clientId, { askIfNamesake: false })}
      />
    </>
  );
}
