export * from './commute';
export * from './likelyTrip';
export * from './reminders';
export * from './schedule';
export * from './stats';
