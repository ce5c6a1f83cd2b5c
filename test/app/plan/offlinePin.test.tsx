import { COMMUTE } from '../../functions/support/samples';
import { expectShown } from '../account/support';
import { renderConfirm } from '../booking/renderConfirm';
import { setOnline } from '../support';
import { dragMapTo, openBengaluru, press } from './support';

const MALL = { lat: 12.93, lng: 77.61, name: 'Forum Mall', address: 'Forum Mall, Bengaluru' };

beforeEach(async () => {
  await openBengaluru();
  await renderConfirm({}, { ...COMMUTE, drop: MALL });
  await press(/Adjust drop pin$/);
});

const movePin = () => dragMapTo({ lat: MALL.lat + 0.003, lng: MALL.lng });

test('a pin moved offline is named after the place that it started on', async () => {
  await setOnline(false);
  await movePin();
  expectShown('Near Forum Mall');
});

test('a pin moved offline gets its address when the connection returns', async () => {
  await setOnline(false);
  await movePin();
  await setOnline(true);
  expectShown('Near Indiranagar');
});

test('a pin keeps its address when the connection drops', async () => {
  await movePin();
  await setOnline(false);
  expectShown('Near Indiranagar');
});
