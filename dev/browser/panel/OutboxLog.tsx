import type { ReactNode } from 'react';
import { useOutbox } from '../phone/outbox';

const VERBS = { dial: 'Dialled', sms: 'Text to', share: 'Shared', file: 'Shared a file' };

export function OutboxLog(): ReactNode {
  const { entries } = useOutbox();
  const items = entries.map(({ kind, numbers = [], text, file }, index) => {
    const link = text?.match(/https?:\/\/\S+/)?.[0];
    return (
      <li key={index}>
        <strong>
          {VERBS[kind]} {numbers.join(', ')}
        </strong>
        {text && <p>{text}</p>}
        {link && (
          <a href={link} target="_blank" rel="noreferrer">
            Open the link
          </a>
        )}
        {file && (
          <a href={`data:${file.mimeType},${encodeURIComponent(file.text)}`} download={file.name}>
            Download {file.name}
          </a>
        )}
      </li>
    );
  });
  return (
    <section>
      <h3>Calls, texts and shares</h3>
      {items.length > 0 ? <ul>{items.reverse()}</ul> : <p>None yet. Nothing leaves this page.</p>}
    </section>
  );
}
