import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { ScriptLanguage } from '../../project/primitives';
import { findScriptLanguage } from '../../project/records/textFiles';

/**
 * A file in `<language>/programs/valid/` or `<language>/programs/invalid/`. Beside it, `.input`
 * is its standard input, and `.expected` is what the real compiler gave: the output of a valid
 * program, or the line of an invalid one's first error.
 */
export interface ConformanceProgram {
  name: string;
  isValid: boolean;
  path: string;
  source: string;
  input: string;
  expectedPath: string;
  expected: string;
}

export function getProgramsDirectory(language: ScriptLanguage): string {
  return fileURLToPath(new URL(`../${language}/programs/`, import.meta.url));
}

function readOptionalFile(path: string): string {
  return existsSync(path) ? readFileSync(path, 'utf8') : '';
}

export function listConformancePrograms(language: ScriptLanguage): ConformanceProgram[] {
  return ['valid', 'invalid'].flatMap((group) => {
    const directory = `${getProgramsDirectory(language)}${group}/`;
    return readdirSync(directory)
      .filter((fileName) => findScriptLanguage(fileName) === language)
      .map((fileName) => {
        const path = directory + fileName;
        const stem = path.replace(/\.\w+$/, '');
        return {
          name: `${group}/${fileName}`,
          isValid: group === 'valid',
          path,
          source: readFileSync(path, 'utf8'),
          input: readOptionalFile(`${stem}.input`),
          expectedPath: `${stem}.expected`,
          expected: readOptionalFile(`${stem}.expected`),
        };
      });
  });
}

/** Changes when the program, its input or its expected result does. */
export function getProgramHash({ source, input, expected }: ConformanceProgram): string {
  return createHash('sha256')
    .update(JSON.stringify([source, input, expected]))
    .digest('hex')
    .slice(0, 16);
}
