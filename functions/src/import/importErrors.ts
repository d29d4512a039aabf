/** An expected failure, whose message tells the operator the cause. */
export class ImportError extends Error {}

/** A whole source file cannot be used. */
export class SourceFormatError extends ImportError {}

/** One row or one game cannot be used. The rest of its file can. */
export class InvalidRecordError extends ImportError {}

export class DownloadError extends ImportError {}

/** The connection failed or timed out. */
export class NetworkError extends DownloadError {}

export class HttpStatusError extends DownloadError {
  readonly status: number;

  constructor(url: URL, status: number) {
    super(`${url.href}: the server answered with HTTP status ${status}`);
    this.status = status;
  }
}

/** Another run published, or began to publish, after this run loaded its state. */
export class ImportConflictError extends ImportError {}

/** Returns null, and appends the cause to `warnings`, when readFile throws an ImportError. */
export async function readOptionalFile<Content>(
  readFile: () => Promise<Content>,
  warnings: string[],
): Promise<Content | null> {
  try {
    return await readFile();
  } catch (error) {
    if (!(error instanceof ImportError)) throw error;
    warnings.push(error.message);
    return null;
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
