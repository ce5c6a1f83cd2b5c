import { listPartnerComplaints } from '../support/complaints';
import { advanceTo, button, startRide } from './support/booking';
import { expect, test } from './support/fixtures';

// Wide enough for the preview's panel.
test.use({ viewport: { width: 1280, height: 900 } });

test('a complaint from Summary is answered in the panel and accepted', async ({ page, rider }) => {
  await startRide(page, rider);
  await advanceTo(page, rider, 'Completed');
  await button(page, 'Get help').click();
  await button(page, 'I left something behind').click();
  await page
    .getByRole('textbox', { name: 'What did you leave?' })
    .fill('ನೀಲಿ bag\non the back seat');
  await button(page, 'Send complaint').click();
  await expect(page.getByText('Sent to Neem Cabs')).toBeVisible();

  await button(page, 'Refund ₹65').click();
  await expect(page.getByText('Neem Cabs offers a ₹65 refund')).toBeVisible();
  await button(page, 'Accept').click();
  await expect(page.getByText('Resolved', { exact: true })).toBeVisible();
  await expect
    .poll(() => listPartnerComplaints(rider.uid))
    .toMatchObject([{ description: 'ನೀಲಿ bag\non the back seat', actions: ['open', 'close'] }]);
});
