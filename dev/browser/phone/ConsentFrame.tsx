import type { ReactNode } from 'react';
import type { ConsentPageProps } from '../../../src/infrastructure/services';

/** Browsers do not tell a page that its frame failed, so `onError` is for phones alone. */
export function ConsentFrame({ url, onLoad }: ConsentPageProps): ReactNode {
  return <iframe className="consent-page" title="Partner consent page" src={url} onLoad={onLoad} />;
}
