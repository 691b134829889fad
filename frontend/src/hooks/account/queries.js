import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cacheKeys, queryClient } from '../../cache/queryClient';
import { changeAccount, deletePhoto, uploadPhoto } from '../../services/api/account';
import { isServerOlder, OLDER_SERVER } from '../../services/api/serverRelease';
import { onForeground } from '../../services/device/lifecycle';
import { refreshUser, updateUser } from '../../store/session';

/** Keeps the signed-in user current while a screen shows it, as another device may change it. */
export function useFreshUser() {
  useEffect(() => {
    refreshUser();
    return onForeground(refreshUser);
  }, []);
}

/** Saves only what it is given. `photo` is a picked file, or null to remove the stored one. */
export async function saveProfile({ photo, ...changes }) {
  if (photo !== undefined) await updateUser(await (photo ? uploadPhoto(photo) : deletePhoto()));
  if (Object.keys(changes).length > 0) await updateUser(await changeAccount(changes));
  // A new name or photo moves the revision of every group that shows it.
  queryClient.invalidateQueries({ queryKey: cacheKeys.groups }, { cancelRefetch: false });
}

/** `{ title, text }` if the server runs an earlier release than this app. */
export function useOlderServerWarning() {
  const { data } = useQuery({
    queryKey: cacheKeys.mine('isServerOlder'),
    queryFn: isServerOlder,
    meta: { onDisk: false },
  });
  return data ? OLDER_SERVER : null;
}
