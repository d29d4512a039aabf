import type { LoggedTicket } from './ticket';

const GAME_NUMBER_LENGTH = 4;
/** Game (4), pack (7) and ticket (3). Any digits after these can redeem a prize. */
const TICKET_NUMBER_LENGTH = 14;
/** UPC-A and EAN-13. */
const RETAIL_CODE_LENGTHS = [12, 13];

/** "retail" is UPC or EAN, "linear" is any other 1D symbology, and "matrix" is any 2D one. */
export type BarcodeFormat = 'linear' | 'retail' | 'matrix';

export interface BarcodeRead {
  format: BarcodeFormat;
  /** Can hold validation digits: pass it to parseBarcode, and never store or log it. */
  text: string;
}

export interface TicketCode {
  gameId: string;
  /** 4 to 14 digits. */
  barcode: string;
}

export type BarcodeRejection = 'wrongBarcode' | 'tooShort';
export type ParsedBarcode = TicketCode | { rejection: BarcodeRejection };

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

export function parseBarcode({ format, text }: BarcodeRead): ParsedBarcode {
  if (format !== 'linear') return { rejection: 'wrongBarcode' };
  const barcode = extractDigits(text).slice(0, TICKET_NUMBER_LENGTH);
  if (barcode.length < GAME_NUMBER_LENGTH) return { rejection: 'tooShort' };
  return { gameId: String(Number(barcode.slice(0, GAME_NUMBER_LENGTH))), barcode };
}

function isRetailCode(digits: string): boolean {
  if (!RETAIL_CODE_LENGTHS.includes(digits.length)) return false;
  const checksum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return checksum % 10 === 0;
}

/** Typed text has no symbology, so a retail code is recognized by its length and check digit. */
export function parseTypedBarcode(text: string): ParsedBarcode {
  return parseBarcode({ format: isRetailCode(extractDigits(text)) ? 'retail' : 'linear', text });
}

/** Only a full ticket number identifies one ticket. */
export function isFullTicketNumber(barcode: string | null): boolean {
  return barcode?.length === TICKET_NUMBER_LENGTH;
}

export function findTicketByBarcode(
  tickets: readonly LoggedTicket[],
  barcode: string,
): LoggedTicket | undefined {
  if (!isFullTicketNumber(barcode)) return undefined;
  return tickets.find((ticket) => ticket.barcode === barcode);
}

/** "26580012345007" → "2658-0012345-007" */
export function formatTicketNumber(barcode: string): string {
  return barcode.replace(/^(\d{4})(\d{7})(\d{3})$/, '$1-$2-$3');
}
