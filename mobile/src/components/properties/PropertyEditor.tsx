import type { PropertySet } from '@glowsmith/engine/catalog/propertyDeclarations';
import type { Dimension } from '@glowsmith/engine/project/primitives';
import isDeepEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { memo } from 'react';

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

interface PropertyEditorProps {
  propertySet: PropertySet;
  propertyKey: string;
  isLeading: boolean;
  dimension: Dimension;
  /** One value for each edited target. */
  values: unknown[];
  elementId?: string;
  onChange(propertyKey: string, update: ValueUpdate): void;
  gestureCallbacks?: GestureCallbacks;
  onOverridePress?(): void;
}

/** The row of one property. Its props are compared by value, so an edit of another property skips it. */
export const PropertyEditor = memo(function PropertyEditor({
  propertySet,
  propertyKey,
  isLeading,
  dimension,
  values: targetValues,
  elementId,
  onChange,
  gestureCallbacks,
  onOverridePress,
}: PropertyEditorProps): ReactElement | null {
  const labels = useCatalogLabels();
  const declaration = propertySet.properties[propertyKey];
  const label = labels.getPropertyLabel(propertySet.key, propertyKey);
  const rowProps = { label, onOverridePress };
  // The declaration's type, which the switch below narrows, is also the type of the values.
  const values = targetValues as never[];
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
}, isDeepEqual);
