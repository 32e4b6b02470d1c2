import { createBlock } from '../blocks/blockBuilder';
import { addEventBlock } from '../blocks/edits/blockEdits';
import type { ElementKind } from '../catalog/elements/elementKinds';
import { translateMessage } from '../i18n/createTranslator';
import type { Language } from '../i18n/messages';
import { templateNameMessages } from '../locales/templateNames';
import { addBehavior } from '../project/edits/behaviorEdits';
import { addElement } from '../project/edits/elementEdits';
import { addTag } from '../project/edits/settingsEdits';
import { addVariable } from '../project/edits/variableEdits';
import { placePrefab } from '../project/prefabs/prefabEdits';
import type { JsonObject, Vector3 } from '../project/primitives';
import { createId } from '../project/primitives';
import type { Transaction } from '../project/ProjectReader';
import type { Block } from '../project/records/blocks';
import type { ElementRecord } from '../project/records/element';
import type { ElementOverrides } from '../project/records/elementOverrides';
import type { PrefabRecord } from '../project/records/scene';
import type { VariableRecord } from '../project/records/variable';
import type { TemplateAssets } from './TemplateAssets';

export type NameKey = keyof typeof templateNameMessages;

/** An element and its descendants, before they are added to a project. */
export interface ElementDescription extends Omit<
  ElementOverrides,
  'name' | 'behaviors' | 'scripts'
> {
  nameKey: NameKey;
  kind: ElementKind;
  /** The parameters of each behavior, by its key. */
  behaviors?: Record<string, JsonObject>;
  blocks?: Block[];
  children?: ElementDescription[];
}

export function toVector(x: number, y: number, z = 0): Vector3 {
  return { x, y, z };
}

/** Shortens the edits that the template games have in common. */
export class GameBuilder {
  constructor(
    readonly transaction: Transaction,
    readonly language: Language,
    private readonly assets: TemplateAssets,
  ) {}

  getName(nameKey: NameKey): string {
    return translateMessage(templateNameMessages[nameKey], this.language);
  }

  /** Returns the asset's id. `path` is such as `platformer/crate.png`. */
  includeAsset(path: string): string {
    return this.assets.includeAsset(this.transaction, path).id;
  }

  includeSound(name: string): string {
    return this.includeAsset(`sounds/${name}.wav`);
  }

  createSoundBlock(name: string): Block {
    return createBlock('playSound', { sound: this.includeSound(name) });
  }

  /** Describes a sprite of the drawing's own size. A sheet plays its first clip. */
  describeSprite(
    nameKey: NameKey,
    path: string,
    props: ElementDescription['props'] = {},
  ): ElementDescription {
    const asset = this.assets.includeAsset(this.transaction, path);
    const sheet = asset.type === 'animation' ? asset : null;
    const image = this.transaction.getRecord('asset', sheet?.imageId ?? asset.id);
    if (image.type !== 'image')
      throw new Error(`Expected an image or an animation at path: ${path}`);
    const { width, height } = sheet?.frames[0] ?? image;
    const size = { x: width / image.pixelsPerUnit, y: height / image.pixelsPerUnit };
    const source = sheet
      ? { appearance: 'sheet', sheet: sheet.id }
      : { appearance: 'image', image: image.id };
    return {
      nameKey,
      kind: 'sprite',
      props: { ...source, size, ...props },
      animation: sheet && { clip: sheet.clips[0].name },
    };
  }

  addElement(
    containerId: string,
    { nameKey, behaviors = {}, blocks = [], children = [], ...fields }: ElementDescription,
    parentId: string | null = null,
  ): ElementRecord {
    const { transaction } = this;
    for (const tag of fields.tags ?? [])
      if (!transaction.getProject().tags.includes(tag)) addTag(transaction, tag);
    const { id } = addElement(transaction, {
      ...fields,
      name: this.getName(nameKey),
      containerId,
      parentId,
    });
    for (const [behaviorKey, params] of Object.entries(behaviors))
      addBehavior(transaction, id, behaviorKey, params);
    this.addBlocks(id, blocks);
    for (const child of children) this.addElement(containerId, child, id);
    return transaction.getRecord('element', id);
  }

  addBlocks(ownerId: string, eventBlocks: Block[]): void {
    for (const block of eventBlocks) addEventBlock(this.transaction, ownerId, block);
  }

  addPrefab(root: ElementDescription): PrefabRecord {
    const prefab = {
      recordType: 'prefab',
      id: createId(),
      name: this.getName(root.nameKey),
    } as const;
    this.transaction.putRecord(prefab);
    this.addElement(prefab.id, root);
    return prefab;
  }

  placePrefab(sceneId: string, prefab: PrefabRecord, position: Vector3): ElementRecord {
    return placePrefab(this.transaction, prefab.id, { containerId: sceneId, position });
  }

  /** Adds a global variable. */
  addVariable(name: string, initial: number | boolean): VariableRecord {
    return addVariable(this.transaction, {
      name,
      type: typeof initial === 'number' ? 'number' : 'bool',
      ownerId: null,
      initial,
    });
  }
}
