import { act, screen } from '@testing-library/react-native';
import { watchPartnerLinks } from '../../../src/modules/partners';
import { watchUser } from '../../../src/modules/profile';
import { LinkPartnerScreen } from '../../../src/presentation/screens/link/LinkPartnerScreen';
import { backend, renderScreen, RIDER_ID } from '../support';
import { press, advanceTime } from './support';

jest.useFakeTimers();

const storeLink = (status: string, linkedAt: string) =>
  backend.put(`users/${RIDER_ID}/partnerLinks/koel`, { partnerId: 'koel', status, linkedAt });

const consentPage = () => screen.getByTestId('consent-page').props;

const loadStores = async () => {
  const unsubscribes = [watchPartnerLinks(), watchUser()];
  await advanceTime(0);
  unsubscribes.forEach(unsubscribe => unsubscribe());
};

const openLink = () => {
  let states = 0;
  backend
    .callable('linkPartner')
    .mockImplementation(async () => ({ url: `https://koel.example/consent/${++states}` }));
  return renderScreen(LinkPartnerScreen, {
    params: { partnerId: 'koel', partnerName: 'Koel' },
    prepare: loadStores,
  });
};

test('only a new link closes the page: not a page load, nor the link that was just refused', async () => {
  await storeLink('linked', '2027-01-01T00:00:00.000Z');
  const { navigated } = await openLink();
  await act(async () => consentPage().onLoad());
  await storeLink('expired', '2027-01-01T00:00:00.000Z');
  expect(navigated).not.toHaveBeenCalled();

  await storeLink('linked', '2027-01-07T00:00:00.000Z');
  expect(navigated.mock.calls).toMatchObject([[{ type: 'GO_BACK' }]]);
});

test('a page that fails is tried again at a new address', async () => {
  await openLink();
  await act(async () => consentPage().onError());
  await press('Try again');
  expect(consentPage().url).toBe('https://koel.example/consent/2');
});

describe('a denial', () => {
  const storeDenial = (partnerId: string) =>
    backend.put(`users/${RIDER_ID}`, {
      name: 'Asha Rao',
      lastLinkDenial: { partnerId, deniedAt: '2027-01-07T00:00:00.000Z' },
    });

  test('closes the page', async () => {
    const { navigated } = await openLink();
    await storeDenial('koel');
    expect(navigated.mock.calls).toMatchObject([[{ type: 'GO_BACK' }]]);
  });

  test('for another partner leaves the page open', async () => {
    const { navigated } = await openLink();
    await storeDenial('neem');
    expect(navigated).not.toHaveBeenCalled();
  });

  test('from an earlier attempt leaves the page open', async () => {
    await storeDenial('koel');
    const { navigated } = await openLink();
    expect(navigated).not.toHaveBeenCalled();
  });
});
