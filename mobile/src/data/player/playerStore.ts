import pTimeout from 'p-timeout';
import { ChangeQueue, partitionEntries, type QueueEntry } from './changeQueue';
import {
  readPlayerCache,
  writeChangedPage,
  writePlayerCache,
  type ConfirmedData,
} from './playerCache';
import { applyChanges, type PlayerChange } from './playerChange';
import type { PlayerServer } from './playerServer';

const RETRY_DELAY_MILLISECONDS = 10_000;
const FLUSH_TIMEOUT_MILLISECONDS = 5000;

/** The confirmed data with every queued change, pending or refused, applied to it. */
export interface PlayerState extends ConfirmedData {
  queueEntries: readonly QueueEntry[];
  unreadableChangeCount: number;
  hasSyncFailed: boolean;
}

/**
 * One user's tickets and favorites. A single loop sends the queued changes and then loads the
 * server's data, so a load never overlaps a write and cannot drop or restore a changed document.
 */
export class PlayerStore {
  private readonly listeners = new Set<() => void>();
  private state: PlayerState | null = null;
  private runningSync: Promise<void> | null = null;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private needsLoad = true;
  private hasSyncFailed = false;
  private isClosed = false;

  private constructor(
    private readonly userId: string,
    private readonly server: PlayerServer,
    private readonly queue: ChangeQueue,
    private confirmedData: ConfirmedData,
  ) {}

  /** Reads the device's storage and makes no request. */
  static async open(userId: string, server: PlayerServer): Promise<PlayerStore> {
    const [queue, cache] = await Promise.all([ChangeQueue.open(userId), readPlayerCache(userId)]);
    return new PlayerStore(userId, server, queue, cache);
  }

  /** A closed store ignores late responses, so it cannot refill a deleted account's storage. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimeout);
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly getState = (): PlayerState => (this.state ??= this.buildState());

  /** Resolves once `changes` are in storage, without waiting for the server. */
  async saveChanges(changes: readonly PlayerChange[]): Promise<void> {
    await this.queue.addChanges(changes);
    this.notifyListeners();
    void this.startSync();
  }

  async retryRefusedChanges(): Promise<void> {
    await this.updateRefusedEntries((entry) => this.queue.setRefusalCode(entry, null));
    await this.startSync();
  }

  discardRefusedChanges(): Promise<void> {
    return this.updateRefusedEntries((entry) => this.queue.removeEntry(entry));
  }

  discardUnreadableChanges(): Promise<void> {
    return this.queue.removeUnreadableValues().finally(() => this.notifyListeners());
  }

  /** Sends the pending changes, and loads the server's data unless this store already has. */
  async resumeSync(): Promise<void> {
    await this.server.resumeWrites();
    await this.startSync();
  }

  /** Waits up to FLUSH_TIMEOUT_MILLISECONDS for the pending changes to be sent. Never rejects. */
  async flushQueue(): Promise<{ hasPendingChanges: boolean }> {
    if (!this.findPendingEntry()) return { hasPendingChanges: false };
    try {
      await pTimeout(this.resumeSync(), { milliseconds: FLUSH_TIMEOUT_MILLISECONDS });
    } catch {
      // After a timeout or a failure, the unsent changes stay queued for the sync loop.
    }
    return { hasPendingChanges: this.findPendingEntry() !== undefined };
  }

  reloadData(): Promise<void> {
    this.needsLoad = true;
    return this.resumeSync();
  }

  private async updateRefusedEntries(update: (entry: QueueEntry) => Promise<void>): Promise<void> {
    const { refusedEntries } = partitionEntries(this.queue.getEntries());
    await Promise.all(refusedEntries.map(update)).finally(() => this.notifyListeners());
  }

  private findPendingEntry(): QueueEntry | undefined {
    return partitionEntries(this.queue.getEntries()).pendingEntries[0];
  }

  private hasWork(): boolean {
    return !this.isClosed && (this.needsLoad || this.findPendingEntry() !== undefined);
  }

  private async startSync(): Promise<void> {
    if (this.hasWork()) this.runningSync ??= this.runSyncLoop();
    await this.runningSync;
  }

  private async runSyncLoop(): Promise<void> {
    clearTimeout(this.retryTimeout);
    try {
      while (this.hasWork()) {
        const entry = this.findPendingEntry();
        await (entry ? this.sendEntry(entry) : this.loadServerData());
        this.hasSyncFailed = false;
        this.notifyListeners();
      }
    } catch {
      this.hasSyncFailed = true;
      this.notifyListeners();
      if (!this.isClosed && this.findPendingEntry()) {
        this.retryTimeout = setTimeout(() => void this.resumeSync(), RETRY_DELAY_MILLISECONDS);
      }
    } finally {
      this.runningSync = null;
    }
  }

  private async sendEntry(entry: QueueEntry): Promise<void> {
    const { refusalCode } = await this.server.sendChange(entry.change);
    if (this.isClosed) return;
    if (refusalCode !== null) return this.queue.setRefusalCode(entry, refusalCode);

    this.confirmedData = {
      ...this.confirmedData,
      ...applyChanges(this.confirmedData, [entry.change]),
    };
    // In this order, a crash leaves the change in the cache, in the queue or in both.
    await writeChangedPage(this.userId, this.confirmedData, entry.change);
    await this.queue.removeEntry(entry);
  }

  private async loadServerData(): Promise<void> {
    const serverData = await this.server.fetchPlayerData();
    if (this.isClosed) return;
    this.needsLoad = false;
    this.confirmedData = { ...serverData, isComplete: true };
    await writePlayerCache(this.userId, this.confirmedData);
  }

  private buildState(): PlayerState {
    const queueEntries = this.queue.getEntries();
    const changes = queueEntries.map((entry) => entry.change);
    return {
      ...applyChanges(this.confirmedData, changes),
      isComplete: this.confirmedData.isComplete,
      queueEntries,
      unreadableChangeCount: this.queue.getUnreadableKeys().length,
      hasSyncFailed: this.hasSyncFailed,
    };
  }

  private notifyListeners(): void {
    this.state = null;
    this.listeners.forEach((listener) => listener());
  }
}
