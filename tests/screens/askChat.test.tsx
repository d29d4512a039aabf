import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { callAsk } from '../support/askCalls';
import { launchAsk, sendQuestion, waitForQuota } from '../support/askActions';
import { ODDS_QUESTION, seedAskData } from '../support/askFixtures';
import { createTestAccount } from '../support/createTestAccount';
import { adminFirestore } from '../support/emulators';
import { renderApp } from '../support/renderApp';
import { enterText, openGame, pressButton } from '../support/userActions';

const FOLLOW_UP_QUESTION = 'what are its odds';
const MISSING_GAME_REPLY = /Which game do you mean/;

let account;

async function askAboutGame(name) {
  await renderApp({ account });
  await openGame(name);
  await pressButton('Ask about this game');
}

beforeAll(seedAskData);
beforeEach(async () => {
  account = await createTestAccount({ tier: 'gold' });
});

test('a starter question is answered, dated and counted', async () => {
  await launchAsk(account);
  await waitForQuota(20);

  fireEvent.press(screen.getByText('Which games have the best odds?'));

  expect(await screen.findByText('1 in 3.33')).toBeOnTheScreen();
  expect(screen.getByText(/^Data as of /)).toBeOnTheScreen();
  expect(await waitForQuota(19)).toBeOnTheScreen();
});

test('a cited game opens Game Detail', async () => {
  await callAsk(account);
  await launchAsk(account);

  await openGame('Bluebonnet Bucks');

  expect(await screen.findByText('Game facts')).toBeOnTheScreen();
});

test('a chip completes a clarification, and the cited store opens Store Detail', async () => {
  await launchAsk(account);
  await sendQuestion('which stores near me sold Armadillo Gold top prizes in 2026');

  await pressButton('Houston');
  fireEvent.press(await screen.findByText('Houston · 100 Main St'));

  expect(await screen.findByText(/directions/i)).toBeOnTheScreen();
});

test('a follow-up refers to a question from earlier today', async () => {
  await callAsk(account, { question: 'How much does Armadillo Gold cost?' });
  await launchAsk(account);
  await screen.findByText('Armadillo Gold');

  await sendQuestion(FOLLOW_UP_QUESTION);

  expect(await screen.findByText('1 in 3.33')).toBeOnTheScreen();
});

test('a follow-up does not refer to a question from another day', async () => {
  const { question } = await callAsk(account);
  await adminFirestore
    .doc(`users/${account.userId}/askMessages/${question.id}`)
    .update({ date: '2020-01-01' });
  await launchAsk(account);
  await screen.findByText(ODDS_QUESTION);

  await sendQuestion(FOLLOW_UP_QUESTION);

  expect(await screen.findByText(MISSING_GAME_REPLY)).toBeOnTheScreen();
});

test('the game from Game Detail overrides the earlier topic', async () => {
  await callAsk(account);
  await askAboutGame('Armadillo Gold');
  await screen.findByText(ODDS_QUESTION);

  await sendQuestion(FOLLOW_UP_QUESTION);

  expect(await screen.findByText('1 in 3.33')).toBeOnTheScreen();
});

test('a removed game is no longer the topic', async () => {
  await askAboutGame('Armadillo Gold');

  await pressButton('Stop asking about Armadillo Gold #1002');
  await sendQuestion(FOLLOW_UP_QUESTION);

  expect(await screen.findByText(MISSING_GAME_REPLY)).toBeOnTheScreen();
});

test('scrolling up loads the older turns in order', async () => {
  const questions = Array.from({ length: 12 }, (_, index) => `odds on $${index + 1} games`);
  for (const question of questions) await callAsk(account, { question });
  await launchAsk(account);

  await waitFor(() => {
    const list = screen.getByTestId('ask-history');
    fireEvent(list, 'endReached');
    expect(list.props.data.at(-1)?.question.text).toBe(questions[0]);
  });

  const olderTurns = screen.getByTestId('ask-history').props.data;
  expect(olderTurns.map((turn) => turn.question.text)).toEqual(questions.slice(0, -1).reverse());
});

test('a question over 500 characters is kept whole and cannot be sent', async () => {
  await launchAsk(account);

  await enterText('Your question', 'a'.repeat(503));

  expect(screen.getByText('Too long by 3 characters. The limit is 500.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('a locked answer offers the plans', async () => {
  await launchAsk(await createTestAccount({ tier: 'silver', pricePoint: 5 }));

  await sendQuestion('odds on Armadillo Gold');

  expect(await screen.findByLabelText('See plans')).toBeOnTheScreen();
});
