import type { Block } from '../project/records/blocks';
import type { BlockScope, BlockScript } from './blockScope';
import type { BlockTexts } from './BlockTexts';
import { findConstant } from './blockTree';
import { resolveDeclaration } from './declarations/blockCatalog';
import { CUSTOM_CALL, CUSTOM_DEFINITION } from './declarations/callBlocks';
import type { ResolvedSlot } from './expressions/expressionDraft';
import { findNestedBlock, isNameBlock, listSlots } from './expressions/expressionDraft';

/** A word, or a slot. The order comes from the translation. */
export type SentencePart = string | ResolvedSlot;

export interface Sentence {
  parts: SentencePart[];
  /** Optional slots that the sentence leaves out while they have their default. */
  hiddenSlots: ResolvedSlot[];
  /** A sentence of symbols alone reads from left to right in every language. */
  isFormula: boolean;
}

/** In 2D, only a rotation uses the z of a vector. */
const ROTATION_BLOCK_TYPES = new Set(['setRotation', 'setAngularVelocity', 'applyTorque']);
const TOKEN_PATTERN = /%\{(\w+)\}|(?:(?!%\{)\S)+/g;

function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

function hasDefault({ block, slot, argument }: ResolvedSlot): boolean {
  return (
    !!slot.isOptional && (!argument || findConstant(block, slot.name) === (slot.default ?? null))
  );
}

/** "Go to scene Menu" reads better without a pill that says "None". */
function isUnusedOption(part: SentencePart): boolean {
  return typeof part !== 'string' && part.slot.default === 'none' && hasDefault(part);
}

function listTemplateParts(
  template: string,
  slots: ResolvedSlot[],
  isStatement: boolean,
): SentencePart[] {
  const text =
    isStatement && template[0] !== '%' ? template[0].toUpperCase() + template.slice(1) : template;
  return [...text.matchAll(TOKEN_PATTERN)].map(
    ([word, name]) => slots.find(({ slotName }) => slotName === name) ?? word,
  );
}

function describeUndeclared(texts: BlockTexts, script: BlockScript, { type }: Block): string {
  if (type !== CUSTOM_DEFINITION || script.recordType !== 'customBlock')
    return texts.translate(type === CUSTOM_CALL ? 'deletedBlock' : 'unknownBlock');
  const parameterList = script.params.map(({ name }) => name).join(', ');
  return `${texts.translate('define', { name: script.name })} ${parameterList && `(${parameterList})`}`;
}

/** `parent` is the block whose slot holds `block`, if it is an expression. */
export function getSentence(
  texts: BlockTexts,
  scope: BlockScope,
  block: Block,
  parent?: Block,
): Sentence {
  const { reader, script } = scope;
  const declaration = resolveDeclaration(reader, block);
  if (!declaration)
    return {
      parts: splitWords(describeUndeclared(texts, script, block)),
      hiddenSlots: [],
      isFormula: false,
    };

  let slots = listSlots(scope, block);
  const calleeName = texts.findCalleeName(reader, block);
  let template = calleeName === undefined ? (texts.findText(block.type) ?? block.type) : '';
  const hidesZ =
    block.type === 'makeVector' &&
    reader.getProject().dimension === '2d' &&
    !ROTATION_BLOCK_TYPES.has(parent?.type ?? '') &&
    findConstant(block, 'z') !== undefined;
  if (hidesZ) {
    template = template.replace(' z %{z}', '');
    slots = slots.slice(0, 2);
  }
  const isStatement = !parent && declaration.shape !== 'expression';
  const parts = (
    calleeName === undefined
      ? listTemplateParts(template, slots, isStatement)
      : splitWords(calleeName)
  ).filter((part) => !isUnusedOption(part));
  const unmentionedSlots = slots.filter((slot) => !parts.includes(slot));
  const extraParts = unmentionedSlots
    .filter((slot) => !hasDefault(slot))
    .flatMap((slot) => [texts.getSlotLabel(slot.slot), slot]);
  return {
    parts: [...parts, ...extraParts],
    hiddenSlots: unmentionedSlots.filter(hasDefault),
    isFormula:
      calleeName === undefined &&
      parts.every((part) => typeof part !== 'string' || /^[xyz+−×÷^=≠<≤>≥]$/.test(part)),
  };
}

/** Returns a block's sentence as plain text, without its children. */
export function describeBlock(
  texts: BlockTexts,
  scope: BlockScope,
  block: Block,
  parent?: Block,
): string {
  const words = getSentence(texts, scope, block, parent).parts.map((part) => {
    if (typeof part === 'string') return part;
    const nested = findNestedBlock(part.argument);
    return nested && !isNameBlock(nested)
      ? `(${describeBlock(texts, scope, nested, block)})`
      : texts.getPillText(scope, part).text;
  });
  return words.join(' ');
}
