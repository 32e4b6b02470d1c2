import { createLocal, declareVariable, readVariable } from '../../ir/builders';
import { hoistDeclarations } from '../../ir/hoistDeclarations';
import type { IrFunction, Statement } from '../../ir/nodes';
import { createMethodSymbol } from '../declarations/declareMembers';
import { isImplicitType } from '../declarations/TypeResolver';
import {
  ComplexityLimitExceeded,
  extendSubstitution,
  getTypeListKey,
  isObjectStruct,
} from '../symbols/types';
import type { LocalDeclaration, MethodSyntax } from '../syntaxTree';
import type { Binder } from './Binder';
import { bindConstant } from './constants';
import { bindMethodInto } from './functionBodies';
import type { LocalFunction, Value } from './operands';
import { createValue } from './operands';

const MAX_LOCAL_INSTANTIATIONS = 100;

function inferInitialValue(
  binder: Binder,
  { name, initializer }: LocalDeclaration['variables'][number],
): Value {
  const value = initializer && binder.bindValue(initializer);
  if (!value || value.type.kind === 'null' || value.type.kind === 'void')
    return binder.fail(name, 'cannotInferType');
  return binder.convert(value, value.type, name);
}

/** Returns the statements of one variable, and its value. */
export function bindLocalVariable(
  binder: Binder,
  modifier: LocalDeclaration['modifier'],
  syntax: LocalDeclaration['variables'][number],
): { statements: Statement[]; value: Value } {
  const { name, initializer } = syntax;
  const storage = modifier && initializer ? 'readOnly' : 'variable';
  if (isImplicitType(syntax.type)) {
    const { type, code } = inferInitialValue(binder, syntax);
    const variable = binder.declareLocal(name, type, storage);
    return {
      statements: [declareVariable(variable, code)],
      value: createValue(type, readVariable(variable), 'variable'),
    };
  }
  const type = binder.resolveType(syntax.type);
  if (modifier === 'const') {
    const value = createValue(
      type,
      initializer
        ? bindConstant(binder, initializer, type)
        : binder.fail(name, 'constantRequired').code,
      'readOnly',
    );
    binder.declareValue(name, value);
    return { statements: [], value };
  }
  const code = initializer ? binder.bindConverted(initializer, type) : binder.getDefaultValue(type);
  const isConstantVariable =
    binder.dialect.rules &&
    storage === 'readOnly' &&
    code.kind === 'constant' &&
    code.value !== null;
  if (isConstantVariable) {
    const value = createValue(type, code, storage);
    binder.declareValue(name, value);
    return { statements: [], value };
  }
  const variable = binder.declareLocal(name, type, storage);
  const statement = declareVariable(variable, code);
  // A struct can be assigned field by field, which the flow analysis does not follow.
  if (!initializer && !isObjectStruct(type) && !binder.context.isLibrary)
    binder.state.unassignedVariables.add(variable);
  return { statements: [statement], value: createValue(type, readVariable(variable), 'variable') };
}

/** Wraps `body` in a try statement, keeping its variables visible to the block's local functions. */
export function protectWithFinalizer(body: Statement[], finalizer: Statement[]): Statement[] {
  const declarations: Statement[] = [];
  const assignments = hoistDeclarations(body, declarations);
  return [...declarations, { kind: 'try', body: assignments, finalizer }];
}

/**
 * The local functions of one block. They are declared at its start and bound at its end, so they
 * see each other and all of its variables.
 */
export class LocalFunctions {
  private readonly declarations: Statement[] = [];
  private readonly pendingBodies: (() => void)[] = [];

  constructor(private readonly binder: Binder) {}

  declareFunction(syntax: MethodSyntax): void {
    const { binder } = this;
    const { scope, environment } = binder;
    const method = createMethodSymbol(binder.compilation, syntax, binder.context);
    if (!syntax.body) binder.fail(syntax.name, 'missingBody', { name: method.name });
    const closures = new Map<string, ReturnType<LocalFunction['getClosure']>>();
    const getClosure: LocalFunction['getClosure'] = (typeArguments) => {
      const key = getTypeListKey(typeArguments);
      const existing = closures.get(key);
      if (existing) return existing;
      if (closures.size > MAX_LOCAL_INSTANTIATIONS) throw new ComplexityLimitExceeded();
      const variable = createLocal();
      const target: IrFunction = { parameters: [], body: [] };
      const isDry = typeArguments.some((type) => type.isOpen);
      const changes = {
        context: method.context,
        substitution: extendSubstitution(
          environment.substitution,
          method.typeParameters,
          typeArguments,
        ),
        generator: isDry ? environment.dryGenerator : environment.generator,
      };
      this.pendingBodies.push(() =>
        bindMethodInto(binder.createNested(method.returnType, changes, scope), method, target),
      );
      if (!isDry) this.declarations.push(declareVariable(variable, { kind: 'closure', target }));
      closures.set(key, readVariable(variable));
      return readVariable(variable);
    };
    getClosure(method.typeParameters);
    binder.declareSymbol({
      kind: 'function',
      name: syntax.name,
      method,
      owner: binder.enclosingType.selfType,
      declaringFunction: binder.state,
      getClosure,
    });
  }

  /** Binds the bodies, and returns the statements that start the block. */
  finish(): Statement[] {
    for (let index = 0; index < this.pendingBodies.length; index++) this.pendingBodies[index]();
    return this.declarations;
  }
}
