import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useState, type ReactNode } from 'react';
import { browserServices } from '../services';
import { CityPicker } from './CityPicker';
import { ComplaintControls } from './ComplaintControls';
import { OutboxLog } from './OutboxLog';
import './panel.css';
import { PartnerControls } from './PartnerControls';
import { ReminderList } from './ReminderList';

export function Panel(): ReactNode {
  const [uid, setUid] = useState<string>();
  useEffect(() => onAuthStateChanged(browserServices.auth, user => setUid(user?.uid)), []);
  return (
    <aside className="panel" aria-label="Preview controls">
      <header>
        <h2>Preview controls</h2>
        <p>
          {uid
            ? 'Partners and drivers here are invented.'
            : 'Sign in as a test rider to steer the partners.'}
        </p>
      </header>
      {uid && (
        <>
          <CityPicker />
          <PartnerControls uid={uid} />
          <ComplaintControls uid={uid} />
        </>
      )}
      <ReminderList />
      <OutboxLog />
    </aside>
  );
}
