export function createImportFunctions(): Record<string, unknown> {
  return {};
}
