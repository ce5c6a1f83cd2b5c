import { arriveHome } from './support/booking';
import { quoteRows } from './support/compare';
import { expect, test } from './support/fixtures';
import { placeResults, whereTo } from './support/plan';

test('a rider whose short link is refused pastes the full link and compares fares', async ({
  page,
  rider,
}) => {
  await arriveHome(page, rider);
  await whereTo(page).click();
  const dropField = page.getByRole('textbox', { name: 'Drop' });

  await dropField.fill('https://maps.app.goo.gl/abc123');
  await expect(page.getByText(/^A short link/)).toBeVisible();

  await dropField.fill(
    'https://www.google.com/maps/place/Cubbon+Park/@12.9790,77.5850,15z/data=!3m1!4b1!4m6!3m5!1s0x0:0x0!8m2!3d12.97417!4d77.59341?entry=ttu',
  );
  await expect(placeResults(page)).toHaveCount(1);
  await expect(placeResults(page)).toHaveAccessibleName(/^Near Cubbon Park, .* km$/);

  await placeResults(page).click();
  await expect(quoteRows(page).first()).toBeVisible();
});
