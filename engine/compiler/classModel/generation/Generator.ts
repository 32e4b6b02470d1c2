import {
  callClosure,
  callFunction,
  createClass,
  createExpressionFunction,
  FALSE,
  NULL,
  readField,
  readVariable,
} from '../../ir/builders';
import type {
  Expression,
  IrClass,
  IrFunction,
  IrProgram,
  Member,
  NativeKind,
  Place,
  Variable,
} from '../../ir/nodes';
import { createLogical, createNumber } from '../../ir/operations';
import type { Compilation } from '../Compilation';
import type { TypeRole } from '../dialect';
import type { FieldSymbol, MemberReference, MethodSymbol } from '../symbols/members';
import { findImplementation, getRootMethod } from '../symbols/overrides';
import type { TypeDefinition } from '../symbols/TypeDefinition';
import { getBaseType, isSubtype, listNamedSupertypes } from '../symbols/typeRelations';
import type { NamedType, Type } from '../symbols/types';
import {
  ComplexityLimitExceeded,
  constructType,
  findNumericType,
  getArrayType,
  getSubstitution,
  getTypeListKey,
  hasRole,
  isObjectStruct,
  isPrimitive,
  isReferenceType,
  stripNullable,
  substituteType,
} from '../symbols/types';
import { STATIC_CONSTRUCTOR_NAME } from '../syntaxTree';

/** A method with all type arguments given. Its types are concrete, except in a dry run. */
export interface MethodInstance extends MemberReference<MethodSymbol> {
  typeArguments: readonly Type[];
}

export interface StaticStorage {
  /** Holds the object with the static fields, or null before `initializer` has run. */
  holder: Variable;
  initializer: IrFunction;
}

export interface BodyBinders {
  bindMethod(generator: Generator, instance: MethodInstance, target: IrFunction): void;
  bindStaticInitializer(generator: Generator, type: NamedType, storage: StaticStorage): void;
}

/** The classes that have one supertype, and the methods of that supertype that are called. */
interface DispatchGroup {
  classes: { type: NamedType; supertype: NamedType }[];
  selectors: { selector: Member; method: MethodSymbol; typeArguments: readonly Type[] }[];
}

/** The field of a boxed primitive. */
export const BOXED_VALUE: Member = {};

/** The field of an object that implements its one abstract method with a closure. */
export const CLOSURE_FIELD_NAME = '.closure';

/** These primitives are their own boxes, and the class that they have follows from `typeof`. */
const NATIVE_KINDS: Partial<Record<TypeRole, NativeKind>> = {
  boxedInt32: 'number',
  boxedInt64: 'bigint',
  boxedBoolean: 'boolean',
  int32: 'number',
  int64: 'bigint',
  boolean: 'boolean',
  string: 'string',
  delegate: 'function',
  element: 'element',
};

const MAX_INSTANTIATIONS_PER_METHOD = 2000;

export function hasNativeBox(type: Type): boolean {
  return type.kind === 'named' && !!type.definition.role && type.definition.role in NATIVE_KINDS;
}

/** Returns `T[]` for the class of that array, since only array types are covariant. */
function toWrittenType(type: NamedType): Type {
  return hasRole(type, 'arrayObject') ? getArrayType(type.typeArguments[0]) : type;
}

function getOrCreate<Key, Value>(map: Map<Key, Value>, key: Key, create: () => Value): Value {
  if (!map.has(key)) map.set(key, create());
  return map.get(key) as Value;
}

/**
 * Creates the IR of what a program reaches: one function or class per combination of type
 * arguments, and a virtual method only if it is called and its class is created.
 */
export class Generator {
  /** Structs whose fields change after construction. The others need no copying. */
  readonly mutatedStructs = new Set<TypeDefinition>();
  readonly nativeClasses: NonNullable<IrProgram['nativeClasses']> = {};
  private readonly pendingWork: (() => void)[] = [];
  private readonly functions = new Map<MethodSymbol, Map<string, IrFunction>>();
  private readonly selectors = new Map<MethodSymbol, Map<string, Member>>();
  private readonly dispatchGroups = new Map<NamedType, DispatchGroup>();
  private readonly classes = new Map<NamedType, IrClass>();
  private readonly testedTypes = new Set<NamedType>();
  private readonly staticStorages = new Map<NamedType, StaticStorage | null>();
  private readonly staticVariables = new Map<FieldSymbol, Map<NamedType, Variable>>();
  private readonly adapters = new Map<MethodSymbol, Map<string, IrFunction>>();

  constructor(
    readonly compilation: Compilation,
    private readonly binders: BodyBinders,
  ) {}

