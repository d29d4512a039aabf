import { readStoredUser } from '@prizetally/mobile/src/data/session';
import { screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { submitBirthDate } from '../../support/accountActions';
import { MINOR_BIRTH_DATE } from '../../support/accountData';
import { createTestAccount } from '../../support/createTestAccount';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

test.each([
  ['1990-02-30', /Enter a real date/],
  ['1090-04-09', /Enter a real date/],
  ['85-04-09', /Enter a real date/],
  ['2985-04-09', /That date is in the future/],
])('shows an error for %s, and then accepts a correction', async (birthDate, message) => {
  await renderApp();

  await submitBirthDate(birthDate);
  expect(await screen.findByText(message)).toBeOnTheScreen();

  await submitBirthDate();
  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('does not block until the user confirms the date', async () => {
  await renderApp();
  await submitBirthDate(MINOR_BIRTH_DATE);

  await pressButton('Change the date');
  await submitBirthDate();

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('does not ask an adult again after a restart', async () => {
  const app = await renderApp();
  await submitBirthDate();
  await screen.findByLabelText('Email address');

  await app.restart();

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('keeps the block when an account signs in', async () => {
  const app = await renderApp();
  await submitBirthDate(MINOR_BIRTH_DATE);
  await pressButton("Yes, that's my birth date");

  const { customToken } = await createTestAccount({ tier: 'gold' });
  await signInWithCustomToken(app.services.firebase.auth, customToken);
  await waitFor(async () => expect(await readStoredUser()).not.toBeNull());
  await app.restart();

  expect(await screen.findByText('PrizeTally is for adults only')).toBeOnTheScreen();
});
