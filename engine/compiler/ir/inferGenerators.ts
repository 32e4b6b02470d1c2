import type { SourceLocation } from '../programInterface';
import type { Expression, IrClass, IrFunction, IrProgram, Statement } from './nodes';
import { visitExpressions } from './traversal';

interface CallSite {
  caller: IrFunction;
  call: Expression & { kind: 'call' };
  statement: Statement;
}

class CallGraph {
  readonly functions = new Set<IrFunction>();
  readonly callSites = new Map<IrFunction, CallSite[]>();
  /** Functions whose callers cannot be known, or expect a result at once. */
  readonly unwaitable = new Set<IrFunction>();
  readonly waiting = new Set<IrFunction>();
  private readonly classes = new Set<IrClass>();
  private readonly closures = new Set<IrFunction>();

  addUnwaitable(target: IrFunction): void {
    this.functions.add(target);
    this.unwaitable.add(target);
  }

  addClass(irClass: IrClass | null): void {
    for (let current = irClass; current && !this.classes.has(current); current = current.base) {
      this.classes.add(current);
      for (const target of current.virtualMethods.values()) this.addUnwaitable(target);
    }
  }

  /** The set grows while it is iterated. */
  visitAll(): void {
    for (const caller of this.functions) {
      if (caller.isGenerator && !this.closures.has(caller)) this.waiting.add(caller);
      visitExpressions(caller.body, (node, statement) => this.visit(caller, node, statement));
    }
  }

  private visit(caller: IrFunction, node: Expression, statement: Statement): void {
    if (node.kind === 'yield' && !caller.isGenerator) this.waiting.add(caller);
    if (node.kind === 'closure') this.closures.add(node.target);
    if (node.kind === 'closure' || node.kind === 'functionValue') this.addUnwaitable(node.target);
    if ('class' in node) this.addClass(node.class);
    if (node.kind !== 'call') return;
    this.functions.add(node.target);
    const sites = this.callSites.get(node.target) ?? [];
    sites.push({ caller, call: node, statement });
    this.callSites.set(node.target, sites);
  }
}

/**
 * Lets code wait without saying so. A function with a `yield` becomes a generator, and so does each
 * function that calls one directly, whose call becomes a delegated `yield`. Returns the location of
 * each call that would make a closure, a virtual method or a script's construction wait.
 */
export function inferGenerators(
  program: IrProgram,
  otherRoots: readonly IrFunction[] = [],
): (SourceLocation | undefined)[] {
  const graph = new CallGraph();
  for (const target of [
    ...otherRoots,
    ...program.scripts.flatMap(({ handlers }) => handlers.map((handler) => handler.target)),
  ])
    graph.functions.add(target);
  for (const target of [
    program.initialize,
    program.main,
    ...program.scripts.map(({ create }) => create),
  ])
    if (target) graph.addUnwaitable(target);
  for (const irClass of Object.values(program.nativeClasses ?? {})) graph.addClass(irClass);
  graph.visitAll();

  const violations: (SourceLocation | undefined)[] = [];
  const waitLocations = new Map<IrFunction, SourceLocation | undefined>();
  for (const target of graph.waiting) {
    target.isGenerator = true;
    for (const { caller, call, statement } of graph.callSites.get(target) ?? []) {
      const location = statement.location ?? waitLocations.get(target);
      if (graph.unwaitable.has(caller)) violations.push(location);
      else graph.waiting.add(caller);
      waitLocations.set(caller, location);
      if (call.kind === 'call')
        Object.assign(call, { kind: 'yield', isDelegated: true, operand: { ...call } });
    }
  }
  return violations;
}
