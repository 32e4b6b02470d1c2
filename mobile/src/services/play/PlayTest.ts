import type { EndpointHandlers } from '@glowsmith/engine/channel/protocol';
import { AppError } from '@glowsmith/engine/errors/AppError';
import { usesTilt } from '@glowsmith/engine/player/gameRecords';
import type {
  DebugOptions,
  PlayerLogEntry,
  PlayerProtocol,
  PlayerStatus,
  VariableSnapshot,
} from '@glowsmith/engine/player/playerProtocol';
import type { ProjectSession } from '@glowsmith/engine/project/storage/ProjectSession';
import { createStore } from 'zustand';

import type { DeviceServices } from '~/services/DeviceServices';

import type { PlayerChannel } from './PlayerSynchronizer';
import { PlayerSynchronizer } from './PlayerSynchronizer';
import type { LogRow } from './playLog';
import { appendLogEntries } from './playLog';
import type { ProjectCompiler } from './ProjectCompiler';
import { SavedGameFile } from './SavedGameFile';

export const RESPONSE_TIMEOUT_SECONDS = 10;
/** A game also decodes its files before its first report. */
export const START_TIMEOUT_SECONDS = 60;
/** A page that has been silent this long when its game is stopped is replaced. */
const STALL_SECONDS = 2;

export interface PlayTestState {
  phase: 'stopped' | 'starting' | 'running' | 'failed';
  /** Whether Play waits for the compiler. The phase changes only if there are no errors. */
  isCompiling: boolean;
  /** While starting: the share of the files that have been sent, or null if there are none to send. */
  progress: number | null;
  error: unknown;
  logRows: readonly LogRow[];
  /** The latest entry of level `error`. */
  lastError: PlayerLogEntry | null;
  framesPerSecond: number | null;
  /** Null unless they are being reported. */
  variables: readonly VariableSnapshot[] | null;
  widgetFrames: PlayerStatus['widgetFrames'];
  debugOptions: DebugOptions;
}

/** What `usePage` reports about the player page. */
export interface PlayerPage {
  channel: PlayerChannel | null;
  error: AppError | null;
  reloadPage(): void;
}

const INITIAL_STATE: PlayTestState = {
  phase: 'stopped',
  isCompiling: false,
  progress: null,
  error: null,
  logRows: [],
  lastError: null,
  framesPerSecond: null,
  variables: null,
  widgetFrames: [],
  debugOptions: { isPaused: false, showsColliders: false, reportsVariables: false },
};

/** Runs an open project in the player page. It never edits the project. */
export class PlayTest {
  readonly store = createStore<PlayTestState>(() => INITIAL_STATE);
  private readonly savedGame: SavedGameFile;
  private page: PlayerPage | null = null;
  private synchronizer: PlayerSynchronizer | null = null;
  private sceneId = '';
  /** Aborted when the run stops or fails, which ends its timers and subscriptions. */
  private run = new AbortController();
  /** The code of a run that waits for the page to load. */
  private pendingCode: string | null = null;
  private silentSeconds = 0;

  constructor(
    private readonly session: ProjectSession,
    private readonly services: Pick<
      DeviceServices,
      'fileSystem' | 'haptics' | 'lifecycle' | 'tiltSensor'
    >,
    private readonly compiler: Pick<ProjectCompiler, 'compileProject'>,
  ) {
    this.savedGame = new SavedGameFile(services.fileSystem, session.localDirectory);
  }

  readonly handlers: EndpointHandlers<PlayerProtocol['app']> = {
    reportStatus: (status) => this.applyStatus(status),
    reportFailure: ({ code, detail }) => {
      this.appendLog([{ level: 'warning', message: detail }]);
      this.failRun(new AppError(code));
      if (code === 'player.contextLost') this.page?.reloadPage();
    },
    storeSavedData: (data) => {
      this.savedGame
        .writeData(data)
        .catch(() => this.appendLog([{ level: 'error', message: '', code: 'player.saveFailed' }]));
    },
    vibrate: ({ durationMilliseconds }) => this.services.haptics.vibrate(durationMilliseconds),
  };

  /** Call it whenever the page's channel or error changes. */
  setPage(page: PlayerPage): void {
    this.page = page;
    if (page.channel !== (this.synchronizer?.channel ?? null)) {
      if (this.store.getState().phase === 'running') this.failRun(new AppError('page.crashed'));
      this.synchronizer?.dispose();
      this.synchronizer = page.channel && new PlayerSynchronizer(this.session, page.channel);
    }
    if (page.error) this.failRun(page.error);
    else void this.launchGame();
  }

