import type { gameFunctions } from '../../catalog/gameplay/gameFunctions';
import type { soundFunctions } from '../../catalog/gameplay/soundFunctions';
import type { Game } from '../Game';
import { MAX_TIME_SCALE, STEP_SECONDS } from '../limits';
import { convertToText } from '../Variable';
import { clamp } from '../vectorMath';
import { checkNumber } from './argumentChecks';
import type { GroupImplementation } from './implementationTypes';

const MIN_PITCH = 0.1;
const MAX_PITCH = 8;

export function createGameApi(game: Game): GroupImplementation<typeof gameFunctions> {
  return {
    changeScene: (scene, transition) => game.requestScene(scene, transition === 'fade'),
    restartScene: () => game.requestScene(game.world.scene.id, false),
    getSceneName: () => game.world.scene.name,
    pauseGame() {
      game.isPaused = true;
    },
    resumeGame() {
      game.isPaused = false;
    },
    isGamePaused: () => game.isPaused,
    setTimeScale(scale) {
      game.timeScale = clamp(checkNumber(scale), 0, MAX_TIME_SCALE);
    },
    getTimeScale: () => game.timeScale,
    getElapsedTime: () => game.world.elapsedSeconds,
    getDeltaTime: () => STEP_SECONDS,
    startTimer: (name, seconds, repeats) =>
      game.world.timers.startTimer(game.world.scripts.currentEntity, name, seconds, repeats),
    stopTimer: (name) => game.world.timers.stopTimer(game.world.scripts.currentEntity, name),
    broadcastMessage: (message, value) => game.events.sendMessage(null, message, value),
    sendMessage: (entity, message, value) => game.events.sendMessage(entity, message, value),
    log: (value) => game.log.write({ level: 'info', message: convertToText(value) }),
  };
}

function limitVolume(volume: number): number {
  return clamp(checkNumber(volume), 0, 1);
}

export function createSoundApi(game: Game): GroupImplementation<typeof soundFunctions> {
  return {
    playSound: (sound, volume, pitch) =>
      game.playSound(sound, limitVolume(volume), clamp(checkNumber(pitch), MIN_PITCH, MAX_PITCH)),
    stopSounds: () => game.host.stopSounds(),
    playMusic(sound, volume) {
      const assetId = game.lookup.findId('sound', sound);
      if (assetId) game.host.playMusic(assetId, limitVolume(volume));
    },
    stopMusic: () => game.host.stopMusic(),
    setVolume: (channel, volume) => game.host.setVolume(channel, limitVolume(volume)),
  };
}
