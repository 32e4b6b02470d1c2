import type { BlockScope, Local } from '../../blocks/blockScope';
import { extendScope, findDeclaredLocal, findLocal, isWritable } from '../../blocks/blockScope';
import { getTextConstant } from '../../blocks/blockTree';
import type { BlockDeclaration } from '../../blocks/declarations/BlockDeclaration';
import type { Block } from '../../project/records/blocks';
import {
  convertExpression,
  createCheckedConstant,
  createDefaultValue,
  createGameplayCall,
  createOperation,
} from './checkedExpressions';
import type {
  CheckedBranch,
  CheckedExpression,
  CheckedStatement,
  StatementContent,
} from './checkedNodes';
import { canCompleteLast } from './controlFlow';
import { ExpressionChecker } from './ExpressionChecker';

/** Checks the statements of one script. */
export class StatementChecker extends ExpressionChecker {
  hasWait = false;
  private loopDepth = 0;

  /** Blocks that can never run get a warning and are left out. */
  checkStatements(outerScope: BlockScope, blocks: readonly Block[]): CheckedStatement[] {
    const statements: CheckedStatement[] = [];
    let scope = outerScope;
    // The branches of the `if` that an `elseIf` or an `else` may continue. A disabled branch is never taken.
    let openBranches: CheckedBranch[] | null = null;
    for (const block of blocks) {
      const { id: blockId, type, comment } = block;
      if (type === 'if') openBranches = [];
      else if (type !== 'elseIf' && type !== 'else' && type !== 'comment' && !block.isDisabled)
        openBranches = null;
      if (block.isDisabled) continue;
      if (type === 'comment') {
        statements.push({ kind: 'comment', blockId, comment: getTextConstant(block, 'text') });
        continue;
      }
      if (!openBranches?.length && !canCompleteLast(statements)) {
        this.reportProblem(block, 'blockUnreachable', {}, 'warning');
        break;
      }
      const declaration = this.findDeclaration(scope, block);
      if (!declaration) continue;
      if (openBranches) {
        if (openBranches.length === 0)
          statements.push({ kind: 'if', blockId, branches: openBranches });
        openBranches.push(this.checkBranch(scope, block, declaration, openBranches.length === 0));
        if (type === 'else') openBranches = null;
        continue;
      }
      const content = this.checkStatement(scope, block, declaration);
      if (content) statements.push({ ...content, blockId, comment });
      if (content?.kind === 'declare') scope = extendScope(scope, content.local);
    }
    return statements;
  }

  private checkBranch(
    scope: BlockScope,
    block: Block,
    { slots: [slot] }: BlockDeclaration,
    isFirst: boolean,
  ): CheckedBranch {
    const condition = slot
      ? this.checkSlot(scope, block, slot)
      : isFirst
        ? createCheckedConstant(true)
        : null;
    return {
      blockId: block.id,
      comment: block.comment,
      condition,
      body: this.checkStatements(scope, block.children),
    };
  }

  private checkStatement(
    scope: BlockScope,
    block: Block,
    declaration: BlockDeclaration,
  ): StatementContent | undefined {
    const checkSlot = (index: number) => this.checkSlot(scope, block, declaration.slots[index]);
    const returnType = scope.script.recordType === 'customBlock' ? scope.script.returnType : null;
    switch (block.type) {
      case 'elseIf':
      case 'else':
        this.reportProblem(block, 'blockElseWithoutIf');
        return undefined;
      case 'wait':
        return this.createWait(block, checkSlot(0));
      case 'waitFrame':
        return this.createWait(block, null);
      case 'waitUntil':
        return {
          kind: 'while',
          condition: createOperation('not', 'boolean', checkSlot(0)),
          body: [this.createWait(block, null)],
        };
      case 'forever': {
        const body = this.checkLoopBody(scope, block);
        return {
          kind: 'while',
          condition: createCheckedConstant(true),
          body: canCompleteLast(body) ? [...body, this.createWait(block, null)] : body,
        };
      }
      case 'while':
        return { kind: 'while', condition: checkSlot(0), body: this.checkLoopBody(scope, block) };
      case 'repeat':
        return { kind: 'repeat', count: checkSlot(0), body: this.checkLoopBody(scope, block) };
      case 'forRange': {
        const local = this.declareLocal(scope, block);
        return {
          kind: 'forRange',
          local,
          first: checkSlot(1),
          last: checkSlot(2),
          body: this.checkLoopBody(extendScope(scope, local), block),
        };
      }
      case 'forEachTagged':
      case 'forEachItem': {
        const local = this.declareLocal(scope, block);
        const list =
          block.type === 'forEachItem'
            ? checkSlot(1)
            : createGameplayCall('listByTag', checkSlot(1));
        return {
          kind: 'forEach',
          local,
          list,
          body: this.checkLoopBody(extendScope(scope, local), block),
        };
      }
      case 'break':
        if (this.loopDepth > 0) return { kind: 'break' };
        this.reportProblem(block, 'blockBreakOutsideLoop');
        return undefined;
      case 'stop':
        return { kind: 'return', value: returnType && createDefaultValue(returnType) };
      case 'return':
        return {
          kind: 'return',
          value: returnType ? checkSlot(0) : this.reportProblem(block, 'blockReturnMisplaced'),
        };
      case 'declareLocal': {
        const local = this.declareLocal(scope, block);
        return { kind: 'declare', local, value: convertExpression(checkSlot(1), local.type) };
      }
      case 'setVariable':
      case 'changeVariable':
      case 'setLocal':
      case 'changeLocal':
        return this.checkAssignment(scope, block, declaration);
      default:
        if (declaration.shape === 'action')
          return { kind: 'evaluate', expression: this.checkCall(scope, block, declaration) };
        this.reportProblem(block, 'blockMisplaced');
        return undefined;
    }
  }

  private checkAssignment(
    scope: BlockScope,
    block: Block,
    { slots }: BlockDeclaration,
  ): StatementContent | undefined {
    const target = this.checkStorage(scope, block, slots[0]);
    const isIncrement = slots[1].type === 'number';
    if (target?.kind === 'local' && !isWritable(target.local))
      this.reportProblem(block, 'blockLocalReadOnly', { name: target.local.name });
    if (target?.kind === 'local' && isIncrement && target.local.type !== 'number')
      this.reportProblem(block, 'blockTypeMismatch');
    return (
      target && {
        kind: 'assign',
        target,
        value: this.checkSlot(scope, block, slots[1]),
        isIncrement,
      }
    );
  }

  private declareLocal(scope: BlockScope, block: Block): Local {
    const local = findDeclaredLocal(scope, block) as Local;
    if (!local.name) this.reportProblem(block, 'blockSlotEmpty');
    if (findLocal(scope, local.name))
      this.reportProblem(block, 'blockLocalTaken', { name: local.name });
    return local;
  }

  private checkLoopBody(scope: BlockScope, loop: Block): CheckedStatement[] {
    this.loopDepth += 1;
    const body = this.checkStatements(scope, loop.children);
    this.loopDepth -= 1;
    return body;
  }

  private createWait(block: Block, seconds: CheckedExpression | null): CheckedStatement {
    this.hasWait = true;
    return { kind: 'wait', blockId: block.id, seconds };
  }
}