  /** Resolves with false, and plays nothing, if the project has compile errors. */
  async startGame(sceneId: string): Promise<boolean> {
    this.store.setState({ isCompiling: true });
    await this.session.history.waitForPendingEdit();
    const { code } = await this.compiler
      .compileProject()
      .finally(() => this.store.setState({ isCompiling: false }));
    if (code === null) return false;
    this.endRun();
    this.run = new AbortController();
    this.sceneId = sceneId;
    this.pendingCode = code;
    this.store.setState(({ debugOptions }) => ({
      ...INITIAL_STATE,
      phase: 'starting',
      debugOptions: { ...debugOptions, isPaused: false },
    }));
    if (this.page?.error) this.page.reloadPage();
    await this.launchGame();
    return true;
  }

  restartGame(): Promise<boolean> {
    return this.startGame(this.sceneId);
  }

  stopGame(): void {
    this.endRun();
    this.store.setState(INITIAL_STATE);
  }

  stepGame(): void {
    this.setDebugOptions({ isPaused: true });
    this.synchronizer?.channel.sendEvent('stepGame', undefined);
  }

  setDebugOptions(changes: Partial<DebugOptions>): void {
    const debugOptions = { ...this.store.getState().debugOptions, ...changes };
    this.store.setState({ debugOptions });
    this.synchronizer?.channel.sendEvent('setDebugOptions', debugOptions);
  }

  clearLog(): void {
    this.store.setState({ logRows: [], lastError: null });
  }

  /** A running game starts again, because it holds the data in memory. */
  async clearSavedData(): Promise<void> {
    const isPlaying = this.store.getState().phase !== 'stopped';
    this.endRun();
    await this.savedGame.writeData({});
    if (isPlaying) await this.restartGame();
  }

  dispose(): void {
    this.stopGame();
    this.synchronizer?.dispose();
    this.synchronizer = null;
  }

  private async launchGame(): Promise<void> {
    const { synchronizer, pendingCode: code, sceneId } = this;
    const { signal } = this.run;
    if (!synchronizer || code === null) return;
    this.pendingCode = null;
    try {
      await synchronizer.synchronize({
        shouldSendFile: () => !signal.aborted,
        onProgress: (progress) => signal.aborted || this.store.setState({ progress }),
      });
      const savedData = await this.savedGame.readData();
      if (signal.aborted) return;
      this.watchRun(synchronizer.channel, code);
      this.setDebugOptions({});
      await synchronizer.channel.sendRequest('startGame', { sceneId, code, savedData });
      if (signal.aborted) return;
      this.silentSeconds = 0;
      this.store.setState({ phase: 'running' });
    } catch (error) {
      if (!signal.aborted) this.failRun(error);
    }
  }

  /** Forwards the device's state to the game, and fails the run if the page falls silent. */
  private watchRun(channel: PlayerChannel, code: string): void {
    const { lifecycle, tiltSensor } = this.services;
    let isAppActive = true;
    // Counting ticks ignores the time for which the system suspends the whole app.
    const timer = setInterval(() => {
      const timeoutSeconds =
        this.store.getState().phase === 'running'
          ? RESPONSE_TIMEOUT_SECONDS
          : START_TIMEOUT_SECONDS;
      if (isAppActive && ++this.silentSeconds >= timeoutSeconds)
        this.failRun(new AppError('player.unresponsive'));
    }, 1000);
    const unsubscribeFromLifecycle = lifecycle.subscribe((isActive) => {
      isAppActive = isActive;
      channel.sendEvent('setAppActive', isActive);
    });
    const unsubscribeFromTilt = usesTilt(this.session.store, code)
      ? tiltSensor.subscribe(({ x, y }) => channel.sendEvent('setGravity', { x, y }))
      : null;
    this.run.signal.addEventListener('abort', () => {
      clearInterval(timer);
      unsubscribeFromLifecycle();
      unsubscribeFromTilt?.();
      channel.sendEvent('stopGame', undefined);
    });
  }

  private endRun(): void {
    this.run.abort();
    this.pendingCode = null;
    if (this.silentSeconds >= STALL_SECONDS) {
      this.synchronizer?.dispose();
      this.synchronizer = null;
      this.page?.reloadPage();
    }
    this.silentSeconds = 0;
  }

  private failRun(error: unknown): void {
    const { phase } = this.store.getState();
    if (phase !== 'starting' && phase !== 'running') return;
    this.endRun();
    this.store.setState({ phase: 'failed', error });
  }

  private applyStatus({ logEntries, ...status }: PlayerStatus): void {
    if (this.run.signal.aborted) return;
    this.silentSeconds = 0;
    this.store.setState(status);
    this.appendLog(logEntries);
  }

  private appendLog(entries: readonly PlayerLogEntry[]): void {
    this.store.setState(({ logRows, lastError }) => ({
      logRows: appendLogEntries(logRows, entries),
      lastError: entries.filter(({ level }) => level === 'error').at(-1) ?? lastError,
    }));
  }
}
