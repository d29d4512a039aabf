import { fireEvent, screen } from '@testing-library/react-native';
import { ADULT_BIRTH_DATE } from './accountData';
import { enterText, openTab, pressButton } from './userActions';

export async function submitBirthDate(birthDate = ADULT_BIRTH_DATE) {
  const [year, month, day] = birthDate.split('-');
  await enterText('Birth date', `${month}${day}${year}`);
  await pressButton('Continue');
}

export async function submitEmail(email: string) {
  await enterText('Email address', email);
  await pressButton('Send code');
}

/** Goes from the age gate to the code field. */
export async function requestCode(email: string) {
  await submitBirthDate();
  await submitEmail(email);
  await screen.findByText('Check your email');
}

export async function openSetting(title: string) {
  await openTab('Settings');
  fireEvent.press(await screen.findByText(title));
}
