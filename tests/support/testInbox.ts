import { startSmtpInbox, type SmtpInbox } from '../../dev/smtpInbox';

/** Starts an empty inbox on the functions' SMTP port before each test of the calling file. */
export function registerTestInbox() {
  let inbox: SmtpInbox;

  async function start() {
    inbox = await startSmtpInbox({ port: Number(process.env.SMTP_PORT) });
  }
  const stop = () => inbox.stop();
  const getLastCode = () => inbox.messages.at(-1).signInCode;

  beforeEach(start);
  afterEach(stop);

  return {
    start,
    stop,
    getLastCode,
    getMessages: () => inbox.messages,
    getWrongCode: () => (getLastCode() === '000000' ? '000001' : '000000'),
  };
}
