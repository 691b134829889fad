import { openSystemSettings } from '../../services/device/systemSettings';
import { Notice } from '../ui';

export const CalendarDenied = () => (
  <Notice
    icon="calendar"
    title="Calendar access is off"
    text="Allow it in your phone’s Settings to get suggested matchups from a calendar event."
    action={{ label: 'Open Settings', onPress: openSystemSettings }}
  />
);
