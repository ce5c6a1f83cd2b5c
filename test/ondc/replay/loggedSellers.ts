import { partnerSchema, type Offer } from '@kitna/core';
import { parseAnswer } from '../../../functions/src/partners/ondc/mapping/callback';
import { getTripOffers } from '../../../functions/src/partners/ondc/mapping/tripOffers';
import { filterUsableOffers } from '../../../functions/src/quotes/usableOffers';
import { selectValues } from '../jsonPath';
import { isSupportedVersion, readRideCallbacks } from '../logs';

export interface LoggedSeller {
  partnerId: string;
  name: string;
  subscriberId: string;
  version?: string;
  /** The `message` of its logged `on_search`. */
  loggedMessage: unknown;
  /** What a rider should be shown of it. */
  offers: Offer[];
}

/** Logs that agree on these differ only in their trip and prices. */
const CATALOG_IDENTITY_PATHS = [
  '$.context.bpp_id',
  '$.message.catalog.providers.categories.descriptor.code',
  '$.message.catalog.providers.items.descriptor.name',
  '$.message.catalog.providers.fulfillments.type',
  '$.message.catalog.providers.fulfillments.vehicle.variant',
];

const getCatalogKey = (payload: unknown): string =>
  JSON.stringify(CATALOG_IDENTITY_PATHS.map(jsonPath => selectValues(payload, jsonPath)));

/** Returns one seller for each distinct catalog that is logged under `directory`. */
export const readLoggedSellers = (directory: string): LoggedSeller[] => {
  const catalogs = readRideCallbacks(directory).filter(
    ({ action, version }) => action === 'on_search' && isSupportedVersion(version),
  );
  const catalogsByKey = new Map(catalogs.map(catalog => [getCatalogKey(catalog.payload), catalog]));
  return [...catalogsByKey.values()].map(({ payload, version }, index) => {
    const partnerId = `logged-${index}`;
    const [loggedId] = selectValues(payload, '$.context.bpp_id');
    const [loggedName] = selectValues(payload, '$.message.catalog.descriptor.name');
    return {
      partnerId,
      name: partnerSchema.shape.name.catch(partnerId).parse(loggedName),
      // Several catalogs can share a `bpp_id`, and partners cannot.
      subscriberId: `${loggedId}/${partnerId}`,
      version,
      loggedMessage: selectValues(payload, '$.message')[0],
      offers: filterUsableOffers(getTripOffers(parseAnswer(payload).offers ?? [], {})),
    };
  });
};
