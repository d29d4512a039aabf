export const WORDING_CASES = [];
