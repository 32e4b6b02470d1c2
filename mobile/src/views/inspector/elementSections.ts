import type { JsonObject } from '@glowsmith/engine/project/primitives';
import type { ElementContent } from '@glowsmith/engine/project/records/element';
import type { ElementOverrides } from '@glowsmith/engine/project/records/elementOverrides';

import type { PropertyValueSet } from '~/components/properties/PropertyList';

/** Where on an element the values of one property set are. */
export interface ElementSection {
  /** Returns an object that keeps its identity while the values are unchanged. */
  readValues(element: ElementContent): PropertyValueSet | null | undefined;
  createOverrides(changedValues: PropertyValueSet): ElementOverrides;
}

export function createFieldSection(
  field: 'transform' | 'props' | 'body' | 'animation',
): ElementSection {
  return {
    readValues: (element) => element[field],
    createOverrides: (changedValues) => ({ [field]: changedValues }),
  };
}

export function createAttachmentSection(
  field: 'behaviors' | 'scripts',
  id: string,
): ElementSection {
  return {
    readValues: (element) => element[field].find((attachment) => attachment.id === id)?.params,
    createOverrides: (changedValues) => ({
      [field]: [{ id, params: changedValues as JsonObject }],
    }),
  };
}
