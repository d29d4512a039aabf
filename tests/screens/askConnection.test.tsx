import * as askCalls from '@prizetally/mobile/src/data/askCalls';
import { screen } from '@testing-library/react-native';
import { launchAsk, sendQuestion, waitForQuota } from '../support/askActions';
import { ODDS_QUESTION, seedAskData } from '../support/askFixtures';
import { pressButton } from '../support/userActions';

/** The server answers the next question, and then the connection breaks. */
function dropNextResponse(onDrop = () => {}) {
  const { sendQuestion: callServer } = askCalls;
  const spy = jest.spyOn(askCalls, 'sendQuestion').mockImplementation(async (...parameters) => {
    spy.mockRestore();
    await callServer(...parameters);
    onDrop();
    throw new Error('Connection reset');
  });
}

beforeAll(seedAskData);

test('a timeout keeps the question, and its retry is counted once', async () => {
  const app = await launchAsk();
  app.setServerState('unresponsive');
  await sendQuestion(ODDS_QUESTION);
  await screen.findByText(/That took too long/, {}, { timeout: 60_000, interval: 500 });
  app.setServerState('up');

  await pressButton('Try again');

  expect(await screen.findByText('1 in 4.00')).toBeOnTheScreen();
  expect(await waitForQuota(19)).toBeOnTheScreen();
});

test('a failed question can be edited', async () => {
  const app = await launchAsk();
  app.setServerState('down');
  await sendQuestion(ODDS_QUESTION);

  await pressButton('Edit');

  expect(screen.getByLabelText('Your question')).toHaveDisplayValue(ODDS_QUESTION);
});

test('an answer whose response was lost appears without a retry', async () => {
  await launchAsk();
  dropNextResponse();

  await sendQuestion(ODDS_QUESTION);

  expect(await screen.findByText('1 in 4.00')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Try again')).not.toBeOnTheScreen();
});

test('the retry of a question that the server answered is free', async () => {
  const app = await launchAsk();
  dropNextResponse(() => app.setServerState('unresponsive'));
  await sendQuestion(ODDS_QUESTION);
  await screen.findByText(/Could not get an answer/);
  app.setServerState('up');

  await pressButton('Try again');

  expect(await waitForQuota(19)).toBeOnTheScreen();
  expect(await screen.findAllByText('1 in 4.00')).toHaveLength(1);
});

test('the history is readable offline after a restart', async () => {
  const app = await launchAsk();
  await sendQuestion(ODDS_QUESTION);
  await screen.findByText('1 in 4.00');
  await app.setAirplaneMode(true);

  await app.restart();
  await pressButton('Ask');

  expect(await screen.findByText('1 in 4.00')).toBeOnTheScreen();
});
