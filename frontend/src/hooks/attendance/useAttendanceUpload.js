import { useEffect } from 'react';
import { onForeground } from '../../services/device/lifecycle';
import { useMe } from '../../store/account';
import { uploadCalendars } from '../../store/calendarLinks';
import { onReconnect } from '../../store/connection';

// The matchups say how old their list is, and the next foreground tries again.
const uploadQuietly = () => uploadCalendars().catch(() => {});

/** Keeps the server's copy of this phone's connected calendars fresh. */
export function useAttendanceUpload() {
  const userId = useMe()?.id;
  useEffect(() => {
    uploadQuietly();
    const stops = [onForeground(uploadQuietly), onReconnect(uploadQuietly)];
    return () => stops.forEach((stop) => stop());
  }, [userId]);
}
