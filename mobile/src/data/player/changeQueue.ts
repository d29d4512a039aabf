import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { z } from 'zod';
import { getUserStorageKey, readStoredValue, writeStoredValue } from '../storage';
import { getDocumentPath, playerChangeSchema, type PlayerChange } from './playerChange';

const queueEntrySchema = z.object({
  sequenceNumber: z.number(),
  change: playerChangeSchema,
  /** The Firestore error code with which the server refused the change; null while it is pending. */
  refusalCode: z.string().nullable(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

export function partitionEntries(entries: readonly QueueEntry[]): {
  pendingEntries: QueueEntry[];
  refusedEntries: QueueEntry[];
} {
  return {
    pendingEntries: entries.filter((entry) => entry.refusalCode === null),
    refusedEntries: entries.filter((entry) => entry.refusalCode !== null),
  };
}

/**
 * One user's changes that the server has not confirmed. Each document has its own storage key, so
 * a newer change replaces an older one atomically and a corrupt value affects no other change.
 * Every operation reaches storage before it changes what getEntries returns.
 */
export class ChangeQueue {
  /** Null marks a stored value that could not be read. */
  private readonly entriesByKey = new Map<string, QueueEntry | null>();
  private readonly runExclusively = pLimit(1);
  private readonly keyPrefix: string;

  private constructor(userId: string) {
    this.keyPrefix = getUserStorageKey(userId, 'queue/');
  }

  static async open(userId: string): Promise<ChangeQueue> {
    const queue = new ChangeQueue(userId);
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(queue.keyPrefix));
    await Promise.all(
      keys.map(async (key) => {
        queue.entriesByKey.set(key, await readStoredValue(key, queueEntrySchema));
      }),
    );
    return queue;
  }

  /** Returns the oldest entry first. */
  getEntries(): QueueEntry[] {
    return [...this.entriesByKey.values()]
      .filter((entry) => entry !== null)
      .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  }

  getUnreadableKeys(): string[] {
    return [...this.entriesByKey.keys()].filter((key) => this.entriesByKey.get(key) === null);
  }

  /** Stores all of `changes`, or rejects and stores none. */
  addChanges(changes: readonly PlayerChange[]): Promise<void> {
    return this.runExclusively(async () => {
      const firstSequenceNumber = (this.getEntries().at(-1)?.sequenceNumber ?? 0) + 1;
      const entries = changes.map((change, index) => ({
        sequenceNumber: firstSequenceNumber + index,
        change,
        refusalCode: null,
      }));
      await this.writeEntries(entries);
    });
  }

  setRefusalCode(entry: QueueEntry, refusalCode: string | null): Promise<void> {
    return this.runUnlessReplaced(entry, () => this.writeEntries([{ ...entry, refusalCode }]));
  }

  removeEntry(entry: QueueEntry): Promise<void> {
    return this.runUnlessReplaced(entry, () => this.removeKey(this.getKey(entry)));
  }

  removeUnreadableValues(): Promise<void> {
    return this.runExclusively(async () => {
      for (const key of this.getUnreadableKeys()) await this.removeKey(key);
    });
  }

  private getKey({ change }: QueueEntry): string {
    return this.keyPrefix + getDocumentPath(change);
  }

  /** The user can change a document again while its previous change is being sent. */
  private runUnlessReplaced(entry: QueueEntry, operation: () => Promise<void>): Promise<void> {
    return this.runExclusively(async () => {
      if (this.entriesByKey.get(this.getKey(entry)) === entry) await operation();
    });
  }

  private async writeEntries(entries: readonly QueueEntry[]): Promise<void> {
    const writtenKeys: string[] = [];
    try {
      for (const entry of entries) {
        await writeStoredValue(this.getKey(entry), entry);
        writtenKeys.push(this.getKey(entry));
      }
    } catch (error) {
      await Promise.all(writtenKeys.map((key) => this.rollBackKey(key)));
      throw error;
    }
    for (const entry of entries) this.entriesByKey.set(this.getKey(entry), entry);
  }

  private rollBackKey(key: string): Promise<void> {
    const previousEntry = this.entriesByKey.get(key);
    return previousEntry ? writeStoredValue(key, previousEntry) : AsyncStorage.removeItem(key);
  }

  private async removeKey(key: string): Promise<void> {
    await AsyncStorage.removeItem(key);
    this.entriesByKey.delete(key);
  }
}
