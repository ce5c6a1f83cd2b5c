import { callable } from '../platform/callable';
import type { Gazetteer } from './gazetteer';

let gazetteer: Gazetteer | undefined;

export const placeSearch = callable('placeSearch', {}, async request => {
  // Imported here, so that no other function loads the search libraries or the data.
  const { loadGazetteer } = await import('./gazetteer');
  gazetteer ??= loadGazetteer(__dirname);
  const places =
    'pin' in request
      ? [gazetteer.describePin(request.pin)]
      : gazetteer.search(request.text, request.near);
  return { places };
});
