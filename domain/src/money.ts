const CENTS_PER_DOLLAR = 100;

/** Commas must separate thousands, so that "5,00" is rejected and not read as 500. */
const DOLLAR_AMOUNT_PATTERN = /^(\d{1,12}|[1-9]\d{0,2}(,\d{3}){1,3})?(\.\d{0,2})?$/;

export function toCents(dollars: number): number {
  return Math.round(dollars * CENTS_PER_DOLLAR);
}

export function toDollars(cents: number): number {
  return cents / CENTS_PER_DOLLAR;
}

/** Reads "$5", "5.00", ".50" or "1,000". Returns null unless `text` is whole cents, 0 or more. */
export function parseDollars(text: string): number | null {
  const amountText = text.trim().replace(/^\$\s*|\s?\$$/, '');
  if (!/\d/.test(amountText) || !DOLLAR_AMOUNT_PATTERN.test(amountText)) return null;
  return Number(amountText.replaceAll(',', ''));
}

/** Returns the text for an amount field: 5 → "5"; 2.5 → "2.50" */
export function formatTypedDollars(dollars: number): string {
  return Number.isInteger(dollars) ? String(dollars) : dollars.toFixed(2);
}
