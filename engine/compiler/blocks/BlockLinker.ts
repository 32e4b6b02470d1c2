import type { VariableRecord } from '../../project/records/variable';
import {
  createAssignment,
  createClass,
  createIf,
  createLocal,
  declareVariable,
  evaluate,
  FALSE,
  NULL,
  readField,
  readVariable,
} from '../ir/builders';
import type {
  Expression,
  IrClass,
  IrFunction,
  IrScript,
  Member,
  Place,
  Statement,
} from '../ir/nodes';
import { createLogical, createNot } from '../ir/operations';
import type { SharedFunction } from '../languageFrontEnd';
import type { CheckedBlocks } from './checkBlocks';
import type { CheckedCustomBlock, CheckedEvent } from './checkedNodes';
import type { LoweringEnvironment } from './ExpressionLowerer';
import { FunctionLowerer } from './FunctionLowerer';

/** Returns from the handler unless `condition` is true and was false in the previous run. */
function createEdgeGuard(condition: Expression, previousValue: Place): Statement[] {
  const wasTrue = createLocal();
  const isTrue = createAssignment(previousValue, condition);
  return [
    declareVariable(wasTrue, previousValue),
    createIf(createLogical('||', createNot(isTrue), readVariable(wasTrue)), [{ kind: 'return' }]),
  ];
}

function createIdentityFunction(): IrFunction {
  const value = createLocal();
  return { parameters: [value], body: [{ kind: 'return', value: readVariable(value) }] };
}

/** Returns a function that takes an element, and returns a new `stateClass` that has it as `elementMember`. */
function createStateFactory(stateClass: IrClass, elementMember: Member): IrFunction {
  const [state, element] = [createLocal(), createLocal()];
  return {
    parameters: [element],
    body: [
      declareVariable(state, { kind: 'newObject', class: stateClass }),
      evaluate(
        createAssignment(readField(readVariable(state), elementMember), readVariable(element)),
      ),
      { kind: 'return', value: readVariable(state) },
    ],
  };
}

/**
 * Lowers checked blocks in two steps, because code and custom blocks call each other: first
 * `customBlocks` declares the functions, then `lowerScripts` fills them in.
 */
export class BlockLinker {
  readonly customBlocks: SharedFunction[] = [];
  private readonly targetsById = new Map<string, IrFunction>();
  private readonly globalSlotCaches = new Map<string, Place>();
  private readonly identityFunction = createIdentityFunction();
  private codeFunctions = new Map<string, IrFunction>();

  constructor(private readonly blocks: CheckedBlocks) {
    for (const { record, canWait } of blocks.customBlocks.values()) {
      const target: IrFunction = {
        parameters: Array.from({ length: record.params.length + 1 }, createLocal),
        body: [],
        isGenerator: canWait,
      };
      this.targetsById.set(record.id, target);
      this.customBlocks.push({
        name: record.name,
        parameters: record.params.map(({ name, type }) => ({ name, type })),
        returns: record.returnType,
        target,
      });
    }
  }

  /** The blocks must be free of errors, and `exportedFunctions` must have each function that they call. */
  lowerScripts(exportedFunctions: readonly SharedFunction[]): IrScript[] {
    this.codeFunctions = new Map(exportedFunctions.map(({ name, target }) => [name, target]));
    for (const customBlock of this.blocks.customBlocks.values()) this.lowerCustomBlock(customBlock);
    return this.blocks.events.map((event) => this.lowerEvent(event));
  }

  private createLowerer(
    self: Expression,
    findSlotCache: LoweringEnvironment['findSlotCache'],
  ): FunctionLowerer {
    return new FunctionLowerer({
      self,
      findSlotCache,
      getCustomBlock: (id) => this.targetsById.get(id) as IrFunction,
      getCodeFunction: (name) => this.codeFunctions.get(name) as IrFunction,
    });
  }

  /** Only a global variable has the same slot for every caller of a custom block. */
  private findGlobalSlotCache({ id, scope }: VariableRecord): Place | undefined {
    if (scope === 'global' && !this.globalSlotCaches.has(id))
      this.globalSlotCaches.set(id, readVariable({ storage: 'global' }));
    return this.globalSlotCaches.get(id);
  }

  private lowerCustomBlock(customBlock: CheckedCustomBlock): void {
    const target = this.targetsById.get(customBlock.record.id) as IrFunction;
    const [self] = target.parameters;
    const lowerer = this.createLowerer(readVariable(self), (variable) =>
      this.findGlobalSlotCache(variable),
    );
    target.parameters = [
      self,
      ...customBlock.parameters.map((local) => lowerer.getLocalVariable(local)),
    ];
    target.body = lowerer.lowerBody(customBlock);
  }

  /** Each event is a script of its own, so a failure stops no other event of the element. */
  private lowerEvent(event: CheckedEvent): IrScript {
    const { record, eventKey, filters, trigger } = event;
    const stateClass = createClass('Blocks');
    const [state, element] = [createLocal(), createLocal()];
    function addField(initialValue: Expression, member: Member = {}): Place {
      stateClass.fields.push({ member, initialValue });
      return readField(readVariable(state), member);
    }
    const lowerer = this.createLowerer(readVariable(element), () => addField(NULL));
    const guard = trigger ? createEdgeGuard(lowerer.lowerExpression(trigger), addField(FALSE)) : [];
    const parameters = event.parameters.map((local) => lowerer.getLocalVariable(local));
    const body = lowerer.lowerBody(
      event,
      guard.map((statement) => ({ ...statement, location: { blockId: record.id } })),
    );
    // An event that remembers nothing between its runs has the element itself as its state.
    const hasFields = stateClass.fields.length > 0;
    const elementMember: Member = {};
    const elementValue = hasFields ? addField(NULL, elementMember) : readVariable(state);
    const target: IrFunction = {
      parameters: [state, ...parameters],
      body: [declareVariable(element, elementValue), ...body],
      isGenerator: event.canWait,
    };
    return {
      origin: { kind: 'blocks', blockId: record.id, ownerId: record.ownerId },
      create: hasFields ? createStateFactory(stateClass, elementMember) : this.identityFunction,
      handlers: [{ eventKey, filters, target }],
    };
  }
}
