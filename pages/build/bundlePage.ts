import { createHash } from 'node:crypto';
import path from 'node:path';

import type { BuildOptions, Plugin } from 'esbuild';
import { build } from 'esbuild';

import type { PageConfig } from './pageConfig';

const COMMON_OPTIONS: BuildOptions = {
  bundle: true,
  write: false,
  minify: true,
  // An ES module may use top-level await, which `bundleScript` then wraps.
  format: 'esm',
  target: ['es2022', 'safari15.4'],
  outdir: 'out',
  legalComments: 'none',
  // A template literal can hold raw control characters, which the HTML parser would replace.
  supported: { 'template-literal': false },
  logLevel: 'silent',
  loader: { '.wasm': 'binary', '.ttf': 'dataurl', '.woff2': 'dataurl' },
  define: { 'import.meta.url': '"about:blank"' },
};

/** Resolves `import source from './file?script'` to the text of that file's own bundle, for a Web Worker. */
function createScriptTextPlugin(options: BuildOptions): Plugin {
  return {
    name: 'script-text',
    setup(builder) {
      builder.onResolve({ filter: /\?script$/ }, (request) => ({
        path: path.resolve(request.resolveDir, request.path.replace(/\?script$/, '')),
        namespace: 'script-text',
      }));
      builder.onLoad({ filter: /./, namespace: 'script-text' }, async (request) => ({
        contents: (await bundleScript(request.path, options)).script,
        loader: 'text',
      }));
    },
  };
}

/** Bundles `entryPath` as a classic script, which unlike a module also runs from `file://`. */
export async function bundleScript(
  entryPath: string,
  options: BuildOptions = {},
): Promise<{ script: string; style: string }> {
  const { outputFiles = [] } = await build({
    ...COMMON_OPTIONS,
    ...options,
    entryPoints: [entryPath],
    loader: { ...COMMON_OPTIONS.loader, ...options.loader },
    define: { ...COMMON_OPTIONS.define, ...options.define },
    plugins: [createScriptTextPlugin(options), ...(options.plugins ?? [])],
  });
  const readOutput = (extension: string): string =>
    outputFiles.find((file) => file.path.endsWith(extension))?.text ?? '';
  return { script: `(async()=>{"use strict";${readOutput('.js')}})();`, style: readOutput('.css') };
}

function createSecurityPolicy(script: string, allowedSources: Record<string, string[]>): string {
  const sources: Record<string, string[]> = {
    'default-src': ["'none'"],
    'script-src': [`'sha256-${createHash('sha256').update(script).digest('base64')}'`],
    'style-src': ["'unsafe-inline'"],
    'font-src': ['data:'],
    'base-uri': ["'none'"],
    'form-action': ["'none'"],
  };
  for (const [directive, values] of Object.entries(allowedSources))
    sources[directive] = [...(sources[directive] ?? []), ...values];
  return Object.entries(sources)
    .map(([directive, values]) => `${directive} ${values.join(' ')}`)
    .join('; ');
}

/** esbuild escapes strings and names, but not regular expressions. `readPageHtml` requires ASCII. */
function escapeNonAscii(script: string): string {
  return script.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Returns the page as one HTML document that loads nothing else. */
export async function bundlePage(config: PageConfig, directory: string): Promise<string> {
  const bundle = await bundleScript(path.join(directory, config.entryPoint), config.buildOptions);
  // esbuild escapes `</script`. A comment opener would also change how HTML parses the script.
  const script = escapeNonAscii(bundle.script).replaceAll('<!--', '\\x3C!--');
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${createSecurityPolicy(script, config.allowedSources ?? {})}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover">',
    `<style>${bundle.style}</style></head><body><script>${script}</script></body></html>`,
  ].join('\n');
}
