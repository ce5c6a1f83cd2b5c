import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { standInOndcConfig } from '../../../dev/ondc/config';
import { GILHARI, plainSeller, type Seller } from '../../../dev/ondc/sellers';
import { backendEnvironment } from '../../../dev/stack/environment';
import { createRegistry } from '../../../functions/src/partners/ondc/network/registry';
import { verifyCallback } from '../../../functions/src/partners/ondc/network/trust';
import { orderCallback } from '../../ondc/fixtures';
import { testStack } from '../../support/address';
import { control } from '../../support/partners';
import { signUpRider } from '../../support/rider';
import { storeOpenIssue } from '../complaints/storeOpenIssue';
import { createSignedCallback } from './callbacks';
import { ondcRider } from './ondcRider';

// The catalog after `ops partners add --replace`. The stack's own is shared and cached for 50 s.
vi.mock('../../../functions/src/catalog/loadCatalog', () => ({
  loadCatalog: async () => ({
    partners: [{ id: 'gilhari', adapter: 'ondc', externalId: 'successor.example' }],
  }),
}));

const config = standInOndcConfig(backendEnvironment(testStack));
const network = { config, registry: createRegistry(config) };

const verifyCancellation = (seller: Seller, transactionId: string) => {
  const action = 'on_cancel';
  const order = orderCallback('RIDE_CANCELLED');
  const { body, authorization } = createSignedCallback(seller, transactionId, order, {
    context: { action },
  });
  return verifyCallback(network, { action, authorization, body: Buffer.from(body) });
};

it('trusts the seller that a ride was booked with after its partner gets another external id', async () => {
  const rider = await ondcRider();
  await rider.bookAndWait(GILHARI);

  const { address } = await verifyCancellation(GILHARI, await rider.getTransactionId());

  expect(address.bpp_id).toBe(GILHARI.subscriberId);
});

it('trusts a former seller that has only a complaint to answer', async () => {
  const seller = plainSeller(`former-${randomUUID()}`);
  await control('PUT', `/ondc/registry/sellers/${seller.partnerId}`, {});
  const { transactionId } = await storeOpenIssue((await signUpRider()).uid, seller);

  const { address } = await verifyCancellation(seller, transactionId);

  expect(address.bpp_id).toBe(seller.subscriberId);
});

it('does not trust a former seller that has no ride', async () => {
  await expect(verifyCancellation(plainSeller('former'), randomUUID())).rejects.toMatchObject({
    status: 403,
  });
});
