import { findBehavior } from '../../behaviors/behaviorRegistry';
import { findBlockDeclaration } from '../../blocks/declarations/blockCatalog';
import { addEventBlock } from '../../blocks/edits/blockEdits';
import { environmentProperties } from '../../catalog/elements/environment';
import { sceneProperties } from '../../catalog/elements/scene';
import { addBehavior, addBehaviorRequirements } from '../../project/edits/behaviorEdits';
import { addElement, removeElement, updateElement } from '../../project/edits/elementEdits';
import { addScene } from '../../project/edits/sceneEdits';
import { updateProject } from '../../project/edits/settingsEdits';
import { addVariable } from '../../project/edits/variableEdits';
import { makePrefab, placePrefab } from '../../project/prefabs/prefabEdits';
import { assertNotTemplateRoot, getDefaultParentId } from '../../project/prefabs/prefabRules';
import type { JsonObject } from '../../project/primitives';
import { createId, deriveId } from '../../project/primitives';
import type { Transaction } from '../../project/ProjectReader';
import type { ElementRecord } from '../../project/records/element';
import {
  createScriptRecord,
  createWorkflowRecord,
  isScriptPath,
  isWorkflowPath,
} from '../../project/records/textFiles';
import type { VariableType } from '../../project/records/variable';
import { variableSchema } from '../../project/records/variable';
import type { NameScope } from './findByName';
import { findByName } from './findByName';
import { parseBlock } from './parseBlock';
import { parseElementOverrides, parsePropertyValues, valuesSchema } from './parsePropertyValues';
import type { PatchAction, PatchOperation } from './patchSchema';

export interface ActionContext extends NameScope {
  transaction: Transaction;
  operation: PatchOperation;
  /** The operation's parsed `json`, or `{}`. */
  input: unknown;
}

const VARIABLE_TYPE_BY_TYPEOF: Record<string, VariableType> = {
  number: 'number',
  string: 'text',
  boolean: 'bool',
  object: 'list',
};

function requireField<Field extends keyof PatchOperation>(
  { operation }: ActionContext,
  field: Field,
): NonNullable<PatchOperation[Field]> {
  const value = operation[field];
  if (value === undefined) throw new Error(`The field "${field}" is required`);
  return value;
}

function getTarget(context: ActionContext): ElementRecord {
  return context.reader.getRecord('element', context.elementId ?? requireField(context, 'target'));
}

function getPlacement(context: ActionContext): { containerId: string; parentId: string | null } {
  const {
    reader,
    containerId,
    operation: { parent },
  } = context;
  if (!parent) return { containerId, parentId: getDefaultParentId(reader, containerId) };
  const element = reader.getRecord('element', findByName(context, 'element', parent).id);
  return { containerId: element.containerId, parentId: element.id };
}

/** Also adds the tags that the project does not have yet. */
function setElementValues(context: ActionContext, elementId: string): void {
  const { transaction, input } = context;
  const overrides = parseElementOverrides(
    { ...context, elementId },
    transaction.getRecord('element', elementId),
    input,
  );
  updateElement(transaction, elementId, overrides);
  updateProject(transaction, {
    tags: [...new Set([...transaction.getProject().tags, ...(overrides.tags ?? [])])],
  });
}

function setSceneValues(context: ActionContext, sceneId: string): void {
  const scene = context.reader.getRecord('scene', sceneId);
  const { environment = {}, ...fields } = valuesSchema.parse(context.input);
  context.transaction.putRecord({
    ...scene,
    ...parsePropertyValues(context, sceneProperties, fields, scene),
    environment: {
      ...scene.environment,
      ...parsePropertyValues(context, environmentProperties, environment, scene.environment),
    },
  });
}

function setBehavior(context: ActionContext): void {
  const { transaction, input } = context;
  const element = getTarget(context);
  const key = requireField(context, 'name');
  const declaration = findBehavior(key);
  const { dimension } = transaction.getProject();
  if (!declaration || (declaration.dimension ?? dimension) !== dimension)
    throw new Error(`No ${dimension} behavior has the key "${key}"`);
  const existing = element.behaviors.find(({ behaviorKey }) => behaviorKey === key);
  const params = parsePropertyValues(context, declaration, input, existing?.params);
  if (existing)
    return updateElement(transaction, element.id, { behaviors: [{ id: existing.id, params }] });
  addBehavior(transaction, element.id, key, params);
  addBehaviorRequirements(transaction, element.id, declaration);
}

