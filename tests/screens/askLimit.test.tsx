import { screen } from '@testing-library/react-native';
import { callGetAskQuota } from '../support/askCalls';
import { launchAsk, sendQuestion, waitForQuota } from '../support/askActions';
import {
  HARM_QUESTION,
  ODDS_QUESTION,
  seedAskData,
  setQuestionCount,
} from '../support/askFixtures';
import { createTestAccount } from '../support/createTestAccount';
import { adminFirestore } from '../support/emulators';

const HELPLINE_LABEL = 'Call 1-800-522-4700';

let account;
let clockSpy;

function shiftDeviceClock(offset) {
  const readClock = Date.now;
  clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => readClock() + offset);
}

beforeAll(seedAskData);
beforeEach(async () => {
  account = await createTestAccount({ tier: 'gold' });
});
afterEach(() => clockSpy?.mockRestore());

test('the last question disables the input and leaves the helpline', async () => {
  await setQuestionCount(account, 19);
  await launchAsk(account);

  await sendQuestion(ODDS_QUESTION);
  await waitForQuota(0);

  expect(screen.getByLabelText('Your question')).toBeDisabled();
  expect(screen.getByLabelText(HELPLINE_LABEL)).toBeEnabled();
});

test('the input is enabled again at the instant of the reset', async () => {
  await setQuestionCount(account, 20);
  await launchAsk(account);
  const { resetsAt } = await callGetAskQuota(account);
  // The emulator's clock cannot move, so its counter moves to an earlier day.
  await setQuestionCount(account, 20, '2020-01-01');

  shiftDeviceClock(resetsAt - Date.now());
  await waitForQuota(20);

  expect(screen.getByLabelText('Your question')).toBeEnabled();
});

test('a device whose clock is ten minutes slow gets an answer', async () => {
  shiftDeviceClock(-600_000);
  await launchAsk(account);

  await sendQuestion(ODDS_QUESTION);

  expect(await screen.findByText('1 in 4.00')).toBeOnTheScreen();
});

test('a limit reached on another device offers no retry', async () => {
  await launchAsk(account);
  await setQuestionCount(account, 20);

  await sendQuestion(ODDS_QUESTION);

  expect(await screen.findByText('Not answered')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Try again')).not.toBeOnTheScreen();
});

test('a sign of harm gets a button that calls the helpline, for free', async () => {
  await launchAsk(account);

  await sendQuestion(HARM_QUESTION);

  expect(await screen.findByLabelText(HELPLINE_LABEL)).toBeOnTheScreen();
  expect(await waitForQuota(20)).toBeOnTheScreen();
});

test('without a plan Ask shows the upgrade prompt and the helpline', async () => {
  await launchAsk(account);

  await adminFirestore.doc(`users/${account.userId}`).update({ tier: 'none' });

  expect(await screen.findByText(/Choose a plan to ask/)).toBeOnTheScreen();
  expect(screen.getByLabelText(HELPLINE_LABEL)).toBeOnTheScreen();
});
