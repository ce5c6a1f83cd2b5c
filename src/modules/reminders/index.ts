export * from './reminders';
export * from './useReminderDestination';
export * from './useReminderSync';
