import type {
  OptionalValue,
  ValueDifference,
  ValueLocation,
} from '@glowsmith/engine/git/diff/recordStructure';
import { isJsonObject } from '@glowsmith/engine/git/fileContent';
import { findOptionMessage, findSetMessage } from '@glowsmith/engine/locales/catalog/catalogLabels';

import { useProjectSession } from '~/contexts/ProjectContext';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { gitMessages } from '~/locales/git';
import { gitDiffMessages } from '~/locales/gitDiff';

/** Keys that only group properties. */
const CONTAINER_KEYS = ['props', 'params', 'transform', 'args', 'block'];
/** Keys whose values mean nothing to a person. */
const OPAQUE_KEYS = ['order', 'chunks', 'contentHash'];
const BLOCK_COLLECTIONS = ['events', 'children', 'body'];
const NAMED_RECORD_TYPES = ['element', 'scene', 'prefab', 'variable', 'customBlock'] as const;

export interface DifferenceDescription {
  /** The record, such as "Hero › Jump". '' for the file's own settings. */
  subject: string;
  /** '' when the whole record differs. */
  property: string;
  /** Null if the value cannot be put in words. */
  firstText: string | null;
  secondText: string | null;
}

export function useDifferenceDescriber(): (difference: ValueDifference) => DifferenceDescription {
  const translate = useTranslator(gitDiffMessages);
  const translateGit = useTranslator(gitMessages);
  const translateCommon = useTranslator(commonMessages);
  const labels = useCatalogLabels();
  const { store } = useProjectSession();

  function describeRecord({ collection, name, type }: ValueLocation['records'][number]): string {
    if (BLOCK_COLLECTIONS.includes(collection)) return translate('block');
    return name ?? labels.getSetLabel(collection === 'joints' ? 'joint' : (type ?? collection));
  }

  function describeKey(setKey: string, key: string): string {
    const messageKey = `key.${key}` as keyof typeof gitDiffMessages;
    if (messageKey in gitDiffMessages) return translate(messageKey);
    return findSetMessage(key) ? labels.getSetLabel(key) : labels.getPropertyLabel(setKey, key);
  }

  function describeText(setKey: string, key: string, text: string): string {
    const record = NAMED_RECORD_TYPES.map((type) => store.findRecord(type, text)).find(Boolean);
    const isOption = key !== 'name' && key !== 'text' && findOptionMessage(setKey, text);
    return (
      record?.name ??
      store.findRecord('asset', text)?.path ??
      (isOption ? labels.getOptionLabel(setKey, text) : text)
    );
  }

  function describeValue(setKey: string, key: string, value: OptionalValue): string | null {
    if (value === undefined) return translate('defaultValue');
    if (value === null) return translateCommon('none');
    if (typeof value === 'boolean') return translate(value ? 'on' : 'off');
    if (typeof value === 'number') return String(Number(value.toFixed(3)));
    if (typeof value === 'string') return describeText(setKey, key, value);
    if (isJsonObject(value) && 'value' in value) return describeValue(setKey, key, value.value);
    const parts = Array.isArray(value) ? value : 'x' in value ? Object.values(value) : null;
    if (!parts || parts.some((part) => typeof part === 'object')) return null;
    return (
      parts.map((part) => describeValue(setKey, key, part)).join(', ') || translateCommon('none')
    );
  }

  return ({ location: { records, keys }, first, second }) => {
    const subject = records.map(describeRecord).join(' › ');
    if (keys.length === 0) {
      const describePresence = (value: OptionalValue) =>
        translateGit(value === undefined ? 'deleted' : 'modified');
      return {
        subject,
        property: '',
        firstText: describePresence(first),
        secondText: describePresence(second),
      };
    }
    const setKey = findSetMessage(keys[0]) ? keys[0] : (records.at(-1)?.type ?? '');
    const opaqueKey = keys.find((key) => OPAQUE_KEYS.includes(key));
    if (opaqueKey)
      return {
        subject,
        property: describeKey(setKey, opaqueKey),
        firstText: null,
        secondText: null,
      };
    const lastKey = keys[keys.length - 1];
    const property = keys
      .filter((key) => !CONTAINER_KEYS.includes(key))
      .map((key) => describeKey(setKey, key))
      .join(' › ');
    return {
      subject,
      property,
      firstText: describeValue(setKey, lastKey, first),
      secondText: describeValue(setKey, lastKey, second),
    };
  };
}
