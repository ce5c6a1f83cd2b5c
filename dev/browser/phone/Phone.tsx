import type { PropsWithChildren, ReactNode } from 'react';
import { useQuestions } from '../../riders/question';
import { QuestionDialog } from '../../riders/QuestionDialog';
import { endCall, useCall } from './dialler';

/** The app, and what a phone's system would draw above it. */
export function Phone({ children }: PropsWithChildren): ReactNode {
  const { number } = useCall();
  const asking = useQuestions(({ waiting }) => waiting.length > 0);
  return (
    <main className="phone">
      <div className="phone-app" inert={asking || number !== undefined}>
        {children}
      </div>
      <QuestionDialog />
      {number !== undefined && (
        <div className="call" role="dialog" aria-modal aria-label="Phone call">
          <span>Calling…</span>
          <strong>{number}</strong>
          <small>This preview calls nobody.</small>
          <button autoFocus onClick={endCall}>
            End call
          </button>
        </div>
      )}
    </main>
  );
}
