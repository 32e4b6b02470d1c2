import { callFunction, createExpressionFunction } from '../../ir/builders';
import type { IrFunction, IrProgram } from '../../ir/nodes';
import type { MethodSymbol } from '../symbols/members';
import { listDeclaredMethods } from '../symbols/overrides';
import { hasRole } from '../symbols/types';
import type { BodyBinder } from './BodyBinder';
import type { Generator } from './Generator';

/** The name of the method that holds a file's top-level statements. */
export const TOP_LEVEL_METHOD_NAME = '.main';

function isEntryPoint({ isStatic, parameters, returnType, typeParameters }: MethodSymbol): boolean {
  const takesArguments =
    parameters.length === 1 &&
    parameters[0].type.kind === 'array' &&
    hasRole(parameters[0].type.element, 'string');
  return (
    isStatic &&
    typeParameters.length === 0 &&
    (parameters.length === 0 || takesArguments) &&
    (returnType.kind === 'void' || hasRole(returnType, 'int32'))
  );
}

export function generateMain({ compilation, generator }: BodyBinder): IrFunction | undefined {
  const findEntryPoints = (name: string) =>
    compilation.userTypes
      .filter(
        (definition) =>
          definition.typeParameters.length === 0 || compilation.dialect.hasErasedGenerics,
      )
      .flatMap((definition) => listDeclaredMethods(definition.selfType, name))
      .filter(({ member }) => isEntryPoint(member))
      .sort((first, second) => second.member.parameters.length - first.member.parameters.length);
  const [entryPoint] = [
    ...findEntryPoints(TOP_LEVEL_METHOD_NAME),
    ...findEntryPoints(compilation.dialect.mainMethodName),
  ];
  if (!entryPoint) {
    compilation.reportError(
      compilation.userTrees[0].file,
      { start: 0, end: 0 },
      'missingEntryPoint',
    );
    return undefined;
  }
  const target = generator.getFunction({ ...entryPoint, typeArguments: [] });
  return createExpressionFunction(0, () =>
    callFunction(target, { kind: 'arrayLiteral', storage: 'any', elements: [] }),
  );
}

/** Returns a static method of the prelude's helper class that has no overload. */
export function getHelperFunction(generator: Generator, name: string): IrFunction {
  return generator.getFunction({
    ...listDeclaredMethods(generator.compilation.getRole('helpers'), name)[0],
    typeArguments: [],
  });
}

/** Adds what every program needs to its roots, and binds all that they reach. */
export function completeProgram(
  { compilation, generator }: BodyBinder,
  roots: Pick<IrProgram, 'scripts' | 'main'>,
): IrProgram {
  const { nativeClasses } = generator;
  // These values can become an `object` without a conversion, as the items of a covariant sequence.
  for (const role of [
    'string',
    'delegate',
    'element',
    'boxedInt32',
    'boxedInt64',
    'boxedBoolean',
  ] as const) {
    const definition = compilation.findRoleDefinition(role);
    if (definition) generator.getClass(definition.selfType);
  }
  nativeClasses.array = generator.getClass(
    compilation.constructRole('arrayObject', [compilation.getRole('object')]),
  );
  const program = {
    ...roots,
    nativeClasses,
    convertFault: getHelperFunction(generator, 'ConvertFault'),
    describeException: getHelperFunction(generator, 'DescribeException'),
  };
  generator.finish();
  return program;
}
