import { getAssetName } from '../assets/assetPaths';
import { KEY_LABELS } from '../catalog/inputCodes';
import { createTranslator, translateMessage } from '../i18n/createTranslator';
import type { Translator } from '../i18n/createTranslator';
import type { Language, Message, MessageTable } from '../i18n/messages';
import { blockMessages } from '../locales/blocks/blockMessages';
import { pillMessages } from '../locales/blocks/pillMessages';
import type { CatalogLabels } from '../locales/catalog/catalogLabels';
import { createCatalogLabels } from '../locales/catalog/catalogLabels';
import { gameplayMessages } from '../locales/gameplay/gameplayMessages';
import type { ProjectReader } from '../project/ProjectReader';
import type { Block } from '../project/records/blocks';
import type { BlockScope, Local } from './blockScope';
import { findLocal } from './blockScope';
import { getTextConstant } from './blockTree';
import type { SlotDeclaration } from './declarations/BlockDeclaration';
import { SELF } from './declarations/BlockDeclaration';
import { CODE_CALL, CUSTOM_CALL, findCodeSignature } from './declarations/callBlocks';
import type { ResolvedSlot } from './expressions/expressionDraft';
import { findNestedBlock, isNameBlock, listSlots } from './expressions/expressionDraft';
import type { PropertyPath } from './slotChoices';
import { listPropertyPaths } from './slotChoices';
import { isEmptyArgument, isReferenceMissing, RECORD_TYPE_BY_SLOT_TYPE } from './slotValues';
import { isVector } from './valueTypes';

/** A `name` is a variable or a local. An `unset` slot may stay empty; an `empty` or `missing` one is a problem. */
export interface PillText {
  text: string;
  tone: 'value' | 'name' | 'unset' | 'empty' | 'missing';
}

function findMessage(table: MessageTable, key: string): Message | undefined {
  return Object.hasOwn(table, key) ? table[key] : undefined;
}

/** The words of blocks and of their slots, in one language. */
export class BlockTexts {
  readonly translate: Translator<typeof pillMessages>;
  private readonly labels: CatalogLabels;
  private readonly textsByKey = new Map<string, string | undefined>();

  constructor(private readonly language: Language) {
    this.translate = createTranslator(pillMessages, language);
    this.labels = createCatalogLabels(language);
  }

  /** Returns the message with its placeholders left in. */
  findText(key: string): string | undefined {
    if (!this.textsByKey.has(key)) {
      const message = findMessage(blockMessages, key) ?? findMessage(gameplayMessages, key);
      this.textsByKey.set(key, message && translateMessage(message, this.language));
    }
    return this.textsByKey.get(key);
  }

  /** The name that the creator gave to a custom block or a code function. */
  findCalleeName(reader: ProjectReader, block: Block): string | undefined {
    if (block.type === CODE_CALL) return findCodeSignature(block)?.name;
    return block.type === CUSTOM_CALL
      ? reader.findRecord('customBlock', getTextConstant(block, 'callee'))?.name
      : undefined;
  }

  /** A slot without a name of its own goes by its type. */
  getSlotLabel({ name, label, type }: SlotDeclaration): string {
    const ownLabel =
      type === 'element'
        ? undefined
        : name.length === 1
          ? name
          : this.findText(`parameter.${name}`);
    return (
      label ??
      ownLabel ??
      this.translate(type === 'storable' || type === 'elementList' ? 'any' : type)
    );
  }

  getLocalLabel({ name, origin }: Local): string {
    return (origin === 'payload' && this.findText(`parameter.${name}`)) || name;
  }

  getOptionLabel(option: string): string {
    return this.findText(`option.${option}`) ?? this.labels.getOptionLabel('', option);
  }

  getSetLabel(setKey: string): string {
    return this.labels.getSetLabel(setKey);
  }

  getPropertyLabel({ setKey, propertyKey, component = '' }: PropertyPath): string {
    return `${this.labels.getPropertyLabel(setKey, propertyKey)} ${component}`.trim();
  }

  /** Describes a slot that holds a constant, a variable, a local or nothing. */
  getPillText(scope: BlockScope, resolved: ResolvedSlot): PillText {
    const { argument, slot, type } = resolved;
    const nested = findNestedBlock(argument);
    if (nested && isNameBlock(nested)) return this.getPillText(scope, listSlots(scope, nested)[0]);
    if (!argument || 'block' in argument || isEmptyArgument(argument, type)) {
      if (!slot.isOptional) return { text: this.getSlotLabel({ ...slot, type }), tone: 'empty' };
      if (slot.default !== undefined && !slot.isConstant)
        return this.getPillText(scope, { ...resolved, argument: { value: slot.default } });
      return { text: this.translate(slot.isConstant ? 'anyOccurrence' : 'nothing'), tone: 'unset' };
    }
    const { value } = argument;
    if (typeof value === 'string') return this.describeString(scope, resolved, value);
    if (typeof value === 'boolean')
      return { text: this.translate(value ? 'true' : 'false'), tone: 'value' };
    return {
      text: isVector(value) ? `${value.x}, ${value.y}, ${value.z}` : JSON.stringify(value),
      tone: 'value',
    };
  }

  private describeString(
    scope: BlockScope,
    { block, type }: ResolvedSlot,
    value: string,
  ): PillText {
    if (type === 'local') {
      const local = findLocal(scope, value);
      return local
        ? { text: this.getLocalLabel(local), tone: 'name' }
        : { text: value, tone: 'missing' };
    }
    const isMissing = isReferenceMissing(scope, type, value);
    if (type === 'element' && value === SELF)
      return { text: this.translate('self'), tone: isMissing ? 'missing' : 'name' };
    if (isMissing) return { text: this.translate('missing'), tone: 'missing' };
    return {
      text: this.findValueLabel(scope, block, type, value) ?? value,
      tone: type === 'variable' || type === 'localName' ? 'name' : 'value',
    };
  }

  private findValueLabel(
    scope: BlockScope,
    block: Block,
    type: ResolvedSlot['type'],
    value: string,
  ): string | undefined {
    const recordType = RECORD_TYPE_BY_SLOT_TYPE[type];
    const record = recordType && scope.reader.findRecord(recordType, value);
    if (record) return record.recordType === 'asset' ? getAssetName(record) : record.name;
    switch (type) {
      case 'option':
        return this.getOptionLabel(value);
      case 'keyCode':
        return KEY_LABELS.get(value);
      case 'behavior':
        return this.getSetLabel(value);
      case 'property': {
        const property = listPropertyPaths(scope, block).find(({ path }) => path === value);
        return property && this.getPropertyLabel(property);
      }
      case 'text':
      case 'any':
      case 'storable':
        return `“${value}”`;
      default:
        return undefined;
    }
  }
}
