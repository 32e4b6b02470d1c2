import { translateMessage } from '../../i18n/createTranslator';
import type { Language, Message, MessageTable } from '../../i18n/messages';
import { behaviorMessages } from '../behaviors/behaviorMessages';
import { optionMessages } from './options';
import { propertyMessages } from './properties';
import { sectionMessages } from './sections';
import { widgetOptionMessages } from './widgetOptions';
import { widgetPropertyMessages } from './widgetProperties';

const catalogMessages: MessageTable = {
  ...behaviorMessages,
  ...sectionMessages,
  ...propertyMessages,
  ...optionMessages,
  ...widgetPropertyMessages,
  ...widgetOptionMessages,
};

export function findSetMessage(setKey: string): Message | undefined {
  return catalogMessages[setKey];
}

export function findPropertyMessage(setKey: string, propertyKey: string): Message | undefined {
  return catalogMessages[`${setKey}.${propertyKey}`] ?? catalogMessages[`property.${propertyKey}`];
}

export function findOptionMessage(setKey: string, option: string): Message | undefined {
  return catalogMessages[`${setKey}.option.${option}`] ?? catalogMessages[`option.${option}`];
}

/** Turns `jumpHeight` into `Jump height`, for the fields that a creator's script declares. */
function formatIdentifier(identifier: string): string {
  const words = identifier
    .replace(/([a-z\d])([A-Z])/g, '$1 $2')
    .replaceAll('_', ' ')
    .trim();
  return words.charAt(0).toUpperCase() + words.slice(1).toLowerCase();
}

export interface CatalogLabels {
  getSetLabel(setKey: string): string;
  getPropertyLabel(setKey: string, propertyKey: string): string;
  getOptionLabel(setKey: string, option: string): string;
}

export function createCatalogLabels(language: Language): CatalogLabels {
  function getLabel(message: Message | undefined, identifier: string): string {
    return message ? translateMessage(message, language) : formatIdentifier(identifier);
  }
  return {
    getSetLabel: (setKey) => getLabel(findSetMessage(setKey), setKey),
    getPropertyLabel: (setKey, key) => getLabel(findPropertyMessage(setKey, key), key),
    getOptionLabel: (setKey, option) => getLabel(findOptionMessage(setKey, option), option),
  };
}
