import type { GameplayFunction } from '../compiler/programInterface';
import { CameraView } from '../math/CameraView';
import type { ProjectReader } from '../project/ProjectReader';
import type { ProjectRecord } from '../project/records/project';
import type { VariableRecord, VariableValue } from '../project/records/variable';
import { createGameplayApi } from './api/createGameplayApi';
import type { GameHost } from './GameHost';
import { GameLog } from './GameLog';
import { GameInput } from './input/GameInput';
import { MAX_FRAME_SECONDS, STEP_SECONDS, TIME_TOLERANCE } from './limits';
import type { PhysicsBackend } from './physics/physicsBackend';
import { ProjectLookup } from './ProjectLookup';
import { RandomGenerator } from './RandomGenerator';
import { SavedData } from './SavedData';
import type { SceneRequest } from './SceneTransition';
import { SceneTransition } from './SceneTransition';
import type { EventDispatcher } from './scripts/EventDispatcher';
import type { ProgramFactory } from './scripts/GameProgram';
import { GameProgram } from './scripts/GameProgram';
import { GameInterface } from './ui/GameInterface';
import { Variable } from './Variable';
import { clamp } from './vectorMath';
import { World } from './world/World';

export interface GameOptions {
  /** Must not change while the game runs. */
  project: ProjectReader;
  host: GameHost;
  physics: PhysicsBackend;
  program?: ProgramFactory | null;
  /** The main scene by default. */
  sceneId?: string | null;
  /** With the same seed and input, every run is the same. By default each run has a new one. */
  randomSeed?: number;
}

export interface VariableSnapshot {
  scope: VariableRecord['scope'];
  /** The element's name, or '' in another scope. */
  ownerName: string;
  name: string;
  value: VariableValue;
}

const MAX_LISTED_VARIABLE_COUNT = 200;

/**
 * A running game. It ticks at 60 Hz of real time whatever the display's rate: each tick applies
 * input, and runs as many fixed steps of the world as the time scale calls for.
 */
export class Game {
  readonly project: ProjectReader;
  readonly settings: ProjectRecord;
  readonly host: GameHost;
  readonly physicsBackend: PhysicsBackend;
  readonly log: GameLog;
  readonly lookup: ProjectLookup;
  readonly savedData: SavedData;
  readonly input: GameInput;
  readonly cameraView: CameraView;
  /** The widgets. They keep working while the game is paused. */
  readonly interfaceLayer: GameInterface = new GameInterface(this);
  readonly transition = new SceneTransition();
  readonly random = new RandomGenerator(0);
  /** For particles, so that adding an effect does not change what happens in a seeded game. */
  readonly effectRandom = new RandomGenerator(0);
  /** The gameplay functions, by the key of their declaration. */
  readonly api: Readonly<Record<string, GameplayFunction>>;

  /** A new object after each scene change and restart. */
  world: World;
  program: GameProgram | null = null;
  globalVariables: readonly Variable[] = [];
  /** Stops everything, for debugging. `stepOnce` still works. */
  isSuspended = false;
  /** The game's own pause: the world stands still, and input, widgets and messages go on. */
  isPaused = false;
  timeScale = 1;
  /** Ticks since the start. */
  frameCount = 0;

  private pendingSeconds = 0;
  private pendingSteps = 0;

  constructor(private readonly options: GameOptions) {
    this.project = options.project;
    this.settings = options.project.getProject();
    this.host = options.host;
    this.physicsBackend = options.physics;
    this.log = new GameLog(this.host);
    this.lookup = new ProjectLookup(this.project, this.log);
    this.savedData = new SavedData(this.host, this.log);
    this.input = new GameInput(this);
    this.cameraView = new CameraView(this.settings);
    this.api = createGameplayApi(this);
    this.world = this.createWorld(this.getFirstSceneId());
  }

  get events(): EventDispatcher {
    return this.world.events;
  }

  /** How far the drawn frame is between the latest two steps, from 0 to 1. */
  get interpolationAlpha(): number {
    if (this.isSuspended || this.isPaused) return 1;
    return clamp(this.pendingSteps + (this.pendingSeconds / STEP_SECONDS) * this.timeScale, 0, 1);
  }

  /** Call once, after `setViewport`. */
  start(): void {
    const { randomSeed = Math.random() * 2 ** 32, program } = this.options;
    this.random.setSeed(randomSeed);
    this.effectRandom.setSeed(randomSeed);
    this.globalVariables = this.project
      .listOwnedBy('variable', null)
      .map((record) => new Variable(record));
    this.program = program ? new GameProgram(this, program) : null;
    this.world.start();
  }

