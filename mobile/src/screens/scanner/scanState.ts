import {
  isFullTicketNumber,
  type BarcodeRejection,
  type ParsedBarcode,
  type TicketCode,
} from '@prizetally/domain/barcode';

/** A barcode counts as still in view for this long after its last read. */
const IN_VIEW_MILLISECONDS = 1000;

export interface Scan extends TicketCode {
  /** Epoch milliseconds of the first read. */
  scannedAt: number;
}

export interface ScanState {
  scan: Scan | null;
  /** Increases by one for each new ticket. */
  scanCount: number;
  rejection: BarcodeRejection | null;
  recentReads: readonly { barcode: string; readAt: number }[];
}

export const INITIAL_SCAN_STATE: ScanState = {
  scan: null,
  scanCount: 0,
  rejection: null,
  recentReads: [],
};

export function startScan(state: ScanState, code: TicketCode, now: number): ScanState {
  return {
    ...state,
    scan: { ...code, scannedAt: now },
    scanCount: state.scanCount + 1,
    rejection: null,
  };
}

function isInView({ recentReads }: ScanState, code: TicketCode | null): boolean {
  return recentReads.some(({ barcode }) => barcode === code?.barcode);
}

function applyTicketCode(state: ScanState, code: TicketCode, now: number): ScanState {
  const { scan } = state;
  if (scan?.barcode.startsWith(code.barcode)) return { ...state, rejection: null };
  if (!scan || !isInView(state, scan)) return startScan(state, code, now);
  if (code.barcode.startsWith(scan.barcode)) return { ...state, scan: { ...scan, ...code } };

  const isFragment = !isFullTicketNumber(code.barcode);
  return isFragment || isInView(state, code) ? state : startScan(state, code, now);
}

/**
 * Reduces the camera's stream of reads to one scan per ticket. While a ticket is in view, the
 * camera also reports its retail code, fragments of its barcode and the tickets next to it.
 */
export function applyRead(previousState: ScanState, read: ParsedBarcode, now: number): ScanState {
  const recentReads = previousState.recentReads.filter(
    ({ readAt }) => now - readAt < IN_VIEW_MILLISECONDS,
  );
  const state = { ...previousState, recentReads };
  if ('rejection' in read) return isInView(state, state.scan) ? state : { ...state, ...read };

  const otherReads = recentReads.filter(({ barcode }) => barcode !== read.barcode);
  return {
    ...applyTicketCode(state, read, now),
    recentReads: [...otherReads, { barcode: read.barcode, readAt: now }],
  };
}
