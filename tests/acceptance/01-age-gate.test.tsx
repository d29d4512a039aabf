import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { submitBirthDate } from '../support/accountActions';
import { MINOR_BIRTH_DATE } from '../support/accountData';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

test('blocks a 17-year-old, also after a restart', async () => {
  const app = await renderApp();

  await submitBirthDate(MINOR_BIRTH_DATE);
  await pressButton("Yes, that's my birth date");
  expect(await screen.findByText('PrizeTally is for adults only')).toBeOnTheScreen();

  await app.restart();
  expect(await screen.findByText('PrizeTally is for adults only')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Birth date')).toBeNull();
  expect(screen.getByRole('button')).toHaveAccessibleName('Call 1-800-522-4700');
});

test('keeps the block when its stored value is corrupt', async () => {
  await AsyncStorage.setItem('device/isAgeBlocked', '{"formatVer');

  await renderApp();

  expect(await screen.findByText('PrizeTally is for adults only')).toBeOnTheScreen();
});
