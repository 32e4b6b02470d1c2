import { describe, expect, test } from '@jest/globals';

import type { ScriptLanguage } from '../../project/primitives';
import { emitProgram } from '../backEnd/emitProgram';
import type { LanguageFrontEnd } from '../languageFrontEnd';
import { listConformancePrograms } from './conformancePrograms';
import { runSource } from './runSource';

const MUTANTS_PER_PROGRAM = 4;

function createSeededRandom(seed: number): (limit: number) => number {
  let state = seed;
  return (limit) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return Math.floor((state / 2 ** 32) * limit);
  };
}

/** Deletes, repeats, replaces or truncates at a random token. */
export function mutateSource(source: string, seed: number): string {
  const getRandomBelow = createSeededRandom(Math.imul(seed, 0x9e3779b1));
  const tokens = source.match(/\s*(\w+|\S)/g) ?? [];
  const index = getRandomBelow(tokens.length);
  const donorIndex = getRandomBelow(tokens.length);
  const mutations = [
    () => tokens.splice(index, 1 + getRandomBelow(3)),
    () => tokens.splice(index, 0, ...tokens.slice(donorIndex, donorIndex + 1 + getRandomBelow(4))),
    () => tokens.splice(index, 1, tokens[donorIndex]),
    () => tokens.splice(index, 1, ` ${tokens[donorIndex]} `),
    () => tokens.splice(index),
  ];
  mutations[getRandomBelow(mutations.length)]();
  return tokens.join('');
}

/** Declares the tests that every language passes on its `programs/` directory. */
export function defineConformanceTests(language: ScriptLanguage, frontEnd: LanguageFrontEnd): void {
  const programs = listConformancePrograms(language);
  const validPrograms = programs.filter((program) => program.isValid);
  const toFiles = (name: string, source: string) => [{ path: name.split('/')[1], source }];

  describe(`${language} conformance`, () => {
    test.each(validPrograms)(
      '$name prints what the real compiler’s build prints',
      ({ name, source, input, expected }) => {
        const { output, failure } = runSource(frontEnd, toFiles(name, source), input);
        expect({ output, failure }).toEqual({ output: expected, failure: null });
      },
    );

    test.each(programs.filter((program) => !program.isValid))(
      '$name is refused on the line that the real compiler reports',
      ({ name, source, expected }) => {
        const [diagnostic] = frontEnd.check({ files: toFiles(name, source), target: 'console' });
        expect(diagnostic?.location.line).toBe(Number(expected));
      },
    );

    test('a mutated program gives either diagnostics or valid JavaScript', () => {
      validPrograms.forEach(({ name, source }, programIndex) => {
        for (let mutantIndex = 0; mutantIndex < MUTANTS_PER_PROGRAM; mutantIndex++) {
          const mutant = mutateSource(source, programIndex * MUTANTS_PER_PROGRAM + mutantIndex);
          const { diagnostics, program } = frontEnd.compile({
            files: toFiles(name, mutant),
            target: 'console',
          });
          if (program) expect(() => new Function(emitProgram(program))).not.toThrow();
          else expect(diagnostics).not.toEqual([]);
        }
      });
    });
  });
}
