import {
  callFunction,
  callLibrary,
  createAssignment,
  createClass,
  createConstant,
  createIf,
  createLocal,
  evaluate,
  NULL,
  readField,
  readVariable,
} from '../../ir/builders';
import type { Expression, IrFunction, Statement, Variable } from '../../ir/nodes';
import { compareWithNull } from '../../ir/operations';
import { Binder, createFunctionState } from '../binding/Binder';
import { bindArguments, bindDefaultValue } from '../binding/callArguments';
import { emitDirectCall } from '../binding/emitCall';
import { bindFunctionBody, bindMethodInto, declareParameters } from '../binding/functionBodies';
import { callConstructor } from '../binding/objectCreation';
import type { Value } from '../binding/operands';
import { createValue } from '../binding/operands';
import type { FieldSymbol, MethodSymbol } from '../symbols/members';
import { listDeclaredMethods } from '../symbols/overrides';
import type { DeclarationContext } from '../symbols/TypeDefinition';
import { getBaseType } from '../symbols/typeRelations';
import type { NamedType, Substitution } from '../symbols/types';
import {
  extendSubstitution,
  getSubstitution,
  hasRole,
  isPrimitive,
  isReferenceType,
  isValueType,
  VOID_TYPE,
} from '../symbols/types';
import type { FieldSyntax, StatementSyntax } from '../syntaxTree';
import { CONSTRUCTOR_NAME, STATIC_CONSTRUCTOR_NAME } from '../syntaxTree';
import type { Span } from '../../diagnostics/SourceFile';
import type { Compilation } from '../Compilation';
import type { MethodInstance, StaticStorage } from './Generator';
import { Generator } from './Generator';
import { copyValue } from './representation';

/** Binds code that is not written as a statement, with the declarations that it hoists. */
function bindAsStatement(
  binder: Binder,
  { start, end }: Span,
  bind: () => Expression,
): Statement[] {
  const statement: StatementSyntax = { kind: 'custom', start, end, bind: () => [evaluate(bind())] };
  return binder.bindStatements([statement]);
}

function initializeField(
  binder: Binder,
  field: FieldSymbol,
  object: Expression,
  seesParameters: boolean,
): Statement[] {
  const { initializer, context } = field;
  const thisValue = binder.dialect.initializesFieldsFirst ? null : binder.environment.thisValue;
  const nested = binder.createNested(
    null,
    { context, thisValue },
    seesParameters ? binder.scope : null,
  );
  const { block } = field.head as FieldSyntax;
  if (block) return [{ kind: 'block', body: nested.bindBlock(block) }];
  return initializer
    ? bindAsStatement(nested, initializer, () =>
        createAssignment(
          readField(object, field.member),
          nested.bindConverted(initializer, field.type),
        ),
      )
    : [];
}

function bindConstructorCall(binder: Binder, method: MethodSymbol, self: Expression): Statement[] {
  const { syntax, owner } = method;
  const call = syntax.constructorCall;
  const { rules } = binder.dialect;
  if (rules)
    return bindAsStatement(binder, call ?? syntax.name, () =>
      rules.bindConstructorCall(binder, method),
    );
  const target =
    call?.target === 'this'
      ? owner.selfType
      : isValueType(owner.selfType)
        ? null
        : getBaseType(owner.selfType);
  if (!target || (hasRole(target, 'object') && !call?.arguments.length)) return [];
  const span = call ?? syntax.name;
  const nested = binder.createNested(null, { thisValue: null });
  return bindAsStatement(
    nested,
    span,
    () =>
      callConstructor(nested, target, bindArguments(nested, call?.arguments ?? []), span, self)
        .code,
  );
}

/** A constructor takes the allocated object and returns it. */
function bindConstructor(
  binder: Binder,
  method: MethodSymbol,
  target: IrFunction,
  self: Expression,
): void {
  const { syntax, owner } = method;
  target.parameters.push(...declareParameters(binder, method.parameters));
  const isZeroing = isValueType(owner.selfType) && syntax.modifiers.has('implicit');
  const fields =
    isZeroing || syntax.constructorCall?.target === 'this'
      ? []
      : owner.members.fields.filter((field) => !field.isStatic);
  const initializers = fields.flatMap((field) =>
    initializeField(binder, field, self, !!syntax.isPrimary),
  );
  const chainedCall = bindConstructorCall(binder, method, self);
  binder.state.constructedObject = self;
  target.body.push(
    ...(binder.dialect.initializesFieldsFirst
      ? [...initializers, ...chainedCall]
      : [...chainedCall, ...initializers]),
    { kind: 'block', body: bindFunctionBody(binder, syntax.body ?? [], syntax.name) },
    { kind: 'return', value: self },
  );
}

function checkRequiredArguments(
  binder: Binder,
  method: MethodSymbol,
  target: IrFunction,
): Statement[] {
  const names = binder.dialect.requiredParameterNames;
  if (!names || !method.context.isLibrary || method.accessibility !== 'public') return [];
  if (!method.owner.modifiers.has('public')) return [];
  return method.parameters.flatMap(({ name, type, mode, defaultValue }, index) => {
    const isRequired =
      names.has(name.text) && mode === 'value' && !defaultValue && isReferenceType(type);
    if (!isRequired) return [];
    const value = readVariable(target.parameters[index + Number(!method.isStatic)]);
    const fault = callLibrary('throwFault', ...['nullArgument', name.text].map(createConstant));
    return [createIf(compareWithNull('==', value), [evaluate(fault)])];
  });
}

/**
 * Passes an exception of a creator's static initializer to the prelude, if that has a helper for it.
 * Clearing `holder` brings each later use of the type here, to fail in the same way.
 */
