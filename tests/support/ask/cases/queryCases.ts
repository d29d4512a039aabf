export const QUERY_CASES = [];
