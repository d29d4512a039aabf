export function createAskFunctions(): Record<string, unknown> {
  return {};
}
