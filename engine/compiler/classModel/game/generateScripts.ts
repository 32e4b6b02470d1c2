import {
  createExpressionFunction,
  createLocal,
  declareVariable,
  readVariable,
} from '../../ir/builders';
import type { IrFunction, IrScript } from '../../ir/nodes';
import type { SharedFunction } from '../../languageFrontEnd';
import type { Binder } from '../binding/Binder';
import { emitCall } from '../binding/emitCall';
import { createObject } from '../binding/objectCreation';
import { createValue } from '../binding/operands';
import type { Compilation } from '../Compilation';
import type { BodyBinder } from '../generation/BodyBinder';
import { TOP_LEVEL_METHOD_NAME } from '../generation/generateProgram';
import { formatMember } from '../symbols/formatSymbols';
import { isMethodReference, lookUpMembers } from '../symbols/memberLookup';
import type { MemberReference, MethodSymbol } from '../symbols/members';
import { findAttributeText } from '../symbols/members';
import { listDeclaredMethods } from '../symbols/overrides';
import type { TypeDefinition } from '../symbols/TypeDefinition';
import { derivesFrom } from '../symbols/typeRelations';
import { NO_SUBSTITUTION } from '../symbols/types';
import { CONSTRUCTOR_NAME } from '../syntaxTree';
import { exportValue, findValueType, importValue } from './gameplayValues';
import { applyFieldValue, listInspectorFields } from './scriptFields';

/** The `Script` subclass of each file: the one that is named like the file, or else the first. */
export function findScriptClasses(compilation: Compilation): Map<string, TypeDefinition> {
  const script = compilation.getRole('script').definition;
  const classesByPath = new Map<string, TypeDefinition>();
  for (const definition of compilation.userTypes) {
    if (
      definition.isAbstract ||
      definition.typeParameters.length > 0 ||
      !derivesFrom(definition, script)
    )
      continue;
    for (const { path } of definition.declarations.map(({ context }) => context.file)) {
      if (!classesByPath.has(path) || `/${path}`.includes(`/${definition.name}.`))
        classesByPath.set(path, definition);
    }
  }
  return classesByPath;
}

/** A handler may leave out trailing parameters of its event, and need not say `override`. */
function canHandle(handler: MethodSymbol, event: MethodSymbol): boolean {
  const acceptsPayload = handler.parameters.every(
    ({ type, mode }, index) =>
      mode === 'value' &&
      index < event.parameters.length &&
      findValueType(type) === findValueType(event.parameters[index].type),
  );
  return acceptsPayload && !handler.isStatic && handler.typeParameters.length === 0;
}

function createHandler(binder: Binder, handler: MemberReference<MethodSymbol>): IrFunction {
  const { parameters, returnType, head } = handler.member;
  return createExpressionFunction(parameters.length + 1, (state, ...payload) => {
    const script = { ...createValue(handler.owner, state), isThis: true, isBase: true };
    const call = emitCall(
      binder,
      { ...handler, typeArguments: [] },
      script,
      payload.map((value, index) => importValue(binder, value, parameters[index].type)),
    );
    // A handler that returns something is a coroutine.
    return returnType.kind === 'void'
      ? call
      : binder.callHelper('StartCoroutine', [], [script, createValue(returnType, call)], head.name)
          .code;
  });
}

function listHandlers(bodies: BodyBinder, definition: TypeDefinition): IrScript['handlers'] {
  const { compilation } = bodies;
  const scriptType = compilation.getRole('script');
  return scriptType.definition.members.all.flatMap((event) => {
    const eventKey = findAttributeText(event.head, 'Event');
    if (!eventKey || event.kind !== 'method') return [];
    const namesakes = lookUpMembers(
      compilation,
      definition.selfType,
      event.name,
      (member) => !member.context.isLibrary,
    ).filter(isMethodReference);
    const handler = namesakes.find(({ member }) => canHandle(member, event));
    if (handler)
      return [
        {
          eventKey,
          filters: {},
          target: createHandler(
            bodies.createBinder(bodies.generator, handler.member.context, NO_SUBSTITUTION),
            handler,
          ),
        },
      ];
    const signature = formatMember(compilation.dialect, { member: event, owner: scriptType });
    for (const { member } of namesakes)
      compilation.reportError(member.context.file, member.head.name, 'invalidEventHandler', {
        signature,
      });
    return [];
  });
}

function createFactory(bodies: BodyBinder, definition: TypeDefinition): IrFunction {
  const { selfType, context, syntax } = definition;
  const binder = bodies.createBinder(bodies.generator, context, NO_SUBSTITUTION);
  const hasConstructor = listDeclaredMethods(selfType, CONSTRUCTOR_NAME).some(({ member }) =>
    member.parameters.every(({ defaultValue }) => defaultValue),
  );
  const created = hasConstructor
    ? createObject(binder, selfType, [], syntax.name)
    : binder.fail(syntax.name, 'scriptConstructorRequired', { name: definition.name });
  const [element, fieldValues, script] = [createLocal(), createLocal(), createLocal()];
  const assignments = listInspectorFields(definition).flatMap((field) =>
    applyFieldValue(
      binder,
      field,
      readVariable(script),
      readVariable(element),
      readVariable(fieldValues),
    ),
  );
  return {
    parameters: [element, fieldValues],
    body: [
      declareVariable(script, created.code),
      ...assignments,
      { kind: 'return', value: readVariable(script) },
    ],
  };
}

export function generateScripts(bodies: BodyBinder): IrScript[] {
  const { compilation } = bodies;
  for (const { member } of compilation.userTypes.flatMap(({ selfType }) =>
    listDeclaredMethods(selfType, TOP_LEVEL_METHOD_NAME),
  )) {
    compilation.reportError(member.context.file, member.head.name, 'statementOutsideClass');
  }
  return [...findScriptClasses(compilation)].map(([path, definition]) => ({
    origin: { kind: 'code', path },
    create: createFactory(bodies, definition),
    handlers: listHandlers(bodies, definition),
  }));
}

function exportMethod(bodies: BodyBinder, member: MethodSymbol): SharedFunction[] {
  const { owner, returnType } = member;
  const parameters = member.parameters.flatMap(({ name, type, mode }) => {
    const valueType = findValueType(type);
    return valueType && mode === 'value' ? [{ name: name.text, type: valueType }] : [];
  });
  const returns = findValueType(returnType);
  if (parameters.length < member.parameters.length || (!returns && returnType.kind !== 'void'))
    return [];
  const binder = bodies.createBinder(bodies.generator, member.context, NO_SUBSTITUTION);
  const target = createExpressionFunction(parameters.length + 1, (_element, ...values) => {
    const imported = values.map((value, index) =>
      importValue(binder, value, member.parameters[index].type),
    );
    return exportValue(
      binder,
      emitCall(binder, { member, owner: owner.selfType, typeArguments: [] }, null, imported),
      returnType,
    );
  });
  return [{ name: `${owner.name}.${member.name}`, parameters, returns, target }];
}

/** Blocks can call a public static method that has no overload and only types that they know. */
export function generateExportedFunctions(bodies: BodyBinder): SharedFunction[] {
  return bodies.compilation.userTypes
    .filter(({ typeParameters }) => typeParameters.length === 0)
    .flatMap(({ members }) =>
      [...members.byName.values()].flatMap(([member, overload]) => {
        const isExported =
          member.kind === 'method' &&
          !overload &&
          member.isStatic &&
          member.accessibility === 'public' &&
          member.typeParameters.length === 0 &&
          !/[ .]/.test(member.name);
        return isExported ? exportMethod(bodies, member) : [];
      }),
    );
}