function wrapInitializerFailure(
  binder: Binder,
  type: NamedType,
  holder: Variable,
  body: Statement[],
): Statement[] {
  const [helper] = listDeclaredMethods(binder.getRole('helpers'), 'FailTypeInitializer');
  if (!helper || type.definition.isLibrary) return body;
  const variable = createLocal();
  const cause = readVariable({ storage: 'global' });
  const failure = callFunction(
    binder.generator.getFunction({ ...helper, typeArguments: [] }),
    createConstant(binder.dialect.getRuntimeTypeName(type)),
    cause,
  );
  const handler = { variable, body: [evaluate(createAssignment(cause, readVariable(variable)))] };
  const clearHolder = createAssignment(readVariable(holder), NULL);
  return [
    createIf(compareWithNull('==', cause), [{ kind: 'try', body, handler }]),
    createIf(compareWithNull('!=', cause), [clearHolder, failure].map(evaluate)),
  ];
}

/** Binds the methods of one compilation, for the real generator or as a dry run. */
export class BodyBinder {
  readonly generator: Generator;
  /** Its requests are never fulfilled, so what is bound with it is only checked. */
  readonly dryGenerator: Generator;
  /** Where a failure of the whole compilation, such as exceeding a limit, is reported. */
  latestUserMethod: MethodSymbol | null = null;

  constructor(readonly compilation: Compilation) {
    this.generator = new Generator(compilation, this);
    this.dryGenerator = new Generator(compilation, this);
  }

  createBinder(
    generator: Generator,
    context: DeclarationContext,
    substitution: Substitution,
    method: MethodSymbol | null = null,
    thisValue: Value | null = null,
  ): Binder {
    const environment = {
      generator,
      dryGenerator: this.dryGenerator,
      context,
      substitution,
      method,
      thisValue,
      work: { lambdaCount: 0 },
      speculation: null,
    };
    return new Binder(environment, createFunctionState(method?.returnType ?? VOID_TYPE));
  }

  bindMethod(generator: Generator, instance: MethodInstance, target: IrFunction): void {
    const { member: method, owner, typeArguments } = instance;
    const { selfType } = method.owner;
    const self: Variable = {
      storage: 'local',
      isNeverNull: !isPrimitive(selfType) && !hasRole(selfType, 'nullable'),
    };
    const thisValue = method.isStatic
      ? null
      : {
          ...createValue(
            selfType,
            readVariable(self),
            isValueType(selfType) ? 'variable' : 'readOnly',
          ),
          isThis: true,
        };
    const binder = this.createBinder(
      generator,
      method.context,
      extendSubstitution(getSubstitution(owner), method.typeParameters, typeArguments),
      method,
      thisValue,
    );
    if (!method.context.isLibrary) this.latestUserMethod = method;
    if (thisValue) target.parameters.push(self);
    for (const parameter of method.context.isLibrary ? [] : method.parameters)
      bindDefaultValue(binder, method, parameter);

    const isConstructor = method.name === CONSTRUCTOR_NAME;
    const startsType =
      (method.isStatic || isConstructor) &&
      method.name !== STATIC_CONSTRUCTOR_NAME &&
      method.owner.members.byName.has(STATIC_CONSTRUCTOR_NAME);
    const holder = startsType && generator.findStaticHolder(owner);
    if (holder) target.body.push(evaluate(holder));

    if (isConstructor) bindConstructor(binder, method, target, readVariable(self));
    else if (method.backingField)
      this.bindAutomaticAccessor(binder, instance, method.backingField, target);
    else if (method.context.isLibrary && method.head.modifiers.has('extern')) {
      target.parameters.push(...method.parameters.map(createLocal));
      target.body.push({
        kind: 'return',
        value: emitDirectCall(binder, instance, target.parameters.map(readVariable)),
      });
    } else bindMethodInto(binder, method, target);
    target.body.unshift(...checkRequiredArguments(binder, method, target));
  }

  bindStaticInitializer(
    generator: Generator,
    type: NamedType,
    { holder, initializer }: StaticStorage,
  ): void {
    const { definition } = type;
    const binder = this.createBinder(generator, definition.context, getSubstitution(type));
    const fields = definition.members.fields.filter((field) => field.isStatic && !field.isConstant);
    const storageClass = {
      ...createClass(definition.name),
      fields: fields.map((field) => ({
        member: field.member,
        initialValue: binder.getDefaultValue(field.type),
      })),
    };
    const object = readVariable(holder);
    const statements = [
      ...fields.flatMap((field) => initializeField(binder, field, object, false)),
      ...listDeclaredMethods(type, STATIC_CONSTRUCTOR_NAME).map((constructor) =>
        evaluate(callFunction(generator.getFunction({ ...constructor, typeArguments: [] }))),
      ),
    ];
    initializer.body = [
      evaluate(createAssignment(object, { kind: 'newObject', class: storageClass })),
      ...wrapInitializerFailure(binder, type, holder, statements),
      { kind: 'return', value: object },
    ];
  }

  private bindAutomaticAccessor(
    binder: Binder,
    { member, owner }: MethodInstance,
    field: FieldSymbol,
    target: IrFunction,
  ): void {
    const { generator } = binder;
    const place = member.isStatic
      ? generator.getStaticField(field, owner)
      : readField(readVariable(target.parameters[0]), field.member);
    if (member.parameters.length === 0) {
      target.body.push({
        kind: 'return',
        value: copyValue(generator, place, binder.getConcreteType(field.type)),
      });
      return;
    }
    const value = createLocal();
    target.parameters.push(value);
    target.body.push(evaluate(createAssignment(place, readVariable(value))));
    if (!field.head.modifiers.has('readonly')) generator.mutatedStructs.add(member.owner);
  }
}
