import { createExpressionFunction } from '../../ir/builders';
import type { IrFunction, IrScript } from '../../ir/nodes';
import type { ValueType } from '../../../catalog/gameplayDeclarations';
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
import {
  selectScriptClasses,
  acceptsPayload,
  createScriptFactory,
  findSharedSignature,
} from '../../scriptClasses/scriptEntryPoints';

/** The `Script` subclass of each file. */
export function findScriptClasses(compilation: Compilation): Map<string, TypeDefinition> {
  const script = compilation.getRole('script').definition;
  return selectScriptClasses(
    compilation.userTypes.filter(
      (definition) =>
        !definition.isAbstract &&
        definition.typeParameters.length === 0 &&
        derivesFrom(definition, script),
    ),
    ({ declarations }) => declarations.map(({ context }) => context.file.path),
  );
}

function listValueTypes({ parameters }: MethodSymbol): (ValueType | null)[] {
  return parameters.map(({ type, mode }) => (mode === 'value' ? findValueType(type) : null));
}

/** A handler need not say `override`. */
function canHandle(handler: MethodSymbol, event: MethodSymbol): boolean {
  return (
    !handler.isStatic &&
    handler.typeParameters.length === 0 &&
    acceptsPayload(listValueTypes(handler), listValueTypes(event))
  );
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
  return createScriptFactory(created.code, (script, element, fieldValues) =>
    listInspectorFields(definition).map((field) =>
      applyFieldValue(binder, field, script, element, fieldValues),
    ),
  );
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
  const signature = findSharedSignature(
    `${owner.name}.${member.name}`,
    listValueTypes(member).map((type, index) => ({
      name: member.parameters[index].name.text,
      type,
    })),
    returnType.kind === 'void' ? 'void' : findValueType(returnType),
  );
  if (!signature) return [];
  const binder = bodies.createBinder(bodies.generator, member.context, NO_SUBSTITUTION);
  const target = createExpressionFunction(member.parameters.length + 1, (_element, ...values) => {
    const imported = values.map((value, index) =>
      importValue(binder, value, member.parameters[index].type),
    );
    return exportValue(
      binder,
      emitCall(binder, { member, owner: owner.selfType, typeArguments: [] }, null, imported),
      returnType,
    );
  });
  return [{ ...signature, target }];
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
