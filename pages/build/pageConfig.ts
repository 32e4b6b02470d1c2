import type { BuildOptions } from 'esbuild';

/** A page directory's `page.config.ts` exports `pages`, an array of these. */
export interface PageConfig {
  /** The page is written to `mobile/assets/generated/<name>.zip`, as its `index.html`. */
  name: string;
  /** Relative to the directory of the configuration. CSS that it imports is inlined. */
  entryPoint: string;
  /** Whether exported games ship the page's script. */
  isExported?: boolean;
  /** Sources that are added to the content-security policy, which otherwise allows nothing. */
  allowedSources?: Record<string, string[]>;
  /** Added to the esbuild options, for plugins and constants. */
  buildOptions?: BuildOptions;
}
