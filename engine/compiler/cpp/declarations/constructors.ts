import {
  callLibrary,
  createIf,
  createLocal,
  declareVariable,
  evaluate,
  readField,
  readVariable,
  TRUE,
} from '../../ir/builders';
import type { Expression, Statement } from '../../ir/nodes';
import { createNot } from '../../ir/operations';
import { bindArguments } from '../expressions/bindExpression';
import {
  constructInPlace,
  initialize,
  callInheritedConstructor,
} from '../expressions/initialization';
import {
  bindFullExpression,
  destroyObject,
  getDestructor,
  needsDestruction,
  guardTemporaries,
  isPartOfTemporary,
  failTemporaryMember,
} from '../expressions/lifetimes';
import { getFieldOperand } from '../expressions/names';
import { assignMemberwise } from '../expressions/operators';
import type { Context } from '../model/Compilation';
import { fail } from '../model/Compilation';
import type { Operand } from '../model/operands';
import type { ClassSymbol, FieldSymbol, FunctionSymbol } from '../model/symbols';
import { setConst } from '../model/types';
import { bindStatements, getLocation } from '../statements/bindStatement';
import type { FunctionNode, Initializer } from '../syntax/syntaxTree';
import { requestFunction } from './functionBodies';
import { resolveType } from './resolveType';
import { classifyTransfer } from './specialMembers';
import { storeMember, isStoredIn } from './unions';

// A constructor takes the object, its arguments and `isSubobject`, and returns the object. A
// destructor takes the object and `isSubobject`. Only a complete object handles its virtual bases.

function getSelf(context: Context): { self: Operand; owner: ClassSymbol } {
  const { self } = context;
  return self?.type.kind === 'class'
    ? { self, owner: self.type.symbol }
    : fail(context, 'misplacedKeyword', { keyword: 'default' });
}

function listBases({ virtualBases, bases }: ClassSymbol): ClassSymbol[] {
  return [
    ...virtualBases,
    ...bases.filter(({ isVirtual }) => !isVirtual).map(({ symbol }) => symbol),
  ];
}

function viewAsBase(operand: Operand, base: ClassSymbol): Operand {
  return { ...operand, type: setConst(base.type, operand.type.isConst) };
}

/** The parameter of a defaulted copy or move, in the category that selects the same for the members. */
function findTransferSource(
  context: Context,
  symbol: FunctionSymbol,
  [source]: Operand[],
): Operand | null {
  const transfer = symbol.node.specifiers.has('default') && classifyTransfer(context, symbol);
  return transfer ? { ...source, category: transfer === 'move' ? 'xvalue' : 'lvalue' } : null;
}

/** While a constructor or destructor runs, a virtual call goes to its own class. */
function dispatchAsOwner(
  context: Context,
  body: Statement[],
  isSubobject: Expression,
): Statement[] {
  const { self, owner } = getSelf(context);
  if (body.length === 0 || owner.overriders.size === 0) return body;
  context.compilation.allocatedClasses.add(owner);
  const previous = createLocal();
  const replaceClass = (value: Expression) =>
    callLibrary('replaceClass', self.code, value, isSubobject);
  return [
    declareVariable(previous, replaceClass({ kind: 'classValue', class: owner.irClass })),
    { kind: 'try', body, finalizer: [evaluate(replaceClass(readVariable(previous)))] },
  ];
}

function destroyPart(
  context: Context,
  part: ClassSymbol | FieldSymbol,
  isSubobject: Expression,
): Statement[] {
  const { self, owner } = getSelf(context);
  if (!needsDestruction(context, part.type)) return [];
  if ('member' in part)
    return [evaluate(destroyObject(context, part.type, readField(self.code, part.member)))];
  const call = evaluate({
    kind: 'call',
    target: requestFunction(context, getDestructor(part)),
    arguments: [self.code, TRUE],
  });
  return [owner.virtualBases.includes(part) ? createIf(createNot(isSubobject), [call]) : call];
}

/** Runs `cleanup` if `body` throws. */
function guardConstruction(body: Statement[], cleanup: Statement[]): Statement[] {
  if (cleanup.length === 0 || body.length === 0) return body;
  const variable = createLocal();
  return [
    {
      kind: 'try',
      body,
      handler: {
        variable,
        body: [...cleanup, evaluate({ kind: 'throw', operand: readVariable(variable) })],
      },
    },
  ];
}

function collectMemberInitializers(
  context: Context,
  node: FunctionNode,
): Map<ClassSymbol | FieldSymbol, Initializer> {
  const { owner } = getSelf(context);
  return new Map(
    node.memberInitializers.map(
      ({ name, initializer }): [ClassSymbol | FieldSymbol, Initializer] => {
        const { text, token } = name.last;
        context.compilation.moveSite(token);
        const field =
          owner.fields.find((candidate) => candidate.name === text) ??
          owner.scope.symbols.get(text);
        if (field?.kind === 'field') return [field, initializer];
        const { key } = resolveType(context, { kind: 'namedType', name });
        return [
          [owner, ...listBases(owner)].find(({ type }) => type.key === key) ??
            fail(context, 'unknownMember', { type: owner.name, name: text }),
          initializer,
        ];
      },
    ),
  );
}

