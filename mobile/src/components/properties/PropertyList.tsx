import type {
  PropertyDeclaration,
  PropertySet,
} from '@glowsmith/engine/catalog/propertyDeclarations';
import { isPropertyVisible } from '@glowsmith/engine/catalog/propertyDeclarations';
import type { Dimension } from '@glowsmith/engine/project/primitives';
import type { ReactElement, ReactNode } from 'react';
import { Fragment } from 'react';

import { Switch } from '~/atoms/Switch';
import { ColorField } from '~/components/color/ColorField';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { ReferenceChips } from '~/views/references/ReferenceChips';
import { ReferenceControl } from '~/views/references/ReferenceControl';

import { listAxes, NumberControl, RangeControl, VectorControl } from './NumberControls';
import { OptionRow } from './OptionRow';
import type { GestureCallbacks, ValueUpdate } from './propertyControl';
import { findCommonValue } from './propertyControl';
import type { RowLayout } from './PropertyRow';
import { PropertyRow } from './PropertyRow';
import { TextControl } from './TextControl';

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
export function PropertyList({ renderProperty, ...listProps }: PropertyListProps): ReactElement {
  const { propertySet, valueSets, dimension } = listProps;
  const visibleEntries = Object.entries(propertySet.properties).filter(([, declaration]) =>
    valueSets.every((values) => isPropertyVisible(declaration, values, dimension)),
  );
  return (
    <>
      {visibleEntries.map(([key, declaration], index) => (
        <Fragment key={key}>
          {renderProperty?.(key, declaration) ?? (
            <PropertyEditor {...listProps} propertyKey={key} isLeading={index === 0} />
          )}
        </Fragment>
      ))}
    </>
  );
}

function PropertyEditor({
  propertySet,
  propertyKey,
  isLeading,
  dimension,
  valueSets,
  elementId,
  onChange,
  gestureCallbacks,
  findOverrideAction,
}: PropertyListProps & { propertyKey: string; isLeading: boolean }): ReactElement | null {
  const labels = useCatalogLabels();
  const declaration = propertySet.properties[propertyKey];
  const label = labels.getPropertyLabel(propertySet.key, propertyKey);
  const rowProps = { label, onOverridePress: findOverrideAction?.(propertyKey) };
  // The declaration's type, which the switch below narrows, is also the type of the values.
  const values = valueSets.map((valueSet) => valueSet[propertyKey]) as never[];
  const commonValue = findCommonValue(values);
  const setValue = (value: unknown): void => onChange(propertyKey, () => value);
  const controlProps = {
    label,
    dimension,
    values,
    gestureCallbacks,
    onChange: (update: unknown) => onChange(propertyKey, update as ValueUpdate),
  };

  function renderRow(control: ReactElement, layout?: RowLayout): ReactElement {
    return (
      <PropertyRow {...rowProps} layout={layout}>
        {control}
      </PropertyRow>
    );
  }

  switch (declaration.type) {
    case 'number':
      return renderRow(<NumberControl {...controlProps} declaration={declaration} />);
    case 'vector2':
    case 'vector3':
      return renderRow(
        <VectorControl {...controlProps} declaration={declaration} />,
        listAxes(declaration, dimension).length === 3 ? 'stacked' : 'inline',
      );
    case 'range':
      return renderRow(<RangeControl {...controlProps} declaration={declaration} />);
    case 'boolean':
      return renderRow(
        <Switch accessibilityLabel={label} value={commonValue ?? false} onChange={setValue} />,
        'trailing',
      );
    case 'text':
      return renderRow(
        <TextControl
          label={label}
          value={commonValue}
          isMultiline={declaration.isMultiline}
          onChange={setValue}
        />,
      );
    case 'color':
      return renderRow(<ColorField label={label} value={values[0]} hasAlpha onChange={setValue} />);
    case 'option': {
      const options = declaration.options.map((value) => ({
        value,
        label: labels.getOptionLabel(propertySet.key, value),
      }));
      return (
        <OptionRow
          {...rowProps}
          options={options}
          value={commonValue}
          isLeading={isLeading}
          onChange={setValue}
        />
      );
    }
    case 'prefabList': {
      const prefabIds: readonly string[] = values[0];
      return renderRow(
        <ReferenceChips
          label={label}
          referenceType="prefab"
          values={prefabIds}
          onAdd={(id) => setValue([...prefabIds, id])}
          onRemove={(removedId) => setValue(prefabIds.filter((id) => id !== removedId))}
        />,
        'stacked',
      );
    }
    case 'points':
    case 'custom':
      return null;
    default: {
      const referenceType = declaration.type === 'asset' ? declaration.assetType : declaration.type;
      const emptyValue = declaration.default === null ? null : '';
      return renderRow(
        <ReferenceControl
          label={label}
          referenceType={referenceType}
          elementId={elementId}
          value={commonValue}
          onChange={(value) => setValue(value ?? emptyValue)}
        />,
      );
    }
  }
}
