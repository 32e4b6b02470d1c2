import type { ProjectRecord } from '../project/records/project';
import { type ArchiveFile, createArchiveFile, moveIntoDirectory } from './ArchiveFile';

// Each launcher opens the game in a Chromium browser's app mode: a window with no tabs or address
// bar. No launcher holds the project's name or any other text of the creator's.

const WINDOW_SIZES = { landscape: '1280,760', portrait: '500,920' };

const SHELL_HEADER = `#!/bin/sh
page="$(cd "$(dirname "$0")" && pwd)/game/index.html"
url="file://$(printf '%s' "$page" | sed -e 's/%/%25/g' -e 's/ /%20/g' -e 's/#/%23/g' -e 's/?/%3F/g')"
`;

function formatLinuxLauncher(sizeOption: string): string {
  return `${SHELL_HEADER}for browser in chromium chromium-browser google-chrome microsoft-edge brave-browser; do
  if command -v "$browser" >/dev/null; then
    exec "$browser" "--app=$url" ${sizeOption}
  fi
done
exec xdg-open "$url"
`;
}

function formatMacLauncher(sizeOption: string): string {
  return `${SHELL_HEADER}for browser in 'Google Chrome' 'Microsoft Edge' 'Brave Browser' 'Chromium'; do
  if open -na "$browser" --args "--app=$url" ${sizeOption} 2>/dev/null; then
    exit 0
  fi
done
exec open "$page"
`;
}

function formatWindowsLauncher(sizeOption: string): string {
  return [
    '@echo off',
    'set "GAME_PAGE=%~dp0game\\index.html"',
    `powershell -NoProfile -Command "Start-Process msedge -ArgumentList ('--app=' + ([uri]$env:GAME_PAGE).AbsoluteUri), '${sizeOption}'"`,
    'if errorlevel 1 start "" "%GAME_PAGE%"',
    '',
  ].join('\r\n');
}

/** Returns the web game below `game/`, and a launcher for each desktop system. */
export function listDesktopFiles(project: ProjectRecord, gameFiles: ArchiveFile[]): ArchiveFile[] {
  const sizeOption = `--window-size=${WINDOW_SIZES[project.orientation]}`;
  return [
    createArchiveFile('play-windows.cmd', formatWindowsLauncher(sizeOption)),
    {
      ...createArchiveFile('play-macos.command', formatMacLauncher(sizeOption)),
      isExecutable: true,
    },
    { ...createArchiveFile('play-linux.sh', formatLinuxLauncher(sizeOption)), isExecutable: true },
    ...moveIntoDirectory('game', gameFiles),
  ];
}
