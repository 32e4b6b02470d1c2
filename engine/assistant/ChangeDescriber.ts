import { z } from 'zod';

import { getAssetName } from '../assets/assetPaths';
import type { BlockScope } from '../blocks/blockScope';
import { createScriptScope } from '../blocks/blockScope';
import { describeBlock } from '../blocks/blockSentence';
import { BlockTexts } from '../blocks/BlockTexts';
import { getChildScope } from '../blocks/edits/argumentEdits';
import { propertiesByKind } from '../catalog/elements/elementKinds';
import { createTranslator } from '../i18n/createTranslator';
import type { Language } from '../i18n/messages';
import { changeMessages } from '../locales/assistant/changeMessages';
import { createCatalogLabels, findOptionMessage } from '../locales/catalog/catalogLabels';
import type { ChangeSet, RecordChange } from '../project/changeSet';
import { getChangedRecord } from '../project/changeSet';
import type { ProjectReader } from '../project/ProjectReader';
import type { Block } from '../project/records/blocks';
import type { ElementRecord } from '../project/records/element';
import { getDefaultContent } from '../project/records/element';
import { diffElement, diffFields } from '../project/records/elementOverrides';

export const changeLineSchema = z.object({
  kind: z.enum(['added', 'removed', 'changed']),
  text: z.string(),
  /** Values or blocks, one on each line. */
  details: z.array(z.string()),
  /** Set for a script or a workflow. */
  file: z.object({ before: z.string(), after: z.string(), isWorkflow: z.boolean() }).optional(),
});
export type ChangeLine = z.infer<typeof changeLineSchema>;

type ChangeKind = ChangeLine['kind'];

/** Puts a change set in the user's terms, such as "Hero: add Platformer controller". */
export class ChangeDescriber {
  private readonly translate;
  private readonly labels;
  private readonly blockTexts;

  constructor(
    private readonly readers: { before: ProjectReader; after: ProjectReader },
    language: Language,
  ) {
    this.translate = createTranslator(changeMessages, language);
    this.labels = createCatalogLabels(language);
    this.blockTexts = new BlockTexts(language);
  }

  describeChanges(changes: ChangeSet): ChangeLine[] {
    return changes.flatMap((change) => this.describeChange(change));
  }

  private createLine(
    kind: ChangeKind,
    subject: string,
    item: string,
    details: string[] = [],
  ): ChangeLine {
    return { kind, text: this.translate(kind, { subject, item }), details };
  }

  private findName(id: string | null): string | undefined {
    for (const reader of [this.readers.after, this.readers.before]) {
      const asset = reader.findRecord('asset', id);
      const record = (['element', 'scene', 'prefab', 'variable'] as const)
        .map((type) => reader.findRecord(type, id))
        .find(Boolean);
      if (asset || record) return asset ? getAssetName(asset) : record?.name;
    }
    return undefined;
  }

  private formatValue(setKey: string, key: string, value: unknown): string {
    if (typeof value === 'boolean') return this.translate(value ? 'on' : 'off');
    if (typeof value === 'object')
      return (
        Object.values(value ?? {})
          .map((part) => this.formatValue(setKey, key, part))
          .join(', ') || '—'
      );
    if (typeof value !== 'string' || key === 'text' || key === 'name') return String(value);
    return (
      this.findName(value) ??
      (findOptionMessage(setKey, value) ? this.labels.getOptionLabel(setKey, value) : value)
    );
  }

  private listValues(setKey: string, values: object = {}): string[] {
    return Object.entries(values).map(
      ([key, value]) =>
        `${this.labels.getPropertyLabel(setKey, key)}: ${this.formatValue(setKey, key, value)}`,
    );
  }

  private listBlocks(scope: BlockScope, block: Block, indentation = ''): string[] {
    return [
      indentation + describeBlock(this.blockTexts, scope, block),
      ...block.children.flatMap((child, index) =>
        this.listBlocks(getChildScope(scope, block, index), child, `${indentation}    `),
      ),
    ];
  }

