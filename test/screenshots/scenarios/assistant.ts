import { createTestProject } from '@glowsmith/engine/project/testing/createTestProject';

import { assistantMessages } from '../../../mobile/src/locales/assistant';
import { commonMessages } from '../../../mobile/src/locales/common';
import { connectorMessages } from '../../../mobile/src/locales/connector';
import { editorShellMessages } from '../../../mobile/src/locales/editorShell';
import { getButton, goOffline, tapButton } from '../../support/app';
import { createAssistantStorage, startTestRelay } from '../../support/assistant';
import { startTestServer } from '../../support/server';
import type { Scenario } from '../Scenario';

export const captureAssistant: Scenario = async ({ page, openApp, capture, getTranslator }) => {
  const translate = getTranslator({
    ...commonMessages,
    ...editorShellMessages,
    ...connectorMessages,
    ...assistantMessages,
  });
  const server = await startTestServer();
  const { stopRelay, storage } = startTestRelay();
  try {
    await openApp({
      project: createTestProject(),
      tab: 'more',
      storage: { ...storage, ...(await createAssistantStorage(page, server)) },
    });
    await tapButton(page, translate('settings'));
    await page.getByRole('switch', { name: translate('enable') }).tap();
    await page.getByText(translate('idleHint')).scrollIntoViewIfNeeded();
    await capture('settings-connector');
    await page.getByRole('switch', { name: translate('enable') }).tap();
    await tapButton(page, translate('addProvider'));
    await capture('provider');
    await tapButton(page, translate('back'));
    await tapButton(page, translate('back'));
    await tapButton(page, translate('assistant'));
    await getButton(page, translate('suggestJump')).waitFor();
    await capture('assistant-empty');
    await tapButton(page, translate('suggestJump'));
    await getButton(page, translate('apply')).waitFor();
    await capture('assistant-proposal');
    await tapButton(page, translate('apply'));
    await goOffline(page);
    await page.getByRole('textbox').fill(translate('suggestCoins'));
    await tapButton(page, translate('send'));
    await page.getByText(translate('unavailable')).waitFor();
    await capture('assistant-unavailable');
  } finally {
    stopRelay();
    await server.stop();
  }
};
