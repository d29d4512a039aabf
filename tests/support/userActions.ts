import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function openTab(label: string) {
  fireEvent.press(await screen.findByLabelText(`${label} tab`));
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Opens Game Detail from any list that shows the game's name. */
export async function openGame(name: string) {
  fireEvent.press(await screen.findByText(name));
}
