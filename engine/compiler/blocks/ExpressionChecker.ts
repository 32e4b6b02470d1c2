import type { BlockScope } from '../../blocks/blockScope';
import { findLocal, findResultType, getSlotType } from '../../blocks/blockScope';
import { getTextConstant } from '../../blocks/blockTree';
import type {
  BlockDeclaration,
  SlotDeclaration,
  SlotType,
} from '../../blocks/declarations/BlockDeclaration';
import { SELF } from '../../blocks/declarations/BlockDeclaration';
import { resolveDeclaration } from '../../blocks/declarations/blockCatalog';
import { CUSTOM_CALL, findCodeSignature } from '../../blocks/declarations/callBlocks';
import { isOperatorKey } from '../../blocks/declarations/operatorBlocks';
import {
  isEmptyArgument,
  isReferenceMissing,
  RECORD_TYPE_BY_SLOT_TYPE,
} from '../../blocks/slotValues';
import {
  findConstantType,
  isAssignable,
  isVector,
  toExpressionType,
} from '../../blocks/valueTypes';
import type { ValueType } from '../../catalog/gameplayDeclarations';
import type { MessageParameters } from '../../i18n/messages';
import type { JsonValue } from '../../project/primitives';
import type { Block } from '../../project/records/blocks';
import type { DiagnosticCode, Problem } from '../diagnostics/DiagnosticList';
import {
  convertExpression,
  createCheckedConstant,
  createColorConstant,
  createGameplayCall,
  createOperation,
  createVectorConstant,
} from './checkedExpressions';
import type { CheckedExpression, CodeCall, Storage } from './checkedNodes';

/** Stands for an expression whose problem is already reported. */
const INVALID: CheckedExpression = { kind: 'constant', type: 'any', value: null };

/** Checks the slots of one script's blocks, and collects its problems and calls. */
export class ExpressionChecker {
  readonly problems: Problem[] = [];
  readonly calleeIds = new Set<string>();
  readonly codeCalls: CodeCall[] = [];
  private readonly reportedIds = new Set<string>();

  /** Only a block's first problem is kept. */
  reportProblem(
    block: { id: string },
    code: DiagnosticCode,
    parameters: MessageParameters = {},
    severity: Problem['severity'] = 'error',
  ): CheckedExpression {
    if (!this.reportedIds.has(block.id))
      this.problems.push({ severity, code, parameters, location: { blockId: block.id } });
    this.reportedIds.add(block.id);
    return INVALID;
  }

  /** Reports a block that has no declaration. */
  findDeclaration(scope: BlockScope, block: Block): BlockDeclaration | undefined {
    const declaration = resolveDeclaration(scope.reader, block);
    if (!declaration)
      this.reportProblem(
        block,
        block.type === CUSTOM_CALL ? 'blockCalleeDeleted' : 'blockUnknown',
        { type: block.type },
      );
    return declaration;
  }

  /** Returns the slot's value, converted to the slot's type unless that is `storable`. */
  checkSlot(scope: BlockScope, block: Block, slot: SlotDeclaration): CheckedExpression {
    const type = getSlotType(scope, block, slot);
    const value = this.checkArgument(scope, block, slot, type);
    if (value === INVALID) return value;
    if (!isAssignable(value.type, type === 'option' && value.kind === 'constant' ? 'text' : type))
      return this.reportProblem(block, 'blockTypeMismatch');
    return type === 'storable' ? value : convertExpression(value, toExpressionType(type));
  }

  /** Resolves the `variable` or `local` slot of a block. */
  checkStorage(scope: BlockScope, block: Block, slot: SlotDeclaration): Storage | undefined {
    const reference = getTextConstant(block, slot.name);
    const variable = scope.reader.findRecord('variable', reference);
    const local = findLocal(scope, reference);
    if (!reference) this.reportProblem(block, 'blockSlotEmpty');
    else if (slot.type === 'local' && local) return { kind: 'local', local };
    else if (slot.type === 'local')
      this.reportProblem(block, 'blockLocalUnknown', { name: reference });
    else if (!variable) this.reportProblem(block, 'blockTargetDeleted');
    else if (slot.variableTypes?.includes(variable.type) === false)
      this.reportProblem(block, 'blockTypeMismatch');
    else return { kind: 'variable', variable };
    return undefined;
  }