  /** Starts again from the first scene. Only saved data is kept. */
  restart(): void {
    this.dispose();
    this.log.reset();
    this.transition.reset();
    this.frameCount = this.pendingSeconds = 0;
    this.replaceWorld(this.getFirstSceneId());
    this.start();
  }

  dispose(): void {
    this.savedData.flush();
    this.host.stopSounds();
    this.host.stopMusic();
    this.world.dispose();
  }

  /** Call once for each drawn frame, with the real time since the previous one. */
  advance(elapsedSeconds: number): void {
    if (this.isSuspended || !(elapsedSeconds > 0)) return;
    this.pendingSeconds += Math.min(elapsedSeconds, MAX_FRAME_SECONDS);
    while (this.pendingSeconds >= STEP_SECONDS - TIME_TOLERANCE) {
      this.pendingSeconds -= STEP_SECONDS;
      this.stepOnce();
    }
  }

  /** Runs one tick. */
  stepOnce(): void {
    const { world, input } = this;
    input.dispatchEvents(this.frameCount++);
    world.completeChanges();
    if (this.isPaused || this.timeScale === 0) input.finishStep();
    else this.pendingSteps += this.timeScale;
    while (this.pendingSteps >= 1 - TIME_TOLERANCE) {
      this.pendingSteps -= 1;
      if (this.isPaused) continue;
      world.step();
      input.finishStep();
    }
    const sceneRequest = this.transition.advance(STEP_SECONDS);
    if (sceneRequest) this.changeScene(sceneRequest);
    this.interfaceLayer.update();
    this.savedData.flush();
  }

  /** In pixels. */
  setViewport(width: number, height: number): void {
    this.cameraView.setScreenSize(width, height);
    this.world.camera.updateView();
  }

  /** Returns whether any script listens to the event. */
  notifyAppEvent(eventKey: 'appPause' | 'appResume' | 'back'): boolean {
    const hasListener = this.world.scripts
      .listSubscriptions(eventKey)
      .toArray()
      .some((subscription) => subscription.isListening);
    if (eventKey === 'appPause') this.input.releaseAll();
    this.events.broadcast(eventKey);
    this.savedData.flush();
    return hasListener;
  }

  /** Lists the global, then the scene's, then the elements' variables, up to a limit. */
  listVariables(): VariableSnapshot[] {
    const describe = (variables: readonly Variable[], ownerName = ''): VariableSnapshot[] =>
      variables.map(({ record, value }) => ({
        scope: record.scope,
        ownerName,
        name: record.name,
        value: Array.isArray(value) ? [...value] : value,
      }));
    const snapshots = [
      ...describe(this.globalVariables),
      ...describe(this.world.variables.sceneVariables),
    ];
    for (const { variables, name } of this.world.listInTreeOrder()) {
      if (snapshots.length >= MAX_LISTED_VARIABLE_COUNT) break;
      if (variables.length > 0) snapshots.push(...describe(variables, name));
    }
    return snapshots;
  }

  /** Plays a sound asset by id, name or path. An empty reference plays nothing. */
  playSound(reference: string | null, volume = 1, pitch = 1): void {
    const assetId = this.lookup.findId('sound', reference);
    if (assetId) this.host.playSound(assetId, volume, pitch);
  }

  /** Changes to a scene, by id or name, at the end of the tick or after a fade. */
  requestScene(
    reference: string | null,
    isFading: boolean,
    prepare?: SceneRequest['prepare'],
  ): void {
    const sceneId = this.lookup.findId('scene', reference);
    if (sceneId) this.transition.request({ sceneId, isFading, prepare });
  }

  private getFirstSceneId(): string {
    return this.options.sceneId ?? this.settings.mainSceneId;
  }

  private createWorld(sceneId: string): World {
    return new World(this, this.project.getRecord('scene', sceneId));
  }

  private changeScene({ sceneId, prepare }: SceneRequest): void {
    this.events.broadcast('sceneEnd');
    this.world.dispose();
    this.replaceWorld(sceneId);
    this.world.start(prepare);
  }

  private replaceWorld(sceneId: string): void {
    this.isPaused = false;
    this.timeScale = 1;
    this.pendingSteps = 0;
    this.input.resetSceneInput();
    this.world = this.createWorld(sceneId);
  }
}
