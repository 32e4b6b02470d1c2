import { instantiateProgram } from '@glowsmith/engine/compiler/instantiateProgram';
import { AppError } from '@glowsmith/engine/errors/AppError';
import { listGameFiles } from '@glowsmith/engine/player/gameRecords';
import { listElementsWithDeletedAssets } from '@glowsmith/engine/player/listElementsWithDeletedAssets';
import type { DebugOptions, PlayerFailureCode } from '@glowsmith/engine/player/playerProtocol';
import type { JsonObject } from '@glowsmith/engine/project/primitives';
import type { ProjectReader } from '@glowsmith/engine/project/ProjectReader';
import { findAsset } from '@glowsmith/engine/render/findAsset';
import { Game } from '@glowsmith/engine/runtime/Game';
import type { GameHost } from '@glowsmith/engine/runtime/GameHost';
import type { PhysicsBackend } from '@glowsmith/engine/runtime/physics/physicsBackend';

import { AudioOutput } from './audio/AudioOutput';
import type { DimensionSupport } from './DimensionSupport';
import { FileCache } from './FileCache';
import { GameDisplay } from './GameDisplay';
import { BrowserInput } from './input/BrowserInput';
import { loadFonts } from './text/fonts';

/** What differs between a play test and an exported game. */
export interface PlayerPlatform extends Pick<GameHost, 'log' | 'vibrate' | 'storeSavedData'> {
  /** The game has stopped by then. */
  reportFailure(code: PlayerFailureCode, detail: string): void;
}

export interface GameStart {
  /** Must not change while the game runs. */
  project: ProjectReader;
  sceneId: string;
  code: string;
  savedData: JsonObject;
}

interface Devices {
  display: GameDisplay;
  physics: PhysicsBackend;
}

/** Runs one game at a time in the page. It keeps decoded assets between games. */
export class Player {
  game: Game | null = null;
  /** Frames drawn since the page loaded. */
  frameCount = 0;
  readonly files = new FileCache(({ path }) =>
    this.game?.log.warn('player.assetUnavailable', { path }),
  );
  readonly input = new BrowserInput(() => this.game);
  private readonly audio = new AudioOutput(this.files);
  private readonly devices: Promise<Devices>;
  private display: GameDisplay | null = null;
  private debugOptions: Pick<DebugOptions, 'isPaused' | 'showsColliders'> = {
    isPaused: false,
    showsColliders: false,
  };
  private isAppActive = true;
  private hasWarmedUpPhysics = false;
  private frameRequest = 0;
  private previousFrameTime: number | null = null;
  /** Increases with each stop, which cancels a start that is still loading. */
  private stopCount = 0;

  constructor(
    support: DimensionSupport,
    private readonly platform: PlayerPlatform,
  ) {
    this.devices = this.openDevices(support);
    // `startGame` reports the failure.
    this.devices.catch(() => undefined);
    window.addEventListener('resize', () => this.game && this.display?.fitToWindow(this.game));
  }

  /** Resolves once the first frame is drawn. Rejects with `player.webGlUnavailable` or `player.webAssemblyUnavailable`. */
  async startGame({ project, sceneId, code, savedData }: GameStart): Promise<void> {
    this.stopGame();
    const { stopCount } = this;
    const { display, physics } = await this.devices;
    const files = listGameFiles(project);
    await Promise.all([
      display.loadAssets(project),
      ...files.map((asset) => asset.type === 'sound' && this.audio.preloadSound(asset)),
    ]);
    if (stopCount !== this.stopCount) return;

    this.runGuarded(() => {
      const host = this.createHost(project, display, savedData);
      const game = new Game({
        project,
        host,
        physics,
        sceneId,
        program: (programHost) => instantiateProgram(code, programHost),
      });
      this.game = game;
      for (const asset of files)
        if (!this.files.isUsable(asset))
          game.log.warn('player.assetUnavailable', { path: asset.path });
      for (const name of listElementsWithDeletedAssets(project))
        game.log.warn('player.assetDeleted', { name });
      display.fitToWindow(game);
      game.start();
      this.updateSuspension();
      this.drawFrame(null);
    });
  }

