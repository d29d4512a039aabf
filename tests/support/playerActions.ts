import type { BarcodeFormat } from '@prizetally/domain/barcode';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeCamera } from '../../dev/fakes/fakeCamera';
import { createTestAccount, type TestAccount } from './createTestAccount';
import { renderApp } from './renderApp';
import { enterText, openTab, pressButton } from './userActions';

/** Opens the scanner from the Hub, with a new Gold account unless `account` is given. */
export async function launchScanner({
  account,
  ...cameraState
}: Partial<FakeCamera> & { account?: TestAccount } = {}) {
  const signedInAccount = account ?? (await createTestAccount({ tier: 'gold' }));
  const app = await launchHub(signedInAccount);
  const camera: FakeCamera = Object.assign(app.services.camera, cameraState);
  await pressButton('Scan a ticket');
  return { app, camera, account: signedInAccount };
}

export async function launchHub(account: TestAccount) {
  const app = await renderApp({ account });
  await openHub();
  return app;
}

export async function openHub() {
  await openTab('Hub');
  await screen.findByTestId('ticket-totals');
}

export function waitForCamera(camera: FakeCamera) {
  return waitFor(() => expect(camera.viewProps).not.toBeNull());
}

export async function scanBarcode(camera: FakeCamera, text: string, format?: BarcodeFormat) {
  await waitForCamera(camera);
  await act(async () => camera.emitBarcode(text, format));
}

export async function startTicketByHand(gameName = 'Bluebonnet Bucks') {
  await pressButton('Add a ticket');
  await pressButton(/Choose a game/);
  await enterText('Search name or number', gameName);
  await pressButton(new RegExp(gameName));
}

export async function openFirstTicket() {
  const [firstRow] = await screen.findAllByTestId('ticket-row');
  fireEvent.press(firstRow);
}

/** Waits until the form has closed. */
export async function saveTicket() {
  await pressButton('Save ticket');
  await waitFor(() => expect(screen.queryAllByText('Save ticket').length).toBe(0));
}

export function waitForTotals({
  net,
  spent,
  won,
  count,
}: Record<'net' | 'spent' | 'won' | 'count', string>) {
  return waitFor(() => {
    const totalsCard = screen.getByTestId('ticket-totals');
    expect(totalsCard).toHaveTextContent(`Net${net}`, { exact: false });
    expect(totalsCard).toHaveTextContent(`Spent${spent}Won${won}`, { exact: false });
    expect(totalsCard).toHaveTextContent(new RegExp(`Tickets${count}$`));
  });
}
