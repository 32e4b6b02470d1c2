import type { AppChannel } from '@glowsmith/engine/channel/Channel';
import { isGameRecord, listGameFiles } from '@glowsmith/engine/player/gameRecords';
import type { PlayerProtocol } from '@glowsmith/engine/player/playerProtocol';
import { getChangedRecord } from '@glowsmith/engine/project/changeSet';
import type { FileAsset } from '@glowsmith/engine/project/records/asset';
import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';

export const IDLE_DELAY_MILLISECONDS = 1000;
/** Larger files wait for Play, which shows their progress. */
export const MAX_BACKGROUND_FILE_BYTES = 2 * 1024 * 1024;
/** Bounds the time that one message takes to serialize. */
const RECORDS_PER_MESSAGE = 500;

export type PlayerChannel = AppChannel<PlayerProtocol>;

interface SynchronizationOptions {
  shouldSendFile(asset: FileAsset): boolean;
  /** From 0 to 1, by the bytes of the files to send. */
  onProgress?(progress: number): void;
}

/** Keeps one loaded player page up to date with a project. After the first pass it sends only what changed. */
export class PlayerSynchronizer {
  private readonly changedIds: Set<string>;
  private readonly unsubscribe: () => void;
  private readonly missingHashes = new Set<string>();
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastPass: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly session: Pick<ProjectSession, 'store' | 'history' | 'readAssetContent'>,
    readonly channel: PlayerChannel,
  ) {
    this.changedIds = new Set(
      session.store
        .listAllRecords()
        .filter(isGameRecord)
        .map(({ id }) => id),
    );
    this.unsubscribe = session.store.subscribe((changes) => {
      for (const change of changes)
        if (isGameRecord(getChangedRecord(change))) this.changedIds.add(change.id);
      this.scheduleIdlePass();
    });
    this.scheduleIdlePass();
  }

  /** A file that cannot be read is left out, and the player draws a placeholder for it. */
  synchronize(options: SynchronizationOptions): Promise<void> {
    const runPass = () => this.sendRecords().then(() => this.sendFiles(options));
    const pass = this.lastPass.then(runPass, runPass);
    this.lastPass = pass;
    return pass;
  }

  dispose(): void {
    clearTimeout(this.timer);
    this.unsubscribe();
  }

  private scheduleIdlePass(): void {
    const { history } = this.session;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => {
      if (history.isGestureActive) return this.scheduleIdlePass();
      const shouldSendFile = ({ sizeBytes }: FileAsset) =>
        sizeBytes <= MAX_BACKGROUND_FILE_BYTES && !history.isGestureActive;
      // Only a closed channel fails, and the page that replaces it gets a new synchronizer.
      this.synchronize({ shouldSendFile }).catch(() => undefined);
    }, IDLE_DELAY_MILLISECONDS);
  }

  private async sendRecords(): Promise<void> {
    const { store, history } = this.session;
    while (this.changedIds.size > 0) {
      // A game must not start with a part of an edit.
      if (history.hasPendingEdit) await history.waitForPendingEdit();
      const ids = [...this.changedIds].slice(0, RECORDS_PER_MESSAGE);
      for (const id of ids) this.changedIds.delete(id);
      const records = ids.flatMap((id) => store.findAnyRecord(id) ?? []);
      const removedIds = ids.filter((id) => !store.findAnyRecord(id));
      const missingHashes = await this.channel.sendRequest('updateRecords', {
        records,
        removedIds,
      });
      for (const contentHash of missingHashes) this.missingHashes.add(contentHash);
    }
  }

  private async sendFiles({ shouldSendFile, onProgress }: SynchronizationOptions): Promise<void> {
    if (this.missingHashes.size === 0) return;
    const assets = listGameFiles(this.session.store).filter(({ contentHash }) =>
      this.missingHashes.has(contentHash),
    );
    const totalByteCount = assets.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
    let sentByteCount = 0;
    for (const asset of assets) {
      onProgress?.(sentByteCount / totalByteCount);
      sentByteCount += asset.sizeBytes;
      const bytes =
        shouldSendFile(asset) && (await this.session.readAssetContent(asset).catch(() => null));
      if (!bytes) continue;
      await this.channel.sendRequest('storeAsset', { contentHash: asset.contentHash, bytes });
      this.missingHashes.delete(asset.contentHash);
    }
  }
}
