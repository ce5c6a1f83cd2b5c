import fc from 'fast-check';
import { cameraFor } from '../../../src/infrastructure/device/map/camera';
import '../../seed';

const PHONE = { width: 390, height: 844 };

const degrees = (min: number, max: number): fc.Arbitrary<number> =>
  fc.double({ min, max, noNaN: true });
const inIndia = fc.record({ lat: degrees(8, 35), lng: degrees(68, 97) });

/** Google's world coordinate, from 0 to 1. */
const worldY = (lat: number): number => {
  const sine = Math.sin((lat * Math.PI) / 180);
  return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
};

test('every point in focus is in the uncovered part of the map, with room for its marker', () => {
  fc.assert(
    fc.property(fc.array(inIndia, { minLength: 1 }), fc.nat(500), (focus, bottom) => {
      const { center, zoom = NaN } = cameraFor({ focus, padding: { top: 100, bottom } }, PHONE);
      const world = 256 * 2 ** zoom;
      for (const { lat, lng } of focus) {
        expect((Math.abs(lng - center.longitude) / 360) * world).toBeLessThan(PHONE.width / 2 - 20);
        expect(Math.abs(worldY(lat) - worldY(center.latitude)) * world).toBeLessThan(
          (PHONE.height - 100 - bottom) / 2 - 20,
        );
      }
    }),
  );
});

const PUNE = { lat: 18.52, lng: 73.85 };
const MUMBAI = { lat: 19.07, lng: 72.88 };

test('a long trip fills the map', () => {
  expect(cameraFor({ focus: [PUNE, MUMBAI] }, PHONE).zoom).toBeCloseTo(8.85);
});

test('a driver at the pickup is shown at street level, no closer', () => {
  expect(cameraFor({ focus: [PUNE, { ...PUNE, lat: 18.52001 }] }, PHONE).zoom).toBe(15);
});

test('nothing in focus, or a map that is covered whole, still gives a real camera', () => {
  expect(cameraFor({ focus: [] }, PHONE).center.longitude).toBe(82.5);
  expect(cameraFor({ focus: [PUNE], padding: { top: 100, bottom: 900 } }, PHONE).zoom).toBe(15);
});
