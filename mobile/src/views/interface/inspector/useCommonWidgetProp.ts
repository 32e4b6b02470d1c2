import type { WidgetProps } from '@glowsmith/engine/catalog/elements/widget';
import { isWidgetRecord } from '@glowsmith/engine/ui/editor/WidgetTree';

import { findCommonValue } from '~/components/properties/propertyControl';
import { useProjectSelector } from '~/hooks/useProjectSelector';

/** Returns the value that all of the widgets have, or undefined if they differ. */
export function useCommonWidgetProp<Key extends keyof WidgetProps>(
  elementIds: readonly string[],
  key: Key,
): WidgetProps[Key] | undefined {
  return useProjectSelector((reader) =>
    findCommonValue(
      elementIds
        .map((id) => reader.findRecord('element', id))
        .filter(isWidgetRecord)
        .map(({ props }) => props[key]),
    ),
  );
}
