import type { PageChannel } from '@glowsmith/engine/channel/Channel';
import { listGameFiles } from '@glowsmith/engine/player/gameRecords';
import type {
  PlayerLogEntry,
  PlayerProtocol,
  VariableSnapshot,
} from '@glowsmith/engine/player/playerProtocol';
import {
  playerProtocol,
  STATUS_INTERVAL_MILLISECONDS,
} from '@glowsmith/engine/player/playerProtocol';
import { listWidgetFrames } from '@glowsmith/engine/player/listWidgetFrames';
import { RecordTable } from '@glowsmith/engine/project/RecordTable';
import type { AnyRecord } from '@glowsmith/engine/project/records/recordTypes';
import type { Game } from '@glowsmith/engine/runtime/Game';

import { connectToApp } from '../channel/connectToApp';
import type { DimensionSupport } from './DimensionSupport';
import { Player } from './Player';

const MAX_VALUE_LENGTH = 200;

function formatValue(value: unknown): string {
  if (Array.isArray(value))
    return `[${value.slice(0, MAX_VALUE_LENGTH).map(formatValue).join(', ')}]`;
  return typeof value === 'number' ? String(Number(value.toFixed(3))) : JSON.stringify(value);
}

function listVariables(game: Game): VariableSnapshot[] {
  return game.listVariables().map(({ value, ...variable }) => ({
    ...variable,
    valueText: formatValue(value).slice(0, MAX_VALUE_LENGTH),
  }));
}

/** Serves the app's play tests for as long as the page is loaded. */
export function startPlayTest(support: DimensionSupport): void {
  const recordsById = new Map<string, AnyRecord>();
  // A running game keeps the table that it started with.
  let project = new RecordTable([]);
  let isProjectCurrent = true;
  let logEntries: PlayerLogEntry[] = [];
  let reportsVariables = false;
  let statusTimer: number | undefined;
  let lastReport = { time: 0, frameCount: 0 };

  function getProject(): RecordTable {
    if (!isProjectCurrent) project = new RecordTable(recordsById.values());
    isProjectCurrent = true;
    return project;
  }

  function reportStatus(): void {
    const report = { time: performance.now(), frameCount: player.frameCount };
    const framesPerSecond = Math.round(
      (1000 * (report.frameCount - lastReport.frameCount)) /
        Math.max(1, report.time - lastReport.time),
    );
    const variables = reportsVariables && player.game ? listVariables(player.game) : null;
    const widgetFrames = player.game ? listWidgetFrames(player.game) : [];
    channel.sendEvent('reportStatus', { framesPerSecond, logEntries, variables, widgetFrames });
    lastReport = report;
    logEntries = [];
  }

  const player = new Player(support, {
    log: (entry) => void logEntries.push(entry),
    vibrate: (seconds) => channel.sendEvent('vibrate', { durationMilliseconds: seconds * 1000 }),
    storeSavedData: (data) => channel.sendEvent('storeSavedData', data),
    reportFailure(code, detail) {
      reportStatus();
      channel.sendEvent('reportFailure', { code, detail });
    },
  });

  const channel: PageChannel<PlayerProtocol> = connectToApp<PlayerProtocol>(playerProtocol, {
    updateRecords({ records, removedIds }) {
      for (const record of records) recordsById.set(record.id, record);
      for (const id of removedIds) recordsById.delete(id);
      isProjectCurrent = false;
      if (records.some((record) => 'body' in record && record.body)) player.warmUpPhysics();
      return records.flatMap((record) =>
        'contentHash' in record && !player.files.hasFile(record.contentHash)
          ? record.contentHash
          : [],
      );
    },
    storeAsset: ({ contentHash, bytes }) => player.files.storeFile(contentHash, bytes),
    async startGame(start) {
      clearInterval(statusTimer);
      logEntries = [];
      player.files.retainFiles(listGameFiles(getProject()));
      await player.startGame({ ...start, project: getProject() });
      if (!player.game) return;
      window.focus();
      lastReport = { time: performance.now(), frameCount: player.frameCount };
      statusTimer = window.setInterval(reportStatus, STATUS_INTERVAL_MILLISECONDS);
    },
    stopGame() {
      clearInterval(statusTimer);
      player.stopGame();
      player.setAppActive(true);
    },
    stepGame: () => player.stepGame(),
    setDebugOptions(options) {
      reportsVariables = options.reportsVariables;
      player.setDebugOptions(options);
    },
    setAppActive: (isActive) => player.setAppActive(isActive),
    setGravity: ({ x, y }) => player.input.setGravity(x, y),
  });
}
