import type { DimensionSupport } from './DimensionSupport';
import { startPlayTest } from './startPlayTest';
import { startStandaloneGame } from './startStandaloneGame';

const PAGE_STYLE = `
html, body { height: 100%; margin: 0; overflow: hidden; overscroll-behavior: none; background: black; touch-action: none; }
body { -webkit-user-select: none; user-select: none; -webkit-touch-callout: none; -webkit-tap-highlight-color: transparent; }
`;

/** Plays the game that an export put in the page, or else waits for the app. */
export function startPlayer(support: DimensionSupport): void {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_STYLE }));
  if (window.glowsmithGame) void startStandaloneGame(support, window.glowsmithGame);
  else startPlayTest(support);
}
