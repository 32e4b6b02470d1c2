import { getPlayerPageName } from '@glowsmith/engine/player/gameRecords';
import { playerProtocol } from '@glowsmith/engine/player/playerProtocol';
import type { ReactElement } from 'react';
import { useEffect } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { playMessages } from '~/locales/play';
import { usePage } from '~/services/pages/usePage';

import { usePlayTest } from './PlayTestContext';

export function PlayerPage(): ReactElement | null {
  const playTest = usePlayTest();
  const translate = useTranslator(playMessages);
  const { channel, error, reloadPage, pageView } = usePage({
    name: getPlayerPageName(useProjectSession().store.getProject().dimension),
    protocol: playerProtocol,
    handlers: playTest.handlers,
    accessibilityLabel: translate('game'),
  });
  useEffect(
    () => playTest.setPage({ channel, error, reloadPage }),
    [playTest, channel, error, reloadPage],
  );
  return pageView;
}
