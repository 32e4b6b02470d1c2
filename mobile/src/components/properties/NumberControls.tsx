import type { NumberLimits, NumberRange } from '@glowsmith/engine/catalog/propertyDeclarations';
import { findNumberError } from '@glowsmith/engine/catalog/propertySchemas';
import { unitMessages } from '@glowsmith/engine/locales/catalog/units';
import type { Dimension, Vector3 } from '@glowsmith/engine/project/primitives';
import isDeepEqual from 'fast-deep-equal';
import type { ReactElement } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionView } from '~/atoms/DirectionView';
import { Slider } from '~/atoms/Slider';
import type { NumberFieldProps } from '~/components/numbers/NumberField';
import { NumberField } from '~/components/numbers/NumberField';
import { useStableCallback } from '~/hooks/useStableCallback';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';

import type { GestureCallbacks, PropertyControlProps, ValueUpdate } from './propertyControl';
import { findCommonValue } from './propertyControl';

type Axis = keyof Vector3;

const AXIS_COLORS = { x: 'axisX', y: 'axisY', z: 'axisZ' } as const;

interface LimitedFieldProps extends Omit<NumberFieldProps, 'value' | 'unit'> {
  limits: NumberLimits;
  values: readonly number[];
  isUnitShown?: boolean;
}

function LimitedField({
  limits,
  values,
  isUnitShown = true,
  onChange,
  ...fieldProps
}: LimitedFieldProps): ReactElement {
  const translateUnit = useTranslator(unitMessages);
  const { min, max, isInteger, step, unit } = limits;
  function changeValue(value: number): void {
    const error = findNumberError(value, limits);
    if (error) throw error;
    onChange(value);
  }
  return (
    <NumberField
      {...fieldProps}
      min={min}
      max={max}
      isInteger={isInteger}
      step={step}
      unit={unit && isUnitShown ? translateUnit(unit) : undefined}
      value={findCommonValue(values) ?? null}
      onChange={changeValue}
    />
  );
}

export function NumberControl({
  label,
  declaration,
  values,
  onChange,
  gestureCallbacks,
}: PropertyControlProps<'number', number>): ReactElement {
  const { min = 0, max = 1, step, hasSlider } = declaration;
  const commonProps = { ...gestureCallbacks, onChange: (value: number) => onChange(() => value) };
  return (
    <View style={styles.row}>
      {hasSlider && (
        <Slider
          {...commonProps}
          accessibilityLabel={label}
          value={values[0]}
          min={min}
          max={max}
          step={step}
          style={styles.fill}
        />
      )}
      <LimitedField
        {...commonProps}
        label={label}
        limits={declaration}
        values={values}
        style={hasSlider ? styles.sliderField : styles.fill}
      />
    </View>
  );
}

export function listAxes(
  { type, unit }: { type: string; unit?: string },
  dimension: Dimension,
): Axis[] {
  if (type === 'vector2') return ['x', 'y'];
  if (dimension === '3d') return ['x', 'y', 'z'];
  // In 2D, the only rotation is the one about z.
  return unit === 'degrees' ? ['z'] : ['x', 'y'];
}

interface AxisFieldProps {
  label: string;
  axis: Axis;
  /** Whether the vector shows no other axis. */
  isSingle: boolean;
  limits: NumberLimits;
  values: readonly number[];
  onChange(update: ValueUpdate<Vector3>): void;
  gestureCallbacks?: GestureCallbacks;
}

/** Its props are compared by value, so a drag along another axis skips it. */
const AxisField = memo(function AxisField({
  label,
  axis,
  isSingle,
  onChange,
  gestureCallbacks,
  ...fieldProps
}: AxisFieldProps): ReactElement {
  return (
    <LimitedField
      {...fieldProps}
      {...gestureCallbacks}
      label={isSingle ? label : `${label} ${axis.toUpperCase()}`}
      prefix={isSingle ? undefined : axis.toUpperCase()}
      prefixColor={AXIS_COLORS[axis]}
      isUnitShown={isSingle}
      onChange={(value) => onChange((vector) => ({ ...vector, [axis]: value }))}
      style={styles.fill}
    />
  );
}, isDeepEqual);

export function VectorControl({
  label,
  declaration,
  dimension,
  values,
  onChange,
  gestureCallbacks,
}: PropertyControlProps<'vector2' | 'vector3', Vector3>): ReactElement {
  const axes = listAxes(declaration, dimension);
  const handleChange = useStableCallback(onChange);
  return (
    <DirectionView direction="ltr" style={styles.row}>
      {axes.map((axis) => (
        <AxisField
          key={axis}
          label={label}
          axis={axis}
          isSingle={axes.length === 1}
          limits={declaration}
          values={values.map((vector) => vector[axis])}
          onChange={handleChange}
          gestureCallbacks={gestureCallbacks}
        />
      ))}
    </DirectionView>
  );
}

export function RangeControl({
  label,
  declaration,
  values,
  onChange,
  gestureCallbacks,
}: PropertyControlProps<'range', NumberRange>): ReactElement {
  const translate = useTranslator(inspectorMessages);
  const commonProps = {
    ...gestureCallbacks,
    limits: declaration,
    isUnitShown: false,
    style: styles.fill,
  };
  // Moving one bound past the other takes the other along.
  return (
    <View style={styles.row}>
      <LimitedField
        {...commonProps}
        label={`${label} ${translate('minimum')}`}
        prefix={translate('minimum')}
        values={values.map(({ min }) => min)}
        onChange={(min) => onChange(({ max }) => ({ min, max: Math.max(min, max) }))}
      />
      <LimitedField
        {...commonProps}
        label={`${label} ${translate('maximum')}`}
        prefix={translate('maximum')}
        values={values.map(({ max }) => max)}
        onChange={(max) => onChange(({ min }) => ({ min: Math.min(min, max), max }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  sliderField: { minWidth: 64 },
});
