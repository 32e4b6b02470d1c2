import workerSource from './languageWorker?script';
import type { QueryContext, QueryName, QueryResults } from './serviceQueries';

// Checking a large project on the page's own thread would delay keystrokes.
const worker = new Worker(
  URL.createObjectURL(new Blob([workerSource], { type: 'text/javascript' })),
);

export function queryWorker<Name extends QueryName>(
  name: Name,
  context: QueryContext,
): Promise<QueryResults[Name]> {
  return new Promise((resolve, reject) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({
      data,
    }: MessageEvent<{ result: QueryResults[Name] } | { error: unknown }>) => {
      port1.close();
      if ('error' in data) reject(data.error);
      else resolve(data.result);
    };
    worker.postMessage({ name, context }, [port2]);
  });
}