  /** Checks an expression block, or an action that is a call. */
  checkCall(scope: BlockScope, block: Block, { key, slots }: BlockDeclaration): CheckedExpression {
    const type = findResultType(scope, block) ?? 'any';
    if (key === 'getVariable' || key === 'getLocal') {
      const storage = this.checkStorage(scope, block, slots[0]);
      return storage ? { ...storage, type } : INVALID;
    }
    const operands = slots.map((slot) => this.checkSlot(scope, block, slot));
    if (key === 'getElement') return operands[0];
    if (key === 'equal' || key === 'notEqual')
      return createOperation(key, type, ...this.unifyOperands(block, operands));
    if (key === 'makeColor') operands.push(createCheckedConstant(1));
    if (isOperatorKey(key)) return createOperation(key, type, ...operands);
    if (key === CUSTOM_CALL) {
      const customBlock = scope.reader.getRecord('customBlock', getTextConstant(block, 'callee'));
      this.calleeIds.add(customBlock.id);
      return { kind: 'customCall', type, customBlock, operands };
    }
    const signature = findCodeSignature(block);
    if (!signature) return createGameplayCall(key, ...operands);
    this.codeCalls.push({ blockId: block.id, signature });
    return { kind: 'codeCall', type, signature, operands };
  }

  /** The right operand already has the left one's type. An `any` is compared as the other's type, or as text. */
  private unifyOperands(block: Block, [left, right]: CheckedExpression[]): CheckedExpression[] {
    if (left.type === 'vector' || left.type === 'color')
      return [this.reportProblem(block, 'blockTypeMismatch'), INVALID];
    if (left.type !== 'any') return [convertExpression(left, right.type), right];
    const operand = right.kind === 'convert' ? right.operand : right;
    const type =
      operand.type === 'any' ? 'text' : operand.type === 'integer' ? 'number' : operand.type;
    return [convertExpression(left, type), convertExpression(operand, type)];
  }

  private checkArgument(
    scope: BlockScope,
    block: Block,
    slot: SlotDeclaration,
    type: SlotType,
  ): CheckedExpression {
    const argument = block.args[slot.name];
    if (isEmptyArgument(argument, type)) {
      if (!slot.isOptional) return this.reportProblem(block, 'blockSlotEmpty');
      return slot.default === undefined
        ? { kind: 'constant', type: toExpressionType(type), value: type === 'element' ? null : '' }
        : this.checkConstant(scope, block, slot, type, slot.default);
    }
    if ('value' in argument) return this.checkConstant(scope, block, slot, type, argument.value);
    const declaration = this.findDeclaration(scope, argument.block);
    if (!declaration) return INVALID;
    const hasResult = declaration.shape === 'expression' || declaration.returns;
    return hasResult && !slot.isConstant
      ? this.checkCall(scope, argument.block, declaration)
      : this.reportProblem(block, 'blockTypeMismatch');
  }

  private checkConstant(
    scope: BlockScope,
    block: Block,
    slot: SlotDeclaration,
    slotType: SlotType,
    value: JsonValue,
  ): CheckedExpression {
    const type = findConstantType(value, slotType);
    if (isVector(value)) return createVectorConstant(value);
    if (typeof value === 'object' || slot.options?.includes(String(value)) === false)
      return this.reportProblem(block, 'blockTypeMismatch');
    if (typeof value !== 'string') return createCheckedConstant(value);
    if (type === 'color') return createColorConstant(value);
    if (isReferenceMissing(scope, slotType, value))
      return this.reportProblem(
        block,
        value === SELF ? 'blockSceneHasNoSelf' : 'blockTargetDeleted',
      );
    if (type === 'element')
      return value === SELF
        ? { kind: 'self', type }
        : { kind: 'element', type, element: scope.reader.getRecord('element', value) };
    return {
      kind: 'constant',
      type: 'text',
      value,
      referenceType: RECORD_TYPE_BY_SLOT_TYPE[slotType] && (slotType as ValueType),
    };
  }
}
