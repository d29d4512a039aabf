import { createTransport } from 'nodemailer';
import { findFreePort, LOOPBACK_HOST } from './ports';
import { startSmtpInbox } from './smtpInbox';

async function receiveMessage(text) {
  const port = await findFreePort();
  const inbox = await startSmtpInbox({ port });
  await createTransport({ host: LOOPBACK_HOST, port })
    .sendMail({ from: 'app@example.com', to: 'player@example.com', text })
    .finally(inbox.stop);
  return inbox.messages[0];
}

test('extracts the recipient and a sign-in code with leading zeros', async () => {
  expect(await receiveMessage('Your code is 004217.')).toMatchObject({
    recipients: ['player@example.com'],
    signInCode: '004217',
  });
});

test('does not read a longer number as a sign-in code', async () => {
  expect(await receiveMessage('Call 8005224700.')).toMatchObject({ signInCode: null });
});
