import { runImport } from '../../../functions/src/import/runImport';
import { buildGameWithTopPrizes } from '../../support/applyReports';
import { buildClaimRow } from '../../support/buildClaimRow';
import { resetEmulators } from '../../support/emulators';
import {
  interruptTransaction,
  readCollection,
  readComparableDocuments,
  readImportDocuments,
  serveSite,
} from './importFixture';

const CLAIM_COUNT = 400;
const CLAIMS = Array.from({ length: CLAIM_COUNT }, (_, index) =>
  buildClaimRow({ address: `${index % 200} MAIN ST` }),
);
/** The transactions of a run whose new claims and stores need two staged batches. */
const STEPS = ['the state read', 'the lock', 'batch 1', 'batch 2', 'the final commit'].map(
  (step, transactionIndex) => ({ step, transactionIndex }),
);

async function importDay(asOfDate, claimCount) {
  const games = [
    buildGameWithTopPrizes(CLAIM_COUNT - claimCount, { total: CLAIM_COUNT, ticketsPrinted: null }),
  ];
  const { options } = await serveSite({ asOfDate, games, claims: CLAIMS.slice(0, claimCount) });
  return runImport(options);
}

async function resetToBaseline() {
  await resetEmulators();
  await importDay('2026-06-01', 1);
}

const importSecondDay = () => importDay('2026-06-02', CLAIM_COUNT);
const simulateCrash = () => Promise.reject(new Error('Simulated crash'));

let expectedDocuments;

async function expectOneCompleteImport() {
  expect(await readComparableDocuments()).toEqual(expectedDocuments);
  expect(await readCollection('importEvents')).toHaveLength(1);
}

beforeAll(async () => {
  await resetToBaseline();
  await importSecondDay();
  expectedDocuments = await readComparableDocuments();
});

beforeEach(resetToBaseline);

test.each(STEPS)(
  'a crash before $step keeps the last import, and the next run completes',
  async ({ transactionIndex }) => {
    const documents = await readImportDocuments();
    interruptTransaction(transactionIndex, simulateCrash);

    await expect(importSecondDay()).rejects.toThrow('Simulated crash');
    expect(await readImportDocuments()).toMatchObject(documents);

    await importSecondDay();
    await expectOneCompleteImport();
  },
);

test('a crash on an ordinary day leaves nothing but the lock', async () => {
  const documents = await readImportDocuments();
  interruptTransaction(2, simulateCrash);

  await expect(importDay('2026-06-02', 50)).rejects.toThrow('Simulated crash');

  expect(await readImportDocuments()).toEqual({
    ...documents,
    'importState/lock': expect.anything(),
  });
});

test.each(STEPS.slice(1))(
  'a run is superseded when another publishes before $step',
  async ({ transactionIndex }) => {
    interruptTransaction(transactionIndex, importSecondDay);

    // With one claim fewer, any late write of this run would leave a wrong store count.
    const result = await importDay('2026-06-02', CLAIM_COUNT - 1);

    expect(result.outcome).toBe('superseded');
    await expectOneCompleteImport();
  },
);

test('of two simultaneous runs, exactly one publishes', async () => {
  const results = await Promise.all([importSecondDay(), importSecondDay()]);

  expect(results.filter(({ outcome }) => outcome === 'published')).toHaveLength(1);
  await expectOneCompleteImport();
});
