import { GAMEPLAY_EVENTS, GAMEPLAY_FUNCTIONS } from '../../../catalog/gameplay/gameplayCatalog';
import type {
  FunctionDeclaration,
  ParameterDeclaration,
  ValueType,
} from '../../../catalog/gameplayDeclarations';
import { parseColor } from '../../../math/color';
import { listIntegers, writeEach } from '../../classModel/writeRepeated';
import { createIdentifiers } from '../../gameplayNames';
import type { SharedSignature } from '../../languageFrontEnd';
import { KEYWORDS } from '../syntax/lexicalGrammar';
import { ELEMENT_MEMBERS, SCRIPT_MEMBERS } from './gameScripts';

/** Every other value type is a string. */
const TYPE_NAMES: Partial<Record<ValueType, string>> = {
  number: 'double',
  integer: 'int',
  boolean: 'boolean',
  vector: 'Vector3',
  color: 'Color',
  element: 'Element',
  list: 'GameList',
  elementList: 'Element[]',
  any: 'Object',
};

/** Types that `Helpers` converts with `Import…` and `Export…`. */
const CONVERTED_TYPES: Partial<Record<ValueType, string>> = {
  vector: 'Vector',
  color: 'Color',
  list: 'List',
  any: 'Value',
  elementList: 'Elements',
};

function getTypeName(type: ValueType | null | undefined): string {
  return type ? (TYPE_NAMES[type] ?? 'String') : 'void';
}

function getRuntimeTypeName(type: ValueType | null | undefined): string {
  return type && CONVERTED_TYPES[type] ? 'Object' : getTypeName(type);
}

function writeConversion(
  direction: 'Import' | 'Export',
  type: ValueType | null | undefined,
  value: string,
): string {
  return type && CONVERTED_TYPES[type]
    ? `Helpers.${direction}${CONVERTED_TYPES[type]}(${value})`
    : value;
}

function escapeKeyword(name: string): string {
  return KEYWORDS.includes(name) ? `${name}_` : name;
}

function writeParameters(
  parameters: readonly { name: string; type: ValueType }[],
  writeType = getTypeName,
): string {
  return writeEach(
    parameters,
    ({ name, type }) => `${writeType(type)} ${escapeKeyword(name)}`,
    ', ',
  );
}

function writeDefault({ type, default: value }: ParameterDeclaration): string {
  if (value === undefined)
    return type === 'number' || type === 'integer' ? '0' : type === 'boolean' ? 'false' : 'null';
  if (type === 'color') return `new Color(${Object.values(parseColor(String(value))).join(', ')})`;
  return typeof value === 'object'
    ? `new Vector3(${value.x}, ${value.y}, ${value.z})`
    : JSON.stringify(value);
}

/** Java has no optional parameters, so each one adds an overload. */
function writeFunction({
  key,
  className,
  memberName,
  parameters,
  returns,
}: FunctionDeclaration): string {
  const receiverCount = Number(className === 'Element');
  const nativeName = `call_${key.replace('.', '_')}`;
  const requiredCount = Math.max(
    receiverCount,
    parameters.filter(({ isOptional }) => !isOptional).length,
  );
  const overloads = writeEach(listIntegers(requiredCount, parameters.length).reverse(), (count) => {
    const values = parameters.map((parameter, index) =>
      writeConversion(
        'Export',
        parameter.type,
        index < receiverCount
          ? 'this'
          : index < count
            ? escapeKeyword(parameter.name)
            : writeDefault(parameter),
      ),
    );
    const call = writeConversion('Import', returns, `${nativeName}(${values.join(', ')})`);
    return `@Catalog("${key}") public ${receiverCount ? '' : 'static'} ${getTypeName(returns)} ${memberName}(${writeParameters(parameters.slice(receiverCount, count))}) { ${returns ? 'return' : ''} ${call}; }`;
  });
  return `@Gameplay("${key}") private static native ${getRuntimeTypeName(returns)} ${nativeName}(${writeParameters(parameters, getRuntimeTypeName)});\n${overloads}`;
}

function writeGameplayClass(name: string): string {
  const functions = GAMEPLAY_FUNCTIONS.filter(({ className }) => className === name);
  return `public final class ${name} { private ${name}() {} ${name === 'Element' ? ELEMENT_MEMBERS : ''}\n${writeEach(functions, writeFunction)} }`;
}

/** Writes the classes of the gameplay catalog. */
export function writeGameplayApi(): string {
  // An interval is set on its block, so code uses a timer or a loop that waits.
  const events = GAMEPLAY_EVENTS.filter(({ key }) => key !== 'interval');
  return `package glowsmith;
${writeEach([...new Set(GAMEPLAY_FUNCTIONS.map(({ className }) => className))], writeGameplayClass)}
public abstract class Script { ${SCRIPT_MEMBERS}
${writeEach(events, ({ key, memberName, payload }) => `@Event("${key}") protected void ${memberName}(${writeParameters(payload)}) {}`)} }`;
}

function createCamelCaseNames(items: readonly { name: string }[], fallback: string): string[] {
  return createIdentifiers(
    items.map(({ name }) => name),
    fallback,
  ).map((name) => escapeKeyword(name[0].toLowerCase() + name.slice(1)));
}

/** Writes the class `Blocks`, with one method per custom block. */
export function writeCustomBlocks(blocks: readonly SharedSignature[]): string {
  const methods = createCamelCaseNames(blocks, 'Block').map((methodName, index) => {
    const { parameters, returns } = blocks[index];
    const named = createCamelCaseNames(parameters, 'Value').map((name, position) => ({
      name,
      type: parameters[position].type,
    }));
    return `@CustomBlock("${index}") public static native ${getTypeName(returns)} ${methodName}(${writeParameters(named)});`;
  });
  return `package glowsmith; public final class Blocks { private Blocks() {} ${methods.join('\n')} }`;
}