function writeFile(context: ActionContext): void {
  const path = requireField(context, 'path');
  if (!isScriptPath(path) && !isWorkflowPath(path))
    throw new Error(`"${path}" is neither a source file below scripts/ nor a CI workflow file`);
  context.transaction.putRecord(
    (isScriptPath(path) ? createScriptRecord : createWorkflowRecord)(
      path,
      requireField(context, 'source'),
    ),
  );
}

export const PATCH_ACTIONS: Record<PatchAction, (context: ActionContext) => void> = {
  add_scene: (context) =>
    setSceneValues(context, addScene(context.transaction, requireField(context, 'name')).id),
  update_scene: (context) => setSceneValues(context, context.containerId),
  add_element(context) {
    const fields = {
      name: requireField(context, 'name'),
      kind: requireField(context, 'kind'),
      ...getPlacement(context),
    };
    setElementValues(context, addElement(context.transaction, fields).id);
  },
  update_element: (context) => setElementValues(context, getTarget(context).id),
  remove_element(context) {
    assertNotTemplateRoot(context.reader, getTarget(context));
    removeElement(context.transaction, getTarget(context).id);
  },
  make_prefab: (context) => void makePrefab(context.transaction, getTarget(context).id),
  add_instance(context) {
    const prefabId = findByName(context, 'prefab', requireField(context, 'name')).id;
    setElementValues(context, placePrefab(context.transaction, prefabId, getPlacement(context)).id);
  },
  set_behavior: setBehavior,
  remove_behavior(context) {
    const { id: elementId, behaviors } = getTarget(context);
    const behavior = behaviors.find(({ behaviorKey }) => behaviorKey === context.operation.name);
    if (!behavior) throw new Error(`The element has no behavior "${context.operation.name}"`);
    updateElement(context.transaction, elementId, {
      behaviors: [{ id: behavior.id, isRemoved: true }],
    });
  },
  add_variable(context) {
    const { transaction, operation, elementId, containerId } = context;
    const initial = variableSchema.shape.initial.parse(operation.json ? context.input : 0);
    const ownerId =
      elementId ?? (operation.scene ? transaction.getRecord('scene', containerId).id : null);
    addVariable(transaction, {
      name: requireField(context, 'name'),
      type: VARIABLE_TYPE_BY_TYPEOF[typeof initial],
      ownerId,
      initial,
    });
  },
  remove_variable: (context) =>
    context.transaction.removeRecord(
      findByName(context, 'variable', requireField(context, 'name')).id,
    ),
  add_blocks(context) {
    const block = parseBlock(context, context.input);
    if (findBlockDeclaration(block.type)?.shape !== 'event')
      throw new Error(`The outermost block must be an event, and "${block.type}" is not`);
    addEventBlock(
      context.transaction,
      context.elementId ?? context.reader.getRecord('scene', context.containerId).id,
      block,
    );
  },
  remove_blocks: (context) =>
    context.transaction.removeRecord(
      context.reader.getRecord('eventBlock', requireField(context, 'name')).id,
    ),
  write_file: writeFile,
  remove_file(context) {
    const id = deriveId(requireField(context, 'path'));
    if (!context.reader.findRecord('script', id) && !context.reader.findRecord('workflow', id))
      throw new Error(`No script or workflow has the path "${context.operation.path}"`);
    context.transaction.removeRecord(id);
  },
  attach_script(context) {
    const { id: elementId, scripts } = getTarget(context);
    const path = requireField(context, 'path');
    if (!context.reader.findRecord('script', deriveId(path)))
      throw new Error(`No script has the path "${path}"`);
    const id = scripts.find((script) => script.path === path)?.id ?? createId();
    updateElement(context.transaction, elementId, {
      scripts: [{ id, path, params: valuesSchema.parse(context.input) as JsonObject }],
    });
  },
};