/** Initializes `field` of the object `context.self` from its default member initializer, if any. */
export function initializeFieldByDefault(context: Context, field: FieldSymbol): Expression {
  const initializer = field.node?.initializer;
  const inner = { ...context, scope: field.membership.owner.scope };
  return initialize(
    inner,
    field.type,
    initializer ? bindArguments(inner, initializer.arguments) : [],
    initializer?.style ?? 'direct',
  );
}

export function bindConstructorBody(
  context: Context,
  symbol: FunctionSymbol,
  node: FunctionNode,
  operands: Operand[],
  isSubobject: Expression,
): Statement[] {
  const { self, owner } = getSelf(context);
  const source = findTransferSource(context, symbol, operands);
  const initializers = collectMemberInitializers(context, node);
  if (node.body) context.compilation.moveSite(node.token);

  function initializePart(part: ClassSymbol | FieldSymbol): Expression {
    const initializer = initializers.get(part);
    const style = initializer?.style ?? 'direct';
    const values = initializer ? bindArguments(context, initializer.arguments) : [];
    if ('member' in part) {
      if (source) values.push(getFieldOperand(source, part));
      const value =
        initializer || source
          ? initialize(context, part.type, values, style)
          : initializeFieldByDefault(context, part);
      if (part.type.kind === 'reference' && isPartOfTemporary(value)) failTemporaryMember(context);
      return storeMember(self.code, part, value);
    }
    if (source) values.push(viewAsBase(source, part));
    if (symbol.inherited?.membership?.owner === part)
      return callInheritedConstructor(context, symbol.inherited, operands, self.code);
    return constructInPlace(
      context,
      part,
      values,
      style,
      self.code,
      part === owner ? isSubobject : TRUE,
    );
  }

  const isDelegating = initializers.has(owner);
  const bindStep = (part: ClassSymbol | FieldSymbol) => {
    const location = node.body ? getLocation(node.token) : undefined;
    const statement: Statement = {
      kind: 'block',
      body: guardTemporaries(context, () => [
        { ...evaluate(bindFullExpression(context, () => initializePart(part))), location },
      ]),
    };
    return {
      statement: owner.virtualBases.some((base) => base === part)
        ? createIf(createNot(isSubobject), [statement])
        : statement,
      cleanup: destroyPart(context, part, isSubobject),
    };
  };
  const nestSteps = (steps: ReturnType<typeof bindStep>[], body: Statement[]) =>
    steps.reduceRight(
      (rest, { statement, cleanup }) => [statement, ...guardConstruction(rest, cleanup)],
      body,
    );
  const baseSteps = (isDelegating ? [owner] : listBases(owner)).map(bindStep);
  const unionMembers = [...initializers.keys()].flatMap((part) =>
    'member' in part && part.readFrom ? [part] : [],
  );
  const fieldSteps = isDelegating
    ? []
    : owner.fields
        .flatMap((field) => [field, ...unionMembers.filter((member) => isStoredIn(member, field))])
        .map(bindStep);
  const body = nestSteps(fieldSteps, bindStatements(context, node.body ?? []));
  return [
    ...nestSteps(
      baseSteps,
      context.frame.exposesThis ? dispatchAsOwner(context, body, isSubobject) : body,
    ),
    { kind: 'return', value: self.code },
  ];
}

export function bindDestructorBody(
  context: Context,
  node: FunctionNode,
  isSubobject: Expression,
): Statement[] {
  const { owner } = getSelf(context);
  const appendDestruction = (
    body: Statement[],
    parts: (ClassSymbol | FieldSymbol)[],
  ): Statement[] => {
    const finalizer = [...parts]
      .reverse()
      .flatMap((part) => destroyPart(context, part, isSubobject));
    return body.length > 0 && finalizer.length > 0
      ? [{ kind: 'try', body, finalizer }]
      : [...body, ...finalizer];
  };
  // Any of this code can reach the object through a pointer that was stored earlier.
  const body = appendDestruction(bindStatements(context, node.body ?? []), owner.fields);
  return appendDestruction(dispatchAsOwner(context, body, isSubobject), listBases(owner));
}

export function bindDefaultedAssignment(
  context: Context,
  symbol: FunctionSymbol,
  operands: Operand[],
): Statement[] {
  const { self, owner } = getSelf(context);
  const source =
    (symbol.name === 'operator=' && findTransferSource(context, symbol, operands)) ||
    fail(context, 'misplacedKeyword', { keyword: 'default' });
  const pairs = [
    ...owner.bases.map((base) => [viewAsBase(self, base.symbol), viewAsBase(source, base.symbol)]),
    ...owner.fields.map((field) => [getFieldOperand(self, field), getFieldOperand(source, field)]),
  ];
  if (owner.fields.some(({ type }) => type.kind === 'reference'))
    fail(context, 'cppDeletedFunction', { name: `${owner.name}::operator=` });
  return [
    ...pairs.map(([target, value]) =>
      evaluate(bindFullExpression(context, () => assignMemberwise(context, target, value))),
    ),
    { kind: 'return', value: self.code },
  ];
}
