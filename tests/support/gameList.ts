import { screen } from '@testing-library/react-native';

/** Returns the ids of the game cards on screen, from top to bottom. */
export function getListedGameIds() {
  return screen
    .queryAllByTestId(/^game-\d+$/)
    .map((card) => card.props.testID.replace('game-', ''));
}
