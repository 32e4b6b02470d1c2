import type { Connector } from '@glowsmith/engine/connector/Connector';
import { compileInWorker } from '@glowsmith/engine/worker/compileInWorker';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useContext, useEffect, useRef, useState } from 'react';

import { useTranslator } from '~/hooks/useTranslator';
import { connectorMessages } from '~/locales/connector';
import { openConversation } from '~/services/assistant/openConversation';
import type { ConnectorCallbacks, ConnectorStatus } from '~/services/assistant/startConnector';
import { useWorkerTasks } from '~/services/worker/workerTasks';
import { ConnectorIndicator } from '~/views/connector/ConnectorIndicator';

import { createRequiredContext } from './createRequiredContext';
import { ProjectContext } from './ProjectContext';
import { useServices } from './ServicesContext';
import { useLanguage } from './SettingsContext';
import { useToast } from './ToastContext';

export type { ConnectorStatus };

interface ConnectorControl {
  /** Null while the connector is off, as it is at every start of the app. */
  status: ConnectorStatus | null;
  setEnabled(isEnabled: boolean): void;
}

export const [ConnectorContext, useConnector] =
  createRequiredContext<ConnectorControl>('ConnectorContext');

export function ConnectorProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const language = useLanguage();
  const translate = useTranslator(connectorMessages);
  const navigation = useNavigation();
  const project = useContext(ProjectContext);
  const { showToast, showError } = useToast();
  const runWorkerTask = useWorkerTasks();
  const [status, setStatus] = useState<ConnectorStatus | null>(null);
  const connectorRef = useRef<Promise<Connector | null> | null>(null);

  // The connector outlives changes of the project and the language, so it reads them through a ref.
  const latestRef = useRef({ project, language, translate });
  useEffect(() => {
    latestRef.current = { project, language, translate };
  });
  useEffect(() => () => void connectorRef.current?.then((connector) => connector?.stop()), []);

  function announceProposal(): void {
    const { translate } = latestRef.current;
    showToast({
      message: translate('newProposal'),
      action: {
        label: translate('review'),
        onPress: () => latestRef.current.project && navigation.navigate('Assistant'),
      },
    });
  }

  async function enableConnector(): Promise<Connector> {
    const callbacks: ConnectorCallbacks = {
      async findOpenProject() {
        const { project, language } = latestRef.current;
        if (!project) return null;
        const conversation = await openConversation(services.fileSystem, project.session);
        return {
          store: project.session.store,
          containerId: project.editorStore.getState().containerId,
          language,
          compileProject: (reader) => compileInWorker(runWorkerTask, reader),
          loadCodeReference: (scriptLanguage) => runWorkerTask('loadCodeReference', scriptLanguage),
          conversation,
          onProposal: announceProposal,
        };
      },
      onStatusChange: setStatus,
      onStop(reason) {
        connectorRef.current = null;
        setStatus(null);
        if (reason !== 'requested')
          showToast({ message: latestRef.current.translate(reason), tone: 'warning' });
      },
    };
    const { startConnector } = await import('~/services/assistant/startConnector');
    return startConnector(services, callbacks);
  }

  function setEnabled(isEnabled: boolean): void {
    if (!isEnabled) return void connectorRef.current?.then((connector) => connector?.stop());
    connectorRef.current ??= enableConnector().catch((error) => {
      connectorRef.current = null;
      showError(error);
      return null;
    });
  }

  return (
    <ConnectorContext value={{ status, setEnabled }}>
      {children}
      {status && <ConnectorIndicator />}
    </ConnectorContext>
  );
}
