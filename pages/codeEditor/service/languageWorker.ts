import type { QueryContext, QueryName } from './serviceQueries';
import { answerQuery } from './serviceQueries';

addEventListener(
  'message',
  ({ data, ports: [port] }: MessageEvent<{ name: QueryName; context: QueryContext }>) => {
    answerQuery(data.name, data.context).then(
      (result) => port.postMessage({ result }),
      (error: unknown) => port.postMessage({ error }),
    );
  },
);
