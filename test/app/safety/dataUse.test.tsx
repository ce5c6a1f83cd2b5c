import { DataUseScreen } from '../../../src/presentation/screens/welcome/DataUseScreen';
import { expectShown } from '../account/support';
import { renderScreen } from '../support';

beforeEach(() => void jest.useFakeTimers());

test('the data use screen says that the shared page shows the rider’s first name', async () => {
  await renderScreen(DataUseScreen);
  expectShown(/^Anyone with the link sees your first name/);
});
