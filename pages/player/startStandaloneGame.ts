import { AppError } from '@glowsmith/engine/errors/AppError';
import { LANGUAGES } from '@glowsmith/engine/i18n/messages';
import { RADIANS_PER_DEGREE } from '@glowsmith/engine/math/angles';
import { usesTilt } from '@glowsmith/engine/player/gameRecords';
import type { PlayerFailureCode } from '@glowsmith/engine/player/playerProtocol';
import { savedDataSchema } from '@glowsmith/engine/player/playerProtocol';
import type { StandaloneGame } from '@glowsmith/engine/player/standaloneGame';
import type { JsonObject } from '@glowsmith/engine/project/primitives';
import { RecordTable } from '@glowsmith/engine/project/RecordTable';
import { toByteArray } from 'base64-js';

import type { DimensionSupport } from './DimensionSupport';
import { Player } from './Player';

declare global {
  interface Window {
    glowsmithGame?: StandaloneGame;
    /** An exported Android app calls it for the Back button. Returns whether the game handled it. */
    glowsmithHandleBack?(): boolean;
  }
}

const CONSOLE_METHODS = { info: 'log', warning: 'warn', error: 'error' } as const;
const FAILURE_STYLE =
  'position: fixed; inset: 0; display: grid; place-content: center; gap: 16px; padding: 32px; border: 0; width: 100%; background: #0b1218; color: #e9f3f7; font: 16px/1.5 system-ui';

/** A browser may deny storage, and then the game runs without saved data. */
function readSavedData(storageKey: string): JsonObject {
  try {
    return savedDataSchema.parse(JSON.parse(localStorage.getItem(storageKey) ?? '{}'));
  } catch {
    return {};
  }
}

function writeSavedData(storageKey: string, data: JsonObject): void {
  try {
    localStorage.setItem(storageKey, JSON.stringify(data));
  } catch (error) {
    console.warn('The saved data could not be stored', error);
  }
}

/** Covers the page with the message. A tap on it loads the game again. */
function showFailure(
  { failureMessages }: StandaloneGame,
  code: PlayerFailureCode,
  detail: unknown,
): void {
  console.error(detail);
  const language = LANGUAGES.find((candidate) => navigator.language.startsWith(candidate)) ?? 'en';
  const button = Object.assign(document.createElement('button'), {
    textContent: `${failureMessages[code][language]} ↻`,
    dir: 'auto',
  });
  button.style.cssText = FAILURE_STYLE;
  window.addEventListener('pointerup', () => location.reload());
  document.body.append(button);
}

function listenToTilt(player: Player): void {
  // Safari sends no events until a gesture has asked for them.
  const { requestPermission } = window.DeviceOrientationEvent as {
    requestPermission?(): Promise<string>;
  };
  window.addEventListener('pointerup', () => requestPermission?.call(DeviceOrientationEvent), {
    once: true,
  });
  window.addEventListener('deviceorientation', ({ beta, gamma }) => {
    const pitch = (beta ?? 0) * RADIANS_PER_DEGREE;
    player.input.setGravity(
      Math.cos(pitch) * Math.sin((gamma ?? 0) * RADIANS_PER_DEGREE),
      -Math.sin(pitch),
    );
  });
}

/** Plays an exported game from its main scene. */
export async function startStandaloneGame(
  support: DimensionSupport,
  game: StandaloneGame,
): Promise<void> {
  const project = new RecordTable(game.records);
  const { id, mainSceneId } = project.getProject();
  // All pages that are opened from `file://` share one storage.
  const storageKey = `glowsmith:${id}`;
  const player = new Player(support, {
    log: ({ level, message }) => console[CONSOLE_METHODS[level]](message),
    vibrate: (seconds) => void navigator.vibrate?.(seconds * 1000),
    storeSavedData: (data) => writeSavedData(storageKey, data),
    reportFailure: (code, detail) => showFailure(game, code, detail),
  });
  for (const [contentHash, base64] of Object.entries(game.files))
    player.files.storeFile(contentHash, toByteArray(base64));
  game.files = {};
  window.glowsmithHandleBack = () => player.game?.notifyAppEvent('back') ?? false;
  document.addEventListener('visibilitychange', () => player.setAppActive(!document.hidden));
  // Browsers have the sensor only on secure origins.
  if ('DeviceOrientationEvent' in window && usesTilt(project, game.code)) listenToTilt(player);

  try {
    await player.startGame({
      project,
      sceneId: mainSceneId,
      code: game.code,
      savedData: readSavedData(storageKey),
    });
  } catch (error) {
    const isKnown = error instanceof AppError && error.code in game.failureMessages;
    showFailure(game, isKnown ? (error.code as PlayerFailureCode) : 'player.gameFailed', error);
  }
  document.body.classList.add('loaded');
}
