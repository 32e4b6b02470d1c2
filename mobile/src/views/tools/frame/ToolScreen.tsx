import type { AssetTool } from '@glowsmith/engine/tools/assetTool';
import { ToolSession } from '@glowsmith/engine/tools/ToolSession';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';
import { useId } from 'react';

import { ErrorState } from '~/components/ErrorState';
import { LoadingState } from '~/components/LoadingState';
import { Screen } from '~/components/Screen';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useTranslator } from '~/hooks/useTranslator';
import { toolsMessages } from '~/locales/tools';
import type { ToolParams } from '~/navigation/routes/toolsRoutes';
import { createToolEncoder } from '~/services/worker/createToolEncoder';
import { useWorkerTasks } from '~/services/worker/workerTasks';

export interface ToolScreenProps {
  route: { params: ToolParams };
}

export interface WorkspaceProps<Document> {
  session: ToolSession<Document>;
  /** Where a new asset is saved. */
  directory?: string;
}

/** Opens the tool's draft or asset, and then shows `Workspace`. */
export function ToolScreen<Document>({
  tool,
  params,
  Workspace,
}: {
  tool: AssetTool<Document>;
  params: ToolParams;
  Workspace: ComponentType<WorkspaceProps<Document>>;
}): ReactElement {
  const translate = useTranslator(toolsMessages);
  const { fileSystem, cryptography } = useServices();
  const project = useProjectSession();
  const encoder = createToolEncoder(useWorkerTasks());
  const { data, error, refetch } = useQuery({
    queryKey: ['toolSession', useId()],
    queryFn: () =>
      ToolSession.open(
        { project, fileSystem, encoder, hashBytes: (bytes) => cryptography.computeSha256(bytes) },
        tool,
        params.assetId ?? null,
      ),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
  if (data) return <Workspace session={data} directory={params.directory} />;
  return (
    <Screen title={translate(tool.key)}>
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />}
    </Screen>
  );
}
