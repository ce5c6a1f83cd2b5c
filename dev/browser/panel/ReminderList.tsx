import { formatDayAndClock, MINUTE_MS } from '@kitna/core';
import type { ReactNode } from 'react';
import { useClockOffsetMs, useServerTime } from '../../../src/infrastructure/clock';
import { deliverNotification, usePendingNotifications } from '../phone/notifications';

const MAX_LISTED_COUNT = 4;

export function ReminderList(): ReactNode {
  const pending = usePendingNotifications();
  const now = useServerTime(MINUTE_MS);
  const clockOffsetMs = useClockOffsetMs();
  return (
    <section aria-label="Reminders">
      <h3>Reminders</h3>
      <p>
        {pending.length > 0
          ? `${pending.length} pending, soonest first.`
          : 'None pending. Add a commute, or book a ride for later.'}
      </p>
      <ul>
        {pending.slice(0, MAX_LISTED_COUNT).map(notification => (
          <li key={notification.id}>
            <strong>{notification.title}</strong>
            <p>{formatDayAndClock(notification.deviceTime + clockOffsetMs, now)} IST</p>
            <button className="action" onClick={() => void deliverNotification(notification)}>
              Fire now
            </button>
          </li>
        ))}
      </ul>
    </section>
  );
}
