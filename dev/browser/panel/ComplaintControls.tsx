import { useState, type ReactNode } from 'react';
import type { ReplyRequest } from '../../partners/complaintRoutes';
import { callPartners } from './scenario';

const REPLIES: Record<string, ReplyRequest> = {
  'Refund ₹65': { refund: 65, message: 'We are sorry. The refund will reach you in 3 days.' },
  'No refund': { message: 'We have checked this trip and spoken to the driver.' },
  'Ask more': { type: 'question', message: 'Please call us with a few more details.' },
};

export function ComplaintControls({ uid }: { uid: string }): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);

  const sendReply = (reply: ReplyRequest): void => {
    setHasFailed(false);
    callPartners('POST', `/complaints/${uid}/reply`, reply).catch(() => setHasFailed(true));
  };

  return (
    <section>
      <h3>Answer the latest complaint</h3>
      <div className="actions">
        {Object.entries(REPLIES).map(([label, reply]) => (
          <button key={label} className="action" onClick={() => sendReply(reply)}>
            {label}
          </button>
        ))}
      </div>
      {hasFailed && <p role="alert">No complaint was answered. Raise one from a ride’s Help.</p>}
    </section>
  );
}
