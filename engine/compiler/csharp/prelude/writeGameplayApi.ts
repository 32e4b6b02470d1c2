import { GAMEPLAY_EVENTS, GAMEPLAY_FUNCTIONS } from '../../../catalog/gameplay/gameplayCatalog';
import type {
  EventDeclaration,
  FunctionDeclaration,
  ParameterDeclaration,
  ValueType,
} from '../../../catalog/gameplayDeclarations';
import { parseColor } from '../../../math/color';
import { capitalize, createIdentifiers, hasDoublePrecision } from '../../gameplayNames';
import type { SharedSignature } from '../../languageFrontEnd';
import { writeEach } from '../../classModel/writeRepeated';

/** Every other value type is a string. */
const TYPE_NAMES: Partial<Record<ValueType, string>> = {
  number: 'double',
  integer: 'int',
  boolean: 'bool',
  vector: 'Vector3',
  color: 'Color',
  element: 'Element',
  list: 'GameList',
  elementList: 'Element[]',
  any: 'GameValue',
};

/** Types that `Helpers` converts with `Import…` and `Export…`. */
const HELPER_SUFFIXES: Partial<Record<ValueType, string>> = {
  vector: 'Vector',
  color: 'Color',
  list: 'List',
  any: 'Value',
  elementList: 'Elements',
};

function getTypeName(type: ValueType, numberType = 'double'): string {
  return type === 'number' ? numberType : (TYPE_NAMES[type] ?? 'string');
}

/** A vector or colour is passed as it is, because its fields have the runtime's names. */
function isWrapped(type: ValueType): boolean {
  return type === 'list' || type === 'any';
}

function writeDefault({ type, default: value }: ParameterDeclaration): string {
  if (value === undefined) return 'default';
  if (type === 'color') return `new Color(${Object.values(parseColor(String(value))).join(', ')})`;
  return typeof value === 'object'
    ? `new Vector3(${value.x}, ${value.y}, ${value.z})`
    : JSON.stringify(value);
}

function writeParameter(parameter: ParameterDeclaration): string {
  const type = parameter.type === 'any' ? 'object' : getTypeName(parameter.type);
  return `${type} @${parameter.name}${parameter.isOptional ? ` = ${writeDefault(parameter)}` : ''}`;
}

function getExternName({ key }: FunctionDeclaration): string {
  return `Call_${key.replace('.', '_')}`;
}

function getResultType(declaration: FunctionDeclaration): string {
  return declaration.returns
    ? getTypeName(declaration.returns, hasDoublePrecision(declaration) ? 'double' : 'float')
    : 'void';
}

function writeExtern(declaration: FunctionDeclaration): string {
  const { key, parameters, returns } = declaration;
  const resultType = returns
    ? HELPER_SUFFIXES[returns]
      ? 'object'
      : getTypeName(returns)
    : 'void';
  const parameterList = writeEach(
    parameters,
    ({ name, type }) => `${isWrapped(type) ? 'object' : getTypeName(type)} @${name}`,
    ', ',
  );
  return `[Gameplay("${key}")] static extern ${resultType} ${getExternName(declaration)}(${parameterList});`;
}

/** `names` are those of the arguments, the element included. */
function writeCall(declaration: FunctionDeclaration, names: string[]): string {
  const { parameters, returns } = declaration;
  const values = parameters.map(({ type }, index) =>
    isWrapped(type) ? `Helpers.Export${HELPER_SUFFIXES[type]}(${names[index]})` : names[index],
  );
  const call = `${getExternName(declaration)}(${values.join(', ')})`;
  if (returns === 'number') return `(${getResultType(declaration)})${call}`;
  return returns && HELPER_SUFFIXES[returns]
    ? `Helpers.Import${HELPER_SUFFIXES[returns]}(${call})`
    : call;
}

function writeClass(className: string, declarations: FunctionDeclaration[]): string {
  const receiver = className === 'Element' ? ['this'] : [];
  const modifiers = receiver.length > 0 ? 'public' : 'public static';
  const findAccessor = (memberName: string) =>
    declarations.find((other) => other.isAccessor && other.memberName === memberName);

  function writeMember(declaration: FunctionDeclaration): string {
    const { key, memberName, isAccessor } = declaration;
    const head = `[Catalog("${key}")] ${modifiers} ${getResultType(declaration)}`;
    const propertyName = memberName.slice('get'.length);
    const getter = isAccessor ? findAccessor(`get${propertyName}`) : undefined;
    if (!getter) {
      const parameters = declaration.parameters.slice(receiver.length);
      return `${head} ${capitalize(memberName)}(${writeEach(parameters, writeParameter, ', ')}) => ${writeCall(declaration, [...receiver, ...parameters.map(({ name }) => `@${name}`)])};`;
    }
    const setter = findAccessor(`set${propertyName}`);
    return declaration === getter
      ? `${head} ${propertyName} { get => ${writeCall(getter, receiver)}; ${setter ? `set => ${writeCall(setter, [...receiver, 'value'])};` : ''} }`
      : '';
  }

  return `public ${receiver.length > 0 ? 'sealed' : 'static'} partial class ${className} {
    ${writeEach(declarations, writeExtern)}
    ${writeEach(declarations, writeMember)}
  }`;
}

function writeEvent({ key, memberName, payload }: EventDeclaration): string {
  return `[Event("${key}")] public virtual void ${capitalize(memberName)}(${writeEach(payload, ({ name, type }) => `${getTypeName(type, 'float')} @${name}`, ', ')}) {}`;
}

/** Writes the classes of the gameplay catalog. */
export function writeGameplayApi(): string {
  const classNames = [...new Set(GAMEPLAY_FUNCTIONS.map(({ className }) => className))];
  // An interval is set on its block, so code uses a timer or a loop that waits.
  const events = GAMEPLAY_EVENTS.filter(({ key }) => key !== 'interval');
  return `namespace Glowsmith;
    ${writeEach(classNames, (name) =>
      writeClass(
        name,
        GAMEPLAY_FUNCTIONS.filter(({ className }) => className === name),
      ),
    )}
    public abstract partial class Script { ${writeEach(events, writeEvent)} }`;
}

/** Writes the class `Blocks`, with one method per custom block. */
export function writeCustomBlocks(blocks: readonly SharedSignature[]): string {
  const methodNames = createIdentifiers(
    blocks.map(({ name }) => name),
    'Block',
  );
  const methods = blocks.map(({ parameters, returns }, index) => {
    const names = createIdentifiers(
      parameters.map(({ name }) => name),
      'Value',
    ).map((name) => name[0].toLowerCase() + name.slice(1));
    const parameterList = parameters
      .map(({ type }, position) => `${getTypeName(type)} @${names[position]}`)
      .join(', ');
    return `[CustomBlock("${index}")] public static extern ${returns ? getTypeName(returns) : 'void'} @${methodNames[index]}(${parameterList});`;
  });
  return `namespace Glowsmith; public static class Blocks { ${methods.join('\n')} }`;
}
