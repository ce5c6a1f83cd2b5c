import {
  DAY_MS,
  WEEKDAYS,
  extendSkip,
  findDueDeparture,
  findNextDeparture,
  getDepartures,
  inIst,
  planReminders,
} from '@kitna/core';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  GYM,
  HOME,
  WORK,
  createCommute,
  createCompletedRide,
  createScheduledRide,
  createTrip,
  parseIst,
} from './commuteSamples';

const minuteArbitrary = fc.integer({ min: 0, max: 287 }).map(step => step * 5);
const commuteArbitrary = fc
  .record({
    days: fc.shuffledSubarray([...WEEKDAYS], { minLength: 1 }),
    leaveMinute: minuteArbitrary,
    returnMinute: fc.option(minuteArbitrary),
    reminderLeadMin: fc.constantFrom(null, 5, 10, 20),
  })
  .filter(({ leaveMinute, returnMinute }) => leaveMinute !== returnMinute)
  .map(createCommute);
const timeArbitrary = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2029, 0) });

const getTimes = items => items.map(({ time }) => time);

describe('departures', () => {
  const nightShift = createCommute({ days: [7], leaveMinute: 21 * 60, returnMinute: 6 * 60 });

  test('a night shift returns on the next day', () => {
    const departures = getDepartures(nightShift, parseIst('Tue 00:00'), parseIst('Tue 00:00', 1));
    expect(getTimes(departures)).toEqual([parseIst('Sun 21:00'), parseIst('Mon 06:00', 1)]);
  });

  test('after midnight, the next departure of a night shift is its return', () => {
    expect(findNextDeparture(nightShift, [], parseIst('Mon 02:00'))).toMatchObject({
      time: parseIst('Mon 06:00'),
      leg: { from: WORK, to: HOME },
    });
  });

  test.each(['America/New_York', 'Pacific/Kiritimati'])('are in IST in %s', timeZone => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const departure = findNextDeparture(createCommute(), [], parseIst('Mon 00:10'));
    expect(departure.time).toBe(Date.parse('2027-01-11T03:00:00Z'));
  });

  test('one that the rider has completed early is not the next', () => {
    const rides = [createCompletedRide(parseIst('Mon 07:40'), 290, 30)];
    const departure = findNextDeparture(createCommute(), rides, parseIst('Mon 08:15'));
    expect(departure.time).toBe(parseIst('Mon 18:30'));
  });

  test('any week has one outward departure on each chosen day, at the chosen time', () => {
    fc.assert(
      fc.property(commuteArbitrary, timeArbitrary, (commute, now) => {
        const outwardTimes = getDepartures(commute, now, now + 7 * DAY_MS - 1)
          .filter(({ leg }) => !leg.isReturn)
          .map(({ time }) => inIst(time))
          .map(time => [time.isoWeekday(), time.hours() * 60 + time.minutes()]);
        expect(outwardTimes.sort()).toEqual(
          commute.days.map(day => [day, commute.leaveMinute]).sort(),
        );
      }),
    );
  });

  test('each outward departure is followed by its return within a day', () => {
    const twoWayArbitrary = commuteArbitrary.filter(({ returnMinute }) => returnMinute !== null);
    fc.assert(
      fc.property(twoWayArbitrary, timeArbitrary, (commute, now) => {
        const departures = getDepartures(commute, now, now + 9 * DAY_MS);
        const [outward, inward] = departures.slice(departures[0].leg.isReturn ? 1 : 0);
        expect(inward.leg.isReturn).toBe(true);
        expect(inward.time - outward.time).toBeLessThan(DAY_MS);
      }),
    );
  });

  test('each skip drops exactly the next departure, however often it is retried', () => {
    fc.assert(
      fc.property(commuteArbitrary, timeArbitrary, fc.nat(4), (commute, now, skipCount) => {
        let skip = null;
        for (let index = 0; index < skipCount; index++) {
          const { time } = findNextDeparture({ ...commute, skip }, [], now);
          skip = extendSkip(extendSkip(skip, time, now), time, now);
        }
        const endTime = now + 60 * DAY_MS;
        expect(getTimes(getDepartures({ ...commute, skip }, now, endTime))).toEqual(
          getTimes(getDepartures(commute, now, endTime)).slice(skipCount),
        );
      }),
    );
  });
});

