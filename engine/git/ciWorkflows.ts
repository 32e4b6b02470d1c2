import { createWorkflowRecord, type WorkflowRecord } from '../project/records/textFiles';
import { normalizeRemoteUrl } from './remote/remoteAddress';

export const CI_PROVIDERS = ['github', 'gitlab'] as const;
export type CiProvider = (typeof CI_PROVIDERS)[number];

export const WORKFLOW_PATHS: Record<CiProvider, string> = {
  github: '.github/workflows/glowsmith.yml',
  gitlab: '.gitlab-ci.yml',
};

const NODE_VERSION = 22;
const OUTPUT_FILE_NAME = 'game-web.zip';

export interface WorkflowOptions {
  provider: CiProvider;
  /** The repository of Glowsmith itself, whose command line the workflow runs. */
  glowsmithUrl: string;
}

/** The steps, as shell commands that run in the game's checkout. */
function listSteps(toolDirectory: string): { name: string; command: string }[] {
  const runCommandLine = `npm --prefix "${toolDirectory}" run -s cli --`;
  return [
    {
      name: 'Download Glowsmith',
      command: `git clone --depth 1 "$GLOWSMITH_URL" "${toolDirectory}"`,
    },
    { name: 'Install Glowsmith', command: `npm --prefix "${toolDirectory}" ci` },
    { name: 'Check the game', command: `${runCommandLine} check-project "$PWD"` },
    {
      name: 'Export the game',
      command: `${runCommandLine} export-project "$PWD" --format web-zip --output "$PWD/${OUTPUT_FILE_NAME}"`,
    },
  ];
}

function formatGitHubWorkflow(glowsmithUrl: string): string {
  const steps = listSteps('$RUNNER_TEMP/glowsmith').map(
    ({ name, command }) => `      - name: ${name}\n        run: ${command}\n`,
  );
  return `name: Check and export the game
on: [push, pull_request, workflow_dispatch]
permissions:
  contents: read
env:
  GLOWSMITH_URL: '${glowsmithUrl}'
jobs:
  export:
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: ${NODE_VERSION}
${steps.join('')}      - uses: actions/upload-artifact@v4
        with:
          name: game-web
          path: ${OUTPUT_FILE_NAME}
`;
}

function formatGitLabWorkflow(glowsmithUrl: string): string {
  const commands = listSteps('/tmp/glowsmith').map(({ command }) => `    - ${command}\n`);
  return `export:
  image: node:${NODE_VERSION}
  variables:
    GLOWSMITH_URL: '${glowsmithUrl}'
  script:
${commands.join('')}  artifacts:
    paths:
      - ${OUTPUT_FILE_NAME}
`;
}

/** Returns a workflow that checks the game and exports it for the web. Throws as `normalizeRemoteUrl` does. */
export function createCiWorkflow({ provider, glowsmithUrl }: WorkflowOptions): WorkflowRecord {
  // A normalized address holds no quote, space or `$`, so it is safe in YAML and in a shell.
  const url = normalizeRemoteUrl(glowsmithUrl);
  return createWorkflowRecord(
    WORKFLOW_PATHS[provider],
    provider === 'github' ? formatGitHubWorkflow(url) : formatGitLabWorkflow(url),
  );
}
