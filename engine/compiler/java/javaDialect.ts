import type { Dialect } from '../classModel/dialect';
import type { NamedType, Type } from '../classModel/symbols/types';
import { isPrimitive } from '../classModel/symbols/types';
import { createFunctionalValue, findFunctionalMethod } from './binding/functionalInterfaces';
import { javaRules } from './binding/javaRules';
import { getPreludeTrees } from './prelude/getPreludeTrees';
import type { JavaClass } from './syntax/javaNodes';
import { KEYWORDS, ROLES_BY_KEYWORD } from './syntax/lexicalGrammar';
import { parseFile } from './syntax/parseFile';
import { synthesizeMembers } from './synthesizeMembers';

function createStarterScript(className: string): string {
  return `import glowsmith.*;

public class ${className} extends Script {
    // Public fields appear in the inspector.
    public double turnSpeed = 90;

    @Override
    public void start() {
        Game.log(getElement().getName() + " is ready");
    }

    @Override
    public void update(double deltaTime) {
        getElement().rotateBy(turnSpeed * deltaTime);
    }
}
`;
}

/** The name that follows `[` in the class name of an array of `type`. */
function getDescriptor(type: Type): string {
  if (type.kind === 'array') return `[${getDescriptor(type.element)}`;
  if (type.kind !== 'named') return 'Ljava.lang.Object;';
  if (!isPrimitive(type)) return `L${getRuntimeTypeName(type)};`;
  return { long: 'J', boolean: 'Z' }[type.definition.name] ?? type.definition.name[0].toUpperCase();
}

function getRuntimeTypeName({ definition, typeArguments }: NamedType): string {
  const { syntax, name, namespace, role } = definition;
  if (role === 'arrayObject') return `[${getDescriptor(typeArguments[0])}`;
  // The JVM has other classes in place of the prelude's hidden ones, so their names are marked.
  const isHidden = definition.isLibrary && !definition.modifiers.has('public');
  return (
    (isHidden ? '?' : '') +
    (namespace.parent ? `${namespace.qualifiedName}.` : '') +
    ((syntax as JavaClass).binaryName ?? name)
  );
}

export const javaDialect: Dialect = {
  parseFile: (text) => parseFile(text),
  createStarterScript,
  getPreludeTrees,
  synthesizeMembers,
  getRuntimeTypeName,
  findFunctionalMethod,
  createFunctionalValue,
  rules: javaRules,
  typeNamesByRole: {
    ...Object.fromEntries(
      [...ROLES_BY_KEYWORD].map(([keyword, role]) => [role, `java.lang.${keyword}`]),
    ),
    bigInteger: 'java.lang.NativeInteger',
    valueType: 'java.lang.Primitive',
    object: 'java.lang.Object',
    string: 'java.lang.String',
    boxedInt32: 'java.lang.Integer',
    boxedInt64: 'java.lang.Long',
    boxedBoolean: 'java.lang.Boolean',
    exception: 'java.lang.Throwable',
    disposable: 'java.lang.AutoCloseable',
    helpers: 'java.lang.Helpers',
    arrayObject: 'java.lang.ArrayObject',
    enumerable: 'java.lang.Iterable',
    element: 'glowsmith.Element',
    script: 'glowsmith.Script',
    vector: 'glowsmith.Vector3',
    color: 'glowsmith.Color',
    gameList: 'glowsmith.GameList',
  },
  rolesByKeyword: ROLES_BY_KEYWORD,
  keywords: [...KEYWORDS, 'var', 'record', 'yield'],
  implicitImports: ['java.lang', 'glowsmith'],
  libraryNamespace: 'java',
  mainMethodName: 'main',
  iteration: { getIterator: 'iterator', advance: 'hasNext', current: 'next', dispose: 'close' },
  hasErasedGenerics: true,
  sharesPrivateMembers: true,
  isStrict: true,
  separatesMethodNames: true,
  variadicSuffix: '...',
  allowsSwitchFallThrough: true,
  narrowsCompoundAssignment: true,
  prefersDerivedOverloads: false,
  checksConstantArithmetic: false,
  initializesFieldsFirst: false,
};
