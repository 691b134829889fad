import { useGroup } from '../../hooks/useGroup';
import { openSheet } from '../../store/overlay';
import { GuestForm } from './GuestForm';

/**
 * Returns a function that asks for one guest's name and calls `onAdded(player)`, with the new guest
 * or with the player of that name who was there already. With `worksOffline` the guest is pending on
 * the device, under an id that only a pending match can use.
 */
export function useAddGuest(onAdded, { worksOffline } = {}) {
  const groupId = useGroup().id;
  return () =>
    openSheet({
      title: 'Add a guest',
      groupId,
      content: <GuestForm worksOffline={worksOffline} onAdded={onAdded} />,
    });
}
