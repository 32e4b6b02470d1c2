import { findBehavior } from '../behaviors/behaviorRegistry';
import { animationProperties } from '../catalog/elements/animation';
import { bodyProperties } from '../catalog/elements/body';
import { propertiesByKind } from '../catalog/elements/elementKinds';
import { transformProperties } from '../catalog/elements/transform';
import type { PropertyDeclaration, PropertySet } from '../catalog/propertyDeclarations';
import type { ProjectReader } from '../project/ProjectReader';
import type { Block } from '../project/records/blocks';
import type { ElementRecord } from '../project/records/element';
import type { BlockScope } from './blockScope';
import { getRootBlock, listAllScripts } from './blockScripts';
import { getTextConstant, listBlocks } from './blockTree';
import { SELF } from './declarations/BlockDeclaration';

/** A value that the property blocks can read and write. `path` is what the block stores, such as `body.mass` or `size.x`. */
export interface PropertyPath {
  path: string;
  setKey: string;
  propertyKey: string;
  component?: string;
}

const COMPONENTS_BY_TYPE: Partial<Record<PropertyDeclaration['type'], readonly string[]>> = {
  vector2: ['x', 'y'],
  vector3: ['x', 'y', 'z'],
  range: ['min', 'max'],
  prefabList: [],
  points: [],
  custom: [],
};

/** Returns the element that a block acts on, if that is known before the game runs. */
export function findTargetElement(
  { reader, script }: BlockScope,
  block: Block,
): ElementRecord | undefined {
  const reference = block.args.element ? getTextConstant(block, 'element') : SELF;
  const ownerId = script.recordType === 'eventBlock' ? script.ownerId : null;
  return reader.findRecord('element', reference === SELF ? ownerId : reference);
}

function listSetPaths(
  reader: ProjectReader,
  { key: setKey, properties }: PropertySet,
  prefix = '',
): PropertyPath[] {
  const { dimension } = reader.getProject();
  return Object.entries(properties).flatMap(([propertyKey, declaration]) => {
    if (declaration.dimension && declaration.dimension !== dimension) return [];
    const path = prefix + propertyKey;
    const components = COMPONENTS_BY_TYPE[declaration.type];
    return (
      components?.map((component) => ({
        path: `${path}.${component}`,
        setKey,
        propertyKey,
        component,
      })) ?? [{ path, setKey, propertyKey }]
    );
  });
}

/** Lists a behavior's parameters if the block names a behavior, and otherwise the properties of its element. */
export function listPropertyPaths(scope: BlockScope, block: Block): PropertyPath[] {
  const { reader } = scope;
  if (block.type.endsWith('BehaviorParameter')) {
    const behavior = findBehavior(getTextConstant(block, 'behavior'));
    return behavior ? listSetPaths(reader, behavior) : [];
  }
  const element = findTargetElement(scope, block);
  const kindSets: PropertySet[] = element
    ? [propertiesByKind[element.kind]]
    : Object.values(propertiesByKind);
  const paths = [
    ...kindSets.flatMap((propertySet) => listSetPaths(reader, propertySet)),
    ...listSetPaths(reader, transformProperties, 'transform.'),
    ...listSetPaths(reader, bodyProperties, 'body.'),
    ...listSetPaths(reader, animationProperties, 'animation.'),
  ];
  return paths.filter(
    ({ path }, index) => paths.findIndex((other) => other.path === path) === index,
  );
}

/** Lists the messages that any block sends or receives. It reads every script, so call it only on request. */
export function listMessageNames(reader: ProjectReader): string[] {
  const blocks = listAllScripts(reader).flatMap((script) => listBlocks(getRootBlock(script)));
  return [
    ...new Set(blocks.map((block) => getTextConstant(block, 'message')).filter(Boolean)),
  ].sort();
}
