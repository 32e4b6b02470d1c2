import type {
  PropertyDeclaration,
  PropertySet,
} from '@glowsmith/engine/catalog/propertyDeclarations';
import { isPropertyVisible } from '@glowsmith/engine/catalog/propertyDeclarations';
import type { Dimension } from '@glowsmith/engine/project/primitives';
import type { ReactElement, ReactNode } from 'react';
import { Fragment } from 'react';

import { useStableCallback } from '~/hooks/useStableCallback';

import type { GestureCallbacks, ValueUpdate } from './propertyControl';
import { PropertyEditor } from './PropertyEditor';

/** The property types whose choices depend on the element. */
const ELEMENT_SCOPED_TYPES = new Set<PropertyDeclaration['type']>(['clip', 'variable']);

export type PropertyValueSet = Readonly<Record<string, unknown>>;

export interface PropertyListProps {
  propertySet: PropertySet;
  dimension: Dimension;
  /** The values of each edited target. */
  valueSets: readonly PropertyValueSet[];
  /** The element whose clips and variables the pickers offer. */
  elementId?: string;
  /** May throw an `AppError` to refuse the value. */
  onChange(propertyKey: string, update: ValueUpdate): void;
  gestureCallbacks?: GestureCallbacks;
  /** Returns what a press on an overridden property's label does, or undefined if it is inherited. */
  findOverrideAction?(propertyKey: string): (() => void) | undefined;
  /** Replaces a property's row unless it returns undefined. `points` and `custom` have no other row. */
  renderProperty?(propertyKey: string, declaration: PropertyDeclaration): ReactNode;
}

/** The rows of one property set, generated from its declarations. */
export function PropertyList({
  propertySet,
  dimension,
  valueSets,
  elementId,
  onChange,
  gestureCallbacks,
  findOverrideAction,
  renderProperty,
}: PropertyListProps): ReactElement {
  const handleChange = useStableCallback(onChange);
  const visibleEntries = Object.entries(propertySet.properties).filter(([, declaration]) =>
    valueSets.every((values) => isPropertyVisible(declaration, values, dimension)),
  );
  return (
    <>
      {visibleEntries.map(([key, declaration], index) => (
        <Fragment key={key}>
          {renderProperty?.(key, declaration) ?? (
            <PropertyEditor
              propertySet={propertySet}
              propertyKey={key}
              isLeading={index === 0}
              dimension={dimension}
              values={valueSets.map((values) => values[key])}
              elementId={ELEMENT_SCOPED_TYPES.has(declaration.type) ? elementId : undefined}
              onChange={handleChange}
              gestureCallbacks={gestureCallbacks}
              onOverridePress={findOverrideAction?.(key)}
            />
          )}
        </Fragment>
      ))}
    </>
  );
}
