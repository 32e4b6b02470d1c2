import type { Steps } from '../../tasks/steps';
import type { ElementRecord } from '../records/element';
import { getDefaultContent } from '../records/element';
import { applyOverrides } from '../records/elementOverrides';
import type { StoredElement } from '../records/storedElement';

export interface ContainedElement {
  containerId: string;
  stored: StoredElement;
}

/**
 * Fills in each element's values from its template or its defaults. A Git merge can leave a link
 * to a removed element or form a cycle; such a parent or template link is dropped.
 */
export function* resolveElements(
  elementsById: ReadonlyMap<string, ContainedElement>,
): Steps<ElementRecord[]> {
  const resolvedById = new Map<string, ElementRecord>();
  const visitingIds = new Set<string>();

  function resolveLink(id: string | undefined): ElementRecord | undefined {
    if (id === undefined || visitingIds.has(id)) return undefined;
    const element = elementsById.get(id);
    return resolvedById.get(id) ?? (element && resolveElement(element));
  }

  function resolveElement({ containerId, stored }: ContainedElement): ElementRecord {
    visitingIds.add(stored.id);
    const parent = resolveLink(stored.parentId);
    const linkedTemplate = resolveLink(stored.templateElementId);
    visitingIds.delete(stored.id);
    const template = linkedTemplate?.kind === stored.kind ? linkedTemplate : undefined;
    const element = {
      recordType: 'element',
      id: stored.id,
      containerId,
      parentId: parent?.containerId === containerId ? parent.id : null,
      order: stored.order,
      prefabId: template && stored.prefabId ? stored.prefabId : null,
      templateElementId: template?.id ?? null,
      ...applyOverrides(template ?? getDefaultContent(stored.kind), stored),
    } as ElementRecord;
    resolvedById.set(stored.id, element);
    return element;
  }

  for (const id of elementsById.keys()) {
    resolveLink(id);
    yield;
  }
  return [...resolvedById.values()];
}