  private describeElement(before: ElementRecord | null, after: ElementRecord): ChangeLine[] {
    const {
      transform,
      props,
      body,
      animation,
      behaviors = [],
      scripts = [],
      ...fields
    } = diffElement(before ?? { ...getDefaultContent(after.kind), name: after.name }, after);
    const setKey = propertiesByKind[after.kind].key;
    const details = [
      ...this.listValues('element', fields),
      ...this.listValues('transform', transform),
      ...this.listValues(setKey, props),
    ];
    const lines: ChangeLine[] = [];
    if (!before)
      lines.push(
        this.createLine('added', this.findName(after.containerId) ?? '', after.name, details),
      );
    else if (details.length > 0)
      lines.push(this.createLine('changed', before.name, this.labels.getSetLabel(setKey), details));

    const addSectionLine = (
      key: string,
      title: string,
      didExist: boolean,
      values: object | null | undefined,
    ): void => {
      lines.push(
        this.createLine(
          values === null ? 'removed' : didExist ? 'changed' : 'added',
          after.name,
          title,
          this.listValues(key, values ?? undefined),
        ),
      );
    };
    if (body !== undefined)
      addSectionLine('body', this.labels.getSetLabel('body'), !!before?.body, body);
    if (animation !== undefined)
      addSectionLine(
        'animation',
        this.labels.getSetLabel('animation'),
        !!before?.animation,
        animation,
      );
    for (const { id, behaviorKey, params, isRemoved } of behaviors) {
      const previous = before?.behaviors.find((behavior) => behavior.id === id);
      const key = behaviorKey ?? previous?.behaviorKey ?? '';
      addSectionLine(key, this.labels.getSetLabel(key), !!previous, isRemoved ? null : params);
    }
    for (const { id, path, params, isRemoved } of scripts) {
      const previous = before?.scripts.find((script) => script.id === id);
      addSectionLine('script', path ?? previous?.path ?? '', !!previous, isRemoved ? null : params);
    }
    return lines;
  }

  private describeChange(change: RecordChange): ChangeLine[] {
    const { before, after } = change;
    const record = getChangedRecord(change);
    const kind = before ? (after ? 'changed' : 'removed') : 'added';
    const subject =
      this.findName(
        'ownerId' in record ? record.ownerId : 'containerId' in record ? record.containerId : null,
      ) ?? this.readers.after.getProject().name;
    switch (record.recordType) {
      case 'element':
        return after
          ? this.describeElement(before as ElementRecord | null, record)
          : [this.createLine(kind, subject, record.name)];
      case 'script':
      case 'workflow': {
        const [beforeText, afterText] = [before, after].map((version) =>
          version && 'source' in version ? version.source : '',
        );
        return [
          {
            ...this.createLine(kind, subject, record.path),
            file: {
              before: beforeText,
              after: afterText,
              isWorkflow: record.recordType === 'workflow',
            },
          },
        ];
      }
      case 'eventBlock':
        return [
          this.createLine(
            kind,
            subject,
            this.translate('blocks'),
            this.listBlocks(
              createScriptScope(after ? this.readers.after : this.readers.before, record),
              record,
            ),
          ),
        ];
      case 'variable':
        return [
          this.createLine(kind, subject, this.translate('variable', { name: record.name }), [
            `= ${this.formatValue('variable', 'text', record.initial)}`,
          ]),
        ];
      case 'scene': {
        const previous = before?.recordType === 'scene' ? before : record;
        const { environment, ...fields } = diffFields(previous, record) ?? {};
        const details = [
          ...this.listValues('scene', fields),
          ...this.listValues('environment', diffFields(previous.environment, record.environment)),
        ];
        return [
          this.createLine(kind, subject, this.translate('scene', { name: record.name }), details),
        ];
      }
      case 'project':
        return [
          this.createLine(
            kind,
            subject,
            this.translate('settings'),
            this.listValues('project', before ? diffFields(before, record) : undefined),
          ),
        ];
      case 'prefab':
        return [this.createLine(kind, subject, this.translate('prefab', { name: record.name }))];
      default:
        return [
          this.createLine(
            kind,
            subject,
            'name' in record ? record.name : this.labels.getSetLabel(record.recordType),
          ),
        ];
    }
  }
}
