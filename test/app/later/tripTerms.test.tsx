import { screen } from '@testing-library/react-native';
import { compareFares } from '../../../src/modules/quotes';
import { CompareScreen } from '../../../src/presentation/screens/compare/CompareScreen';
import { COMMUTE } from '../../functions/support/samples';
import { storeRide } from '../booking/support';
import { comparedTrip, advanceTime, press } from '../plan/support';
import { renderApp, renderScreen, testServices } from '../support';
import { getWheelValues, selectOptions, setUpPlanning, toIsoFromIst } from './support';

beforeEach(setUpPlanning);

const planTrip = async (rideTypeName, dropLabel) => {
  await renderApp();
  await press(rideTypeName, 'radio');
  await press(/^Where to\?/);
  await press(dropLabel);
};

const changeDrop = async dropLabel => {
  await advanceTime(1000);
  await press(/Change stops$/);
  await press(dropLabel);
};

describe('a rental', () => {
  test('asks for its package before it quotes', async () => {
    await planTrip('Rental', 'Domlur');
    expect(comparedTrip()).toBeUndefined();
    await press(/^4 hours/, 'radio');
    await press('Compare fares');
    expect(comparedTrip()).toMatchObject({ rentalPackage: { hours: 4, km: 40 } });
  });

  test('starts on the smallest package that reaches its drop', async () => {
    await planTrip('Rental', 'Airport');
    expect(screen.getByRole('radio', { name: /^3 hours/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^2 hours/ })).toBeDisabled();
  });

  test('with no pickup asks for one, and then compares', async () => {
    const services = testServices();
    services.location.position.mockRejectedValue(new Error('The GPS is off.'));
    await renderApp({ services });
    await press('Rental', 'radio');
    for (const name of ['Compare rentals', 'Choose pickup', 'Work']) await press(name);
    expect(comparedTrip()).toMatchObject({ rideType: 'rental', pickup: { name: 'Work' } });
  });

  test('has a drop that can be cleared with its package', async () => {
    await planTrip('Rental', 'Airport');
    await press('Clear drop');
    await press('Compare fares');
    expect(comparedTrip()).not.toHaveProperty('drop');
  });

  test('has a drop that can be cleared in Search', async () => {
    await planTrip('Rental', 'Airport');
    await press('Compare fares');
    await changeDrop(/Clear drop/);
    expect(comparedTrip()).not.toHaveProperty('drop');
  });

  test('whose drop moves beyond its package offers the package that covers it', async () => {
    await planTrip('Rental', 'Domlur');
    await press('Compare fares');
    await changeDrop('Airport');
    expect(comparedTrip()).toMatchObject({ drop: { name: 'Domlur' } });
    await press('Compare 3 h · 30 km');
    expect(comparedTrip()).toMatchObject({ drop: { name: 'Airport' }, rentalPackage: { km: 30 } });
  });

  test('with a drop 1,740 km away says so and offers Outstation', async () => {
    await planTrip('Rental', 'Delhi');
    expect(
      screen.getByText(/1,740 km away, and the largest package covers 120 km/),
    ).toBeOnTheScreen();
    await press('See outstation fares');
    await press('Compare fares');
    expect(comparedTrip()).toMatchObject({ rideType: 'outstation', drop: { name: 'Delhi' } });
  });

  test('with a drop 1,740 km away can go on without it', async () => {
    await planTrip('Rental', 'Delhi');
    await press('Clear drop');
    await press('Compare fares');
    expect(comparedTrip()).toMatchObject({ rideType: 'rental' });
    expect(comparedTrip()).not.toHaveProperty('drop');
  });
});

describe('an outstation trip', () => {
  const planRoundTripToChennai = async () => {
    await planTrip('Outstation', 'Chennai');
    await selectOptions({ Day: 'Tomorrow', Hour: '06', Minute: '00' });
    await press('Round trip', 'radio');
  };

  test('asks for its times before it quotes', async () => {
    await planRoundTripToChennai();
    expect(comparedTrip()).toBeUndefined();
    await press('Compare fares');
    expect(comparedTrip()).toMatchObject({
      scheduledAt: toIsoFromIst('01-22T06:00'),
      returnAt: toIsoFromIst('01-23T06:00'),
    });
  });

  test('to Chennai and back in 30 min says so and offers one way', async () => {
    await planRoundTripToChennai();
    await press(/^Return/, 'radio');
    await selectOptions({ Minute: '30', Day: 'Tomorrow' });
    expect(screen.getByText(/there and back takes at least 7 h/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Compare fares' })).toBeDisabled();

    await press('Go one way');
    await press('Compare fares');
    expect(comparedTrip()).not.toHaveProperty('returnAt');
  });

  test('whose drop moves too far for its return says so', async () => {
    await planRoundTripToChennai();
    await press('Compare fares');
    await changeDrop('Delhi');
    expect(screen.getByText('That return is too soon')).toBeOnTheScreen();
  });

  test('of 1.3 km says so and offers cabs and autos', async () => {
    await planTrip('Outstation', 'Domlur');
    expect(screen.getByText(/only 1\.3 km away/)).toBeOnTheScreen();
    await press('See cab and auto fares');
    expect(comparedTrip()).toMatchObject({ rideType: 'cab', extraRideTypes: ['auto'] });
  });

  test('from the past asks for new times, and keeps the length of its stay', async () => {
    const [scheduledAt, returnAt] = ['01-02T06:00', '01-04T06:00'].map(toIsoFromIst);
    const drop = { lat: 12.3, lng: 76.65, address: 'Mysuru' };
    const trip = { ...COMMUTE, drop, rideType: 'outstation', scheduledAt, returnAt };
    await storeRide({ status: 'completed', rating: 5, trip, endedAt: returnAt });
    await renderApp();
    await press(/Compare this trip again/);
    await press(/^Return/, 'radio');
    expect(getWheelValues()).toEqual(['Sat, 23 Jan', '10', '05']);
  });
});

test.each(['cab', 'rental'])(
  'a far %s trip from an unserved pickup asks for another pickup',
  async rideType => {
    const pickup = { lat: 34.16, lng: 77.58, address: 'Leh' };
    await renderScreen(CompareScreen, {
      prepare: () => compareFares({ ...COMMUTE, pickup, rideType }),
    });
    expect(screen.getByRole('button', { name: 'Change pickup' })).toBeOnTheScreen();
    expect(screen.queryByText('See outstation fares')).toBeNull();
  },
);