  getFunction(requested: MethodInstance): IrFunction {
    const instance = this.compilation.dialect.hasErasedGenerics
      ? {
          member: requested.member,
          owner: this.normalizeType(requested.owner),
          typeArguments: requested.member.typeParameters,
        }
      : requested;
    const instances = getOrCreate(
      this.functions,
      instance.member,
      () => new Map<string, IrFunction>(),
    );
    return getOrCreate(
      instances,
      getTypeListKey([instance.owner, ...instance.typeArguments]),
      () => {
        if (instances.size > MAX_INSTANTIATIONS_PER_METHOD) throw new ComplexityLimitExceeded();
        const target: IrFunction = { parameters: [], body: [] };
        this.pendingWork.push(() => this.binders.bindMethod(this, instance, target));
        return target;
      },
    );
  }

  /** Returns one function per method and types, so that delegates made from it compare equal. */
  getAdapter(method: MethodSymbol, types: readonly Type[], create: () => IrFunction): IrFunction {
    return getOrCreate(
      getOrCreate(this.adapters, method, () => new Map<string, IrFunction>()),
      getTypeListKey(types),
      create,
    );
  }

  getSelector({ member, owner, typeArguments }: MethodInstance): Member {
    const method = getRootMethod(member);
    const groupKey = this.getDispatchKey(
      listNamedSupertypes(owner).find((type) => type.definition === method.owner) ?? owner,
    );
    return getOrCreate(
      getOrCreate(this.selectors, method, () => new Map<string, Member>()),
      getTypeListKey([groupKey, ...typeArguments]),
      () => {
        const entry = { selector: {}, method, typeArguments };
        const group = this.getDispatchGroup(groupKey);
        group.selectors.push(entry);
        for (const implementer of group.classes) this.scheduleVirtualMethod(implementer, entry);
        return entry.selector;
      },
    );
  }

  /** For a primitive or an enum, returns the class of its box. */
  getClass(requested: NamedType): IrClass {
    const type = this.normalizeType(requested);
    const existing = this.classes.get(type);
    if (existing) return existing;
    const baseType = getBaseType(type);
    const irClass = createClass(this.compilation.dialect.getRuntimeTypeName(type));
    this.classes.set(type, irClass);
    irClass.base = baseType && this.getClass(baseType.canonical as NamedType);
    if (isPrimitive(type))
      irClass.fields.push({ member: BOXED_VALUE, initialValue: this.getDefaultValue(type) });
    for (const field of type.definition.members.fields.filter(({ isStatic }) => !isStatic)) {
      const fieldType = substituteType(field.type, getSubstitution(type)).canonical;
      irClass.fields.push({
        member: field.member,
        initialValue: this.getDefaultValue(fieldType),
        valueClass: this.findValueClass(fieldType),
      });
    }
    const nativeKind = type.definition.role && NATIVE_KINDS[type.definition.role];
    if (nativeKind) this.nativeClasses[nativeKind] = irClass;
    if (!type.definition.isAbstract || nativeKind) this.registerForDispatch(type);
    return irClass;
  }

  /** Like `getClass`, for a class that `isInstance` tests. */
  getTestedClass(type: NamedType): IrClass {
    if (type.definition.category === 'interface' || hasRole(type, 'arrayObject'))
      this.testedTypes.add(type);
    return this.getClass(type);
  }

  /** The class with which values of `type` are copied, if they are. */
  findValueClass(type: Type): IrClass | undefined {
    const valueType = stripNullable(type);
    return valueType.kind === 'named' && isObjectStruct(valueType)
      ? this.getClass(valueType)
      : undefined;
  }

  getDefaultValue(type: Type): Expression {
    const numericType = findNumericType(type);
    if (numericType) return createNumber(0, numericType);
    if (hasRole(type, 'boolean')) return FALSE;
    return type.kind === 'named' && isObjectStruct(type)
      ? { kind: 'newObject', class: this.getClass(type) }
      : NULL;
  }

  /** Returns the expression that runs the static initializers of `type` once, if it has any. */
  findStaticHolder(requested: NamedType): Expression | null {
    const type = this.normalizeType(requested);
    const storage = getOrCreate(this.staticStorages, type, () => {
      const { fields, byName } = type.definition.members;
      const needsInitializer = (field: FieldSymbol) =>
        field.isStatic &&
        !field.isConstant &&
        (field.initializer || isObjectStruct(field.type) || field.type.isOpen);
      if (!byName.has(STATIC_CONSTRUCTOR_NAME) && !fields.some(needsInitializer)) return null;
      const created: StaticStorage = {
        holder: { storage: 'global' },
        initializer: { parameters: [], body: [] },
      };
      this.pendingWork.push(() => this.binders.bindStaticInitializer(this, type, created));
      return created;
    });
    return (
      storage &&
      createLogical('??', readVariable(storage.holder), callFunction(storage.initializer))
    );
  }

