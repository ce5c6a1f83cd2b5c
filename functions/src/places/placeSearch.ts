import { callable } from '../platform/callable';
import type { Gazetteer } from './gazetteer';

let gazetteer: Gazetteer | undefined;

export const placeSearch = callable('placeSearch', {}, async request => {
  // Imported here, so that no other function loads the search libraries or the data.
  const { loadGazetteer } = await import('./gazetteer');
  gazetteer ??= loadGazetteer(__dirname);
  return 'pin' in request
    ? { places: [gazetteer.describePin(request.pin)] }
    : gazetteer.resolveText(request.text, request.near);
});
