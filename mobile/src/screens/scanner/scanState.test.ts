import { parseTypedBarcode } from '@prizetally/domain/barcode';
import { applyRead, INITIAL_SCAN_STATE } from './scanState';

const FIRST_TICKET = '26580012345007';
const SECOND_TICKET = '26580012345008';
const RETAIL_CODE = '265800000005';

function applyReads(texts: string[], intervalMilliseconds = 100) {
  return texts.reduce(
    (state, text, index) => applyRead(state, parseTypedBarcode(text), index * intervalMilliseconds),
    INITIAL_SCAN_STATE,
  );
}

test.each([
  { name: 'a repeated read', texts: Array(30).fill(FIRST_TICKET) },
  { name: 'its retail code', texts: [RETAIL_CODE, FIRST_TICKET, RETAIL_CODE] },
  { name: 'a prefix read before it', texts: ['265800', FIRST_TICKET] },
  { name: 'fragments read after it', texts: [FIRST_TICKET, '265800', '123450', '26'] },
])('a ticket and $name are one scan', ({ texts }) => {
  expect(applyReads(texts)).toMatchObject({
    scan: { barcode: FIRST_TICKET },
    scanCount: 1,
    rejection: null,
  });
});

test('the same ticket after a pause is still one scan', () => {
  expect(applyReads([FIRST_TICKET, FIRST_TICKET], 60_000).scanCount).toBe(1);
});

test('two tickets in view are one scan each', () => {
  expect(applyReads(Array(30).fill([FIRST_TICKET, SECOND_TICKET]).flat()).scanCount).toBe(2);
});

test('an earlier ticket is shown again once the other has left the view', () => {
  const state = applyReads([FIRST_TICKET, SECOND_TICKET, ...Array(15).fill(FIRST_TICKET)]);

  expect(state.scan?.barcode).toBe(FIRST_TICKET);
});

test('a later retail code is reported without removing the card', () => {
  expect(applyReads([FIRST_TICKET, RETAIL_CODE], 5000)).toMatchObject({
    scan: { barcode: FIRST_TICKET },
    rejection: 'wrongBarcode',
  });
});
