import type { Partner } from '@kitna/core';
import { useEffect, useState, type ReactNode } from 'react';
import {
  advanceRide,
  choose,
  EVERY_PARTNER,
  PARTNER_MOODS,
  restoreChoices,
  useChoices,
  type PartnerMood,
} from './scenario';
import { Segments } from './Segments';
import { useNamedDocuments } from './useNamedDocuments';

const NOT_APPLIED = 'The partners did not take that. Is the dev stack still running?';
const NOT_ADVANCED = 'No ride was moved on. Book one first.';

const MOODS = Object.entries(PARTNER_MOODS).map(([mood, { label }]) => ({
  label,
  value: mood as PartnerMood,
}));

const PRICES = [
  { label: 'Usual', value: 1 },
  { label: '+5%', value: 1.05 },
  { label: '+15%', value: 1.15 },
  { label: '+50%', value: 1.5 },
];

const DRIVERS = [
  { label: 'Drives', value: 'auto' as const },
  { label: 'Waits for me', value: 'manual' as const },
  { label: 'Never comes', value: 'never' as const },
];

export function PartnerControls({ uid }: { uid: string }): ReactNode {
  const partners = useNamedDocuments<Partner>('partners');
  const choices = useChoices(uid);
  const [problem, setProblem] = useState('');

  useEffect(() => {
    restoreChoices(uid).catch(() => setProblem(NOT_APPLIED));
  }, [uid]);

  const attempt = (call: Promise<void>, failure: string): void => {
    setProblem('');
    call.catch(() => setProblem(failure));
  };
  const change = (changed: Partial<typeof choices>): void =>
    attempt(choose(uid, { ...choices, ...changed }), NOT_APPLIED);

  return (
    <>
      <section>
        <h3>Partners</h3>
        <select
          aria-label="Which partner"
          value={choices.partnerId}
          onChange={event => change({ partnerId: event.target.value })}
        >
          <option value={EVERY_PARTNER}>Every partner</option>
          {partners.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
        <Segments
          label="How it answers"
          options={MOODS}
          value={choices.mood}
          onChange={mood => change({ mood })}
        />
      </section>
      <section>
        <h3>Prices</h3>
        <Segments
          label="Prices"
          options={PRICES}
          value={choices.priceFactor}
          onChange={priceFactor => change({ priceFactor })}
        />
      </section>
      <section>
        <h3>The next driver</h3>
        <Segments
          label="The next driver"
          options={DRIVERS}
          value={choices.driver}
          onChange={driver => change({ driver })}
        />
        <button className="action" onClick={() => attempt(advanceRide(uid), NOT_ADVANCED)}>
          Advance the ride
        </button>
      </section>
      {problem && <p role="alert">{problem}</p>}
    </>
  );
}
