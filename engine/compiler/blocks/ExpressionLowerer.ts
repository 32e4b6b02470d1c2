import type { Local } from '../../blocks/blockScope';
import type { VariableRecord } from '../../project/records/variable';
import {
  callFunction,
  callLibrary,
  createAssignment,
  createConstant,
  createLocal,
  declareVariable,
  dereference,
  readVariable,
} from '../ir/builders';
import type { Expression, IrFunction, Place, Statement, Variable } from '../ir/nodes';
import { convertNumber } from '../ir/operations';
import type { CheckedExpression, Storage } from './checkedNodes';
import { copyVector, lowerOperator } from './lowerOperator';

/** What a function's expressions refer to outside it. */
export interface LoweringEnvironment {
  /** The running script's element, or null. */
  self: Expression;
  /** Returns a place that starts as null and can keep the variable's slot between calls, if there is one. */
  findSlotCache(variable: VariableRecord): Place | undefined;
  getCustomBlock(customBlockId: string): IrFunction;
  getCodeFunction(name: string): IrFunction;
}

function evaluateOnce(cache: Place, value: Expression): Expression {
  return { kind: 'logical', operator: '??', left: cache, right: createAssignment(cache, value) };
}

/** Lowers the expressions of one function. */
export class ExpressionLowerer {
  /** Fetches the slot of each variable that the function uses. */
  protected readonly prologue: Statement[] = [];
  private readonly slotsByVariableId = new Map<string, Variable>();
  private readonly variablesByLocal = new Map<Local, Variable>();

  constructor(private readonly environment: LoweringEnvironment) {}

  getLocalVariable(local: Local): Variable {
    const variable = this.variablesByLocal.get(local) ?? createLocal();
    this.variablesByLocal.set(local, variable);
    return variable;
  }

  lowerExpression(node: CheckedExpression): Expression {
    const { environment } = this;
    switch (node.kind) {
      case 'constant':
        return createConstant(node.value);
      case 'variable':
      case 'local':
        return this.lowerStorage(node);
      case 'self':
        return environment.self;
      case 'element':
        return callLibrary('findElement', createConstant(node.element.id), environment.self);
      case 'convert': {
        const operand = this.lowerExpression(node.operand);
        return node.type === 'integer' ? convertNumber(operand, 'float64', 'int32') : operand;
      }
      case 'operator': {
        const result = lowerOperator(node.key, this.lowerOperands(node));
        // Blocks never change a vector or a colour, so a constant one is allocated once.
        const isConstantRecord =
          result.kind === 'record' && result.fields.every(({ value }) => value.kind === 'constant');
        return isConstantRecord
          ? evaluateOnce(readVariable({ storage: 'global' }), result)
          : result;
      }
      case 'gameplayCall': {
        const call: Expression = {
          kind: 'callGameplay',
          key: node.declaration.key,
          arguments: this.lowerOperands(node),
        };
        // The runtime reuses the vector that it returns.
        return node.type === 'vector' ? copyVector(call) : call;
      }
      case 'customCall': {
        const target = environment.getCustomBlock(node.customBlock.id);
        const call = callFunction(target, environment.self, ...this.lowerOperands(node));
        return target.isGenerator ? { kind: 'yield', operand: call, isDelegated: true } : call;
      }
      case 'codeCall':
        return callFunction(
          environment.getCodeFunction(node.signature.name),
          environment.self,
          ...this.lowerOperands(node),
        );
    }
  }

  protected lowerStorage(storage: Storage): Place {
    return storage.kind === 'local'
      ? readVariable(this.getLocalVariable(storage.local))
      : dereference(readVariable(this.getSlot(storage.variable)));
  }

  private lowerOperands({ operands }: { operands: CheckedExpression[] }): Expression[] {
    return operands.map((operand) => this.lowerExpression(operand));
  }

  private getSlot(variable: VariableRecord): Variable {
    const knownSlot = this.slotsByVariableId.get(variable.id);
    if (knownSlot) return knownSlot;
    const slot = createLocal();
    const cache = this.environment.findSlotCache(variable);
    const lookup = callLibrary(
      'getVariableSlot',
      createConstant(variable.id),
      this.environment.self,
    );
    this.prologue.push(declareVariable(slot, cache ? evaluateOnce(cache, lookup) : lookup));
    this.slotsByVariableId.set(variable.id, slot);
    return slot;
  }
}
