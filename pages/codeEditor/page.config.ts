import type { PageConfig } from '../build/pageConfig';

export const pages: PageConfig[] = [
  { name: 'codeEditor', entryPoint: 'main.ts', allowedSources: { 'worker-src': ['blob:'] } },
];
