import { isLargeSelection } from '@glowsmith/engine/editor/largeSelection';
import { updateElement } from '@glowsmith/engine/project/edits/elementEdits';
import { getInheritedContent } from '@glowsmith/engine/project/prefabs/overrideEdits';
import type { Transaction } from '@glowsmith/engine/project/ProjectReader';
import isDeepEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';

import type { ValueUpdate } from '~/components/properties/propertyControl';
import type { PropertyListProps, PropertyValueSet } from '~/components/properties/PropertyList';
import { PropertyList } from '~/components/properties/PropertyList';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useGestureCallbacks } from '~/hooks/useGestureCallbacks';
import { useProjectSelector, useRecord } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';

import type { ElementSection } from './elementSections';
import { useEditElements } from './useEditElements';
import { useOverrideMenu } from './useOverrideMenu';

interface ElementPropertiesProps extends Pick<PropertyListProps, 'propertySet' | 'renderProperty'> {
  elementIds: readonly string[];
  section: ElementSection;
  /** For a section that stores only the values that were set. */
  defaultValues?: PropertyValueSet;
}

/** Edits one section of the selected elements. It renders again only when that section changes. */
export function ElementProperties({
  elementIds,
  section,
  defaultValues,
  ...listProps
}: ElementPropertiesProps): ReactElement | null {
  const { store } = useProjectSession();
  const translate = useTranslator(inspectorMessages);
  const labels = useCatalogLabels();
  const gestureCallbacks = useGestureCallbacks({ isDeferred: isLargeSelection(elementIds) });
  const editElements = useEditElements(elementIds);
  const showOverrideMenu = useOverrideMenu();
  const [firstId] = elementIds;
  const template = useRecord(
    'element',
    useProjectSelector(
      (reader) => reader.findRecord('element', firstId)?.templateElementId ?? null,
    ),
  );
  const storedValueSets = useProjectSelector((reader) =>
    elementIds.flatMap((id) => {
      const element = reader.findRecord('element', id);
      const values = element && section.readValues(element);
      return values ? [values] : [];
    }),
  );
  if (storedValueSets.length < elementIds.length) return null;
  const valueSets = storedValueSets.map((values) => ({ ...defaultValues, ...values }));

  function writeValue(
    transaction: Transaction,
    id: string,
    key: string,
    update: ValueUpdate,
  ): void {
    const values = {
      ...defaultValues,
      ...section.readValues(transaction.getRecord('element', id)),
    };
    updateElement(transaction, id, section.createOverrides({ [key]: update(values[key]) }));
  }

  function findOverrideAction(key: string): (() => void) | undefined {
    if (!template || elementIds.length > 1) return undefined;
    const inheritedValues = section.readValues(
      getInheritedContent(store, store.getRecord('element', firstId)),
    );
    const inheritedValue = { ...defaultValues, ...inheritedValues }[key];
    if (!inheritedValues || isDeepEqual(inheritedValue, valueSets[0][key])) return undefined;
    const name = labels.getPropertyLabel(listProps.propertySet.key, key);
    return () =>
      showOverrideMenu(translate('overridden', { name }), {
        apply: (transaction) => writeValue(transaction, template.id, key, () => valueSets[0][key]),
        revert: (transaction) => writeValue(transaction, firstId, key, () => inheritedValue),
      });
  }

  return (
    <PropertyList
      {...listProps}
      dimension={store.getProject().dimension}
      valueSets={valueSets}
      elementId={firstId}
      gestureCallbacks={gestureCallbacks}
      findOverrideAction={findOverrideAction}
      onChange={(key, update) =>
        editElements((transaction, id) => writeValue(transaction, id, key, update))
      }
    />
  );
}