describe('the due departure', () => {
  test.each([
    ['Mon 07:44:59', false],
    ['Mon 07:45:00', true],
    ['Mon 09:00:00', true],
    ['Mon 09:00:01', false],
    ['Sat 08:30:00', false],
  ])('at %s, a weekday 08:30 is due: %s', (text, isDue) => {
    expect(findDueDeparture([createCommute()], [], parseIst(text)) !== undefined).toBe(isDue);
  });

  test('is the nearer of two', () => {
    const commutes = [createCommute(), createCommute({ id: '2', leaveMinute: 9 * 60 })];
    expect(findDueDeparture(commutes, [], parseIst('Mon 08:50')).commute.id).toBe('2');
  });

  test('stays due when the one after it is skipped', () => {
    const now = parseIst('Mon 08:40');
    const commute = createCommute({ skip: extendSkip(null, parseIst('Mon 18:30'), now) });
    expect(findDueDeparture([commute], [], now).time).toBe(parseIst('Mon 08:30'));
  });

  test('is gone once the rider has made the trip', () => {
    const rides = [createCompletedRide(parseIst('Mon 08:00'), 290, 40)];
    expect(findDueDeparture([createCommute()], rides, parseIst('Mon 08:45'))).toBeUndefined();
  });
});

describe('reminders', () => {
  const planFirstTwo = (rides, now = parseIst('Mon 06:00')) =>
    getTimes(planReminders([createCommute()], rides, now)).slice(0, 2);

  test('00:05 on Monday with a 10-minute reminder is reminded on Sunday at 23:55', () => {
    const commute = createCommute({ days: [1], leaveMinute: 5, returnMinute: null });
    expect(planReminders([commute], [], parseIst('Sat 12:00'))[0].time).toBe(parseIst('Sun 23:55'));
  });

  test('a commute with its reminder off has none', () => {
    const commute = createCommute({ reminderLeadMin: null });
    expect(planReminders([commute], [], parseIst('Mon 06:00'))).toEqual([]);
  });

  test('ten daily two-way commutes give the soonest 64', () => {
    const hours = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
    const commutes = hours.map(hour =>
      createCommute({ days: WEEKDAYS, leaveMinute: hour * 60 + 10, returnMinute: hour * 60 + 610 }),
    );
    const clocks = Array.from(
      { length: 20 },
      (_, index) => `${String(index + 1).padStart(2, '0')}:00`,
    );
    const expected = ['Mon', 'Tue', 'Wed', 'Thu'].flatMap(day =>
      clocks.map(clock => parseIst(`${day} ${clock}`)),
    );
    expect(getTimes(planReminders(commutes, [], parseIst('Mon 00:00')))).toEqual(
      expected.slice(0, 64),
    );
  });

  test('any commutes give the soonest 64 of their separate reminders', () => {
    fc.assert(
      fc.property(fc.array(commuteArbitrary, { maxLength: 10 }), timeArbitrary, (commutes, now) => {
        const separateTimes = commutes.flatMap(commute =>
          getTimes(planReminders([commute], [], now)),
        );
        expect(getTimes(planReminders(commutes, [], now))).toEqual(
          separateTimes.sort((a, b) => a - b).slice(0, 64),
        );
      }),
    );
  });

  test('a booked departure has only its ride’s reminder, 30 minutes before', () => {
    const rides = [createScheduledRide(parseIst('Mon 08:30'))];
    expect(planFirstTwo(rides)).toEqual([parseIst('Mon 08:00'), parseIst('Mon 18:20')]);
  });

  test('a cancelled booking restores the commute’s reminder', () => {
    const rides = [createScheduledRide(parseIst('Mon 08:30'), { status: 'cancelled' })];
    expect(planFirstTwo(rides)).toEqual([parseIst('Mon 08:20'), parseIst('Mon 18:20')]);
  });

  test.each([
    ['to another place', createTrip(HOME, GYM)],
    ['in the other direction', createTrip(WORK, HOME)],
  ])('a ride %s does not replace the reminder', (_, trip) => {
    const rides = [createCompletedRide(parseIst('Mon 07:45'), 90, 10, { trip })];
    expect(planFirstTwo(rides, parseIst('Mon 08:00'))[0]).toBe(parseIst('Mon 08:20'));
  });

  test('an overdue reminder stays while its departure is due, for an inexact Android alarm', () => {
    expect(planFirstTwo([], parseIst('Mon 08:25'))[0]).toBe(parseIst('Mon 08:20'));
  });
});
