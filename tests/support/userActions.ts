import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** A button's label takes precedence: by role alone, "$10" also names each $10 game's card. */
function getEnabledButton(name: string | RegExp) {
  const labeledButtons = screen
    .queryAllByLabelText(name)
    .filter(({ props }) => props.role === 'button' && !props.accessibilityState?.disabled);
  if (labeledButtons.length === 1) return labeledButtons[0];
  return screen.getByRole('button', { name, disabled: false });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await waitFor(() => getEnabledButton(name)));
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
