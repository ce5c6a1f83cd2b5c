import { useEffect } from 'react';
import { useReminderSync, watchNotifications } from '../../modules/reminders';

/** A component, because as a hook it would re-render the navigator on every ride update. */
export const ReminderScheduler = (): null => {
  useEffect(() => watchNotifications(), []);
  useReminderSync();
  return null;
};