  getStaticField(field: FieldSymbol, owner: NamedType): Place {
    const holder = this.findStaticHolder(owner);
    if (holder) return readField(holder, field.member);
    return readVariable(
      getOrCreate(
        getOrCreate(this.staticVariables, field, () => new Map<NamedType, Variable>()),
        owner,
        () => {
          const initial = this.getDefaultValue(field.type.canonical);
          return {
            storage: 'global',
            initialValue: initial.kind === 'constant' ? initial.value : null,
          };
        },
      ),
    );
  }

  /** Binds what was requested so far, and leaves what that requests for later. */
  bindRequested(): void {
    for (const bind of this.pendingWork.splice(0)) bind();
  }

  /** Binds everything that was requested, and whatever that requests. */
  finish(): void {
    while (this.pendingWork.length > 0) this.bindRequested();
    for (const [type, irClass] of this.classes) {
      for (const tested of this.testedTypes)
        if (isSubtype(this.compilation, toWrittenType(type), toWrittenType(tested)))
          irClass.interfaces.push(this.getClass(tested));
      irClass.isImmutable = !this.isMutable(type);
    }
  }

  private normalizeType(type: NamedType): NamedType {
    const isErased = this.compilation.dialect.hasErasedGenerics && !hasRole(type, 'arrayObject');
    return isErased ? this.compilation.eraseType(type) : type;
  }

  private isMutable(type: Type): boolean {
    if (type.kind !== 'named' || !isObjectStruct(type)) return false;
    return (
      this.mutatedStructs.has(type.definition) ||
      type.definition.members.fields.some(
        (field) =>
          !field.isStatic &&
          isObjectStruct(substituteType(field.type, getSubstitution(type))) &&
          this.isMutable(substituteType(field.type, getSubstitution(type))),
      )
    );
  }

  /** Types that variance converts into each other share their selectors. */
  private getDispatchKey({ definition, typeArguments }: NamedType): NamedType {
    const { hasErasedGenerics } = this.compilation.dialect;
    const isShared = (argument: Type, index: number) =>
      hasErasedGenerics ||
      (definition.typeParameters[index].variance !== null && isReferenceType(argument));
    return constructType(
      definition,
      typeArguments.map((argument, index) =>
        isShared(argument, index) ? this.compilation.getRole('object') : argument.canonical,
      ),
    );
  }

  private getDispatchGroup(key: NamedType): DispatchGroup {
    return getOrCreate(this.dispatchGroups, key, () => ({ classes: [], selectors: [] }));
  }

  private registerForDispatch(type: NamedType): void {
    for (const supertype of listNamedSupertypes(type)) {
      const group = this.getDispatchGroup(this.getDispatchKey(supertype));
      group.classes.push({ type, supertype });
      for (const entry of group.selectors) this.scheduleVirtualMethod({ type, supertype }, entry);
    }
  }

  private scheduleVirtualMethod(
    { type, supertype }: DispatchGroup['classes'][number],
    { selector, method, typeArguments }: DispatchGroup['selectors'][number],
  ): void {
    this.pendingWork.push(() => {
      const implementation = findImplementation(type, { member: method, owner: supertype });
      const [closure] = type.definition.members.byName.get(CLOSURE_FIELD_NAME) ?? [];
      if (implementation?.member.isAbstract && closure?.kind === 'field') {
        this.getClass(type).virtualMethods.set(
          selector,
          createExpressionFunction(method.parameters.length + 1, (self, ...values) =>
            callClosure(readField(self, closure.member), ...values),
          ),
        );
      }
      if (!implementation || implementation.member.isAbstract) return;
      const target = this.getFunction({
        ...implementation,
        owner: implementation.owner.canonical as NamedType,
        typeArguments,
      });
      const takesUnboxedReceiver =
        implementation.owner.definition === type.definition &&
        isPrimitive(type) &&
        !hasNativeBox(type);
      const unboxReceiver = () =>
        createExpressionFunction(method.parameters.length + 1, (box, ...values) =>
          callFunction(target, readField(box, BOXED_VALUE), ...values),
        );
      const bridge = this.compilation.dialect.rules?.findBridge(
        this,
        method,
        implementation.member,
        target,
      );
      this.getClass(type).virtualMethods.set(
        selector,
        takesUnboxedReceiver ? unboxReceiver() : (bridge ?? target),
      );
    });
  }
}