  /** Makes the first game with bodies start sooner and at full speed. Later calls do nothing. */
  warmUpPhysics(): void {
    if (this.hasWarmedUpPhysics) return;
    this.hasWarmedUpPhysics = true;
    // `startGame` reports a library that does not work.
    this.devices.then(({ physics }) => physics.warmUp?.()).catch(() => undefined);
  }

  stopGame(): void {
    const { game } = this;
    this.stopCount += 1;
    this.game = null;
    cancelAnimationFrame(this.frameRequest);
    this.audio.reset();
    this.audio.setRunning(false);
    this.display?.releaseGame();
    game?.dispose();
  }

  stepGame(): void {
    this.runGuarded(() => this.game?.stepOnce());
  }

  setDebugOptions(debugOptions: DebugOptions): void {
    this.debugOptions = debugOptions;
    this.updateSuspension();
  }

  /** The game and its sound stand still while the app is in the background. */
  setAppActive(isAppActive: boolean): void {
    if (isAppActive === this.isAppActive) return;
    this.isAppActive = isAppActive;
    this.game?.notifyAppEvent(isAppActive ? 'appResume' : 'appPause');
    this.updateSuspension();
  }

  private async openDevices(support: DimensionSupport): Promise<Devices> {
    if (!('WebAssembly' in window)) throw new AppError('player.webAssemblyUnavailable');
    const display = (this.display = new GameDisplay(support, this.files));
    display.canvas.addEventListener('webglcontextlost', () =>
      this.fail('player.contextLost', 'The WebGL context was lost'),
    );
    const physicsLoad = support.loadPhysics().catch((cause) => {
      throw new AppError('player.webAssemblyUnavailable', {}, { cause });
    });
    const [physics] = await Promise.all([physicsLoad, loadFonts()]);
    return { display, physics };
  }

  private createHost(
    project: ProjectReader,
    { renderer }: GameDisplay,
    savedData: JsonObject,
  ): GameHost {
    const { audio, platform } = this;
    return {
      log: platform.log,
      vibrate: platform.vibrate,
      storeSavedData: platform.storeSavedData,
      loadSavedData: () => savedData,
      playSound: (assetId, volume, pitch) =>
        audio.playEffect(findAsset(project, 'sound', assetId)!, volume, pitch),
      playMusic: (assetId, volume) =>
        audio.playMusic(findAsset(project, 'sound', assetId)!, volume),
      stopSounds: () => audio.stopEffects(),
      stopMusic: () => audio.stopMusic(),
      setVolume: (channel, volume) => audio.setVolume(channel, volume),
      getModelTriangles: (assetId) => renderer.getModelTriangles?.(project, assetId) ?? null,
      getModelNodeMatrix: renderer.getModelNodeMatrix?.bind(renderer),
    };
  }

  private updateSuspension(): void {
    if (!this.game) return;
    this.game.isSuspended = this.debugOptions.isPaused || !this.isAppActive;
    this.audio.setRunning(!this.game.isSuspended);
    if (this.game.isSuspended) this.previousFrameTime = null;
  }

  private readonly handleAnimationFrame = (time: number): void => {
    try {
      this.drawFrame(time);
    } catch (error) {
      this.fail('player.gameFailed', String(error));
    }
  };

  /** `time` is null for the first frame, which is drawn without waiting for the display. */
  private drawFrame(time: number | null): void {
    const { game, previousFrameTime } = this;
    if (!game) return;
    this.frameRequest = requestAnimationFrame(this.handleAnimationFrame);
    this.previousFrameTime = time;
    this.input.pollGamepad();
    if (time !== null && previousFrameTime !== null)
      game.advance((time - previousFrameTime) / 1000);
    this.display?.drawFrame(game, this.debugOptions.showsColliders);
    this.frameCount += 1;
  }

  /** The runtime contains the failures of scripts. What reaches here is the engine's own, such as running out of memory. */
  private runGuarded(action: () => void): void {
    try {
      action();
    } catch (error) {
      this.fail('player.gameFailed', String(error));
    }
  }

  private fail(code: PlayerFailureCode, detail: string): void {
    try {
      this.stopGame();
    } finally {
      this.platform.reportFailure(code, detail);
    }
  }
}
