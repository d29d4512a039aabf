import { screen } from '@testing-library/react-native';
import { launchAsk, sendQuestion } from '../support/askActions';
import { seedAskData } from '../support/askFixtures';

beforeAll(seedAskData);

test('a request for a prediction gets the fixed reply and data', async () => {
  await launchAsk();

  await sendQuestion('which ticket will win tomorrow');

  expect(
    await screen.findByText('No one can tell which ticket will win; here is the data.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Armadillo Gold')).toBeOnTheScreen();
  expect(screen.getByText('1 in 3.33')).toBeOnTheScreen();
});
