import { GAMEPLAY_EVENTS, GAMEPLAY_FUNCTIONS } from '../../../catalog/gameplay/gameplayCatalog';
import type {
  EventDeclaration,
  FunctionDeclaration,
  ParameterDeclaration,
  ValueType,
} from '../../../catalog/gameplayDeclarations';
import { parseColor } from '../../../math/color';
import { createIdentifiers } from '../../gameplayNames';
import type { SharedSignature } from '../../languageFrontEnd';
import { getPrelude, parseLibrary } from '../prelude/getPrelude';
import { writeEach } from '../prelude/writeRepeated';
import type { ParsedUnit } from '../syntax/parseFiles';
import { toSnakeCase } from './cppNames';
import { ELEMENT_MEMBERS, GAME_TYPES, SCRIPT_MEMBERS } from './gameTypes';
import { GLOBAL_ABS } from '../prelude/cMath';

/** Every other value type is a string. */
const TYPE_NAMES: Partial<Record<ValueType, string>> = {
  number: 'double',
  integer: 'int',
  boolean: 'bool',
  vector: 'Vector3',
  color: 'Color',
  element: 'Element',
  list: 'GameList',
  elementList: 'std::vector<Element>',
  any: 'GameValue',
};

/** An interval is set on its block, so code uses a timer or a loop that waits. */
export const SCRIPT_EVENTS = GAMEPLAY_EVENTS.filter(({ key }) => key !== 'interval');

function getTypeName(type: ValueType): string {
  return TYPE_NAMES[type] ?? 'std::string';
}

function writeDefault({ type, default: value }: ParameterDeclaration): string {
  if (value === undefined) return '{}';
  if (type === 'color') return `Color(${Object.values(parseColor(String(value))).join(', ')})`;
  return typeof value === 'object'
    ? `Vector3(${value.x}, ${value.y}, ${value.z})`
    : JSON.stringify(value);
}

function writeParameter(parameter: ParameterDeclaration): string {
  const { type, name, isOptional } = parameter;
  const typeName = /^(number|integer|boolean)$/.test(type)
    ? getTypeName(type)
    : `const ${getTypeName(type)}&`;
  return `${typeName} ${toSnakeCase(name)}${isOptional ? ` = ${writeDefault(parameter)}` : ''}`;
}

/** `call` is the start of the intrinsic's call, up to its gameplay arguments. */
function writeFunction(
  name: string,
  parameters: readonly ParameterDeclaration[],
  returns: ValueType | null | undefined,
  call: string,
  qualifier = '',
): string {
  const result = `${call}${writeEach(parameters, (parameter) => `, __export(${toSnakeCase(parameter.name)})`, '')})`;
  const type = returns ? getTypeName(returns) : 'void';
  return `${type} ${name}(${writeEach(parameters, writeParameter, ', ')}) ${qualifier} { ${returns ? `return __import<${type}>(${result})` : result}; }`;
}

function writeGameplayFunction({
  key,
  className,
  memberName,
  parameters,
  returns,
}: FunctionDeclaration): string {
  const call = `__gameplay<__native>("${key}"`;
  return className === 'Element'
    ? writeFunction(
        toSnakeCase(memberName),
        parameters.slice(1),
        returns,
        `${call}, handle`,
        'const',
      )
    : `static ${writeFunction(toSnakeCase(memberName), parameters, returns, call)}`;
}

function writeEvent({ memberName, payload }: EventDeclaration): string {
  const parameters = writeEach(
    payload,
    ({ name, type }) => `${TYPE_NAMES[type] ?? 'const std::string&'} ${toSnakeCase(name)}`,
    ', ',
  );
  return `virtual void ${toSnakeCase(memberName)}(${parameters}) {}`;
}

function writeGameplayApi(): string {
  const writeMembers = (name: string) =>
    writeEach(
      GAMEPLAY_FUNCTIONS.filter(({ className }) => className === name),
      writeGameplayFunction,
    );
  const staticClassNames = [
    ...new Set(GAMEPLAY_FUNCTIONS.map(({ className }) => className)),
  ].filter((name) => name !== 'Element');
  return `
    ${GLOBAL_ABS}
${GAME_TYPES}
    namespace glowsmith {
    class Script;
    class Element { ${ELEMENT_MEMBERS}\n${writeMembers('Element')} };
    class Script { ${SCRIPT_MEMBERS}\n${writeEach(SCRIPT_EVENTS, writeEvent)} };
    ${writeEach(staticClassNames, (name) => `struct ${name} { ${writeMembers(name)} };`)}
    }`;
}

/** The functions are `inline`, so that a block runs as the element of the script that calls it. */
function writeCustomBlocks(blocks: readonly SharedSignature[]): string {
  const names = createIdentifiers(
    blocks.map(({ name }) => name),
    'Block',
  );
  const functions = blocks.map(({ parameters, returns }, index) => {
    const parameterNames = createIdentifiers(
      parameters.map(({ name }) => name),
      'Value',
    );
    return `static inline ${writeFunction(
      toSnakeCase(names[index]),
      parameters.map(({ type }, position) => ({ type, name: parameterNames[position] })),
      returns,
      `__custom_block<__native>(${index}`,
    )}`;
  });
  return `namespace glowsmith { struct Blocks { ${functions.join('\n')} }; }`;
}

let gameplayApi: ParsedUnit | undefined;

/** The library units that a game has in addition to the standard library. */
export function listGameLibraries(customBlocks: readonly SharedSignature[]): ParsedUnit[] {
  gameplayApi ??= parseLibrary(writeGameplayApi(), getPrelude());
  return [
    gameplayApi,
    parseLibrary(writeCustomBlocks(customBlocks), { ...gameplayApi, macros: new Map() }),
  ];
}
