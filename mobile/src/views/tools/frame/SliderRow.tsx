import type { NumberLimits } from '@glowsmith/engine/catalog/propertyDeclarations';
import type { ReactElement } from 'react';

import { NumberControl } from '~/components/properties/NumberControls';
import { PropertyRow } from '~/components/properties/PropertyRow';

interface SliderRowProps {
  label: string;
  value: number;
  limits: NumberLimits;
  /** Makes a slide or a scrub one undo entry. */
  history: { beginGesture(): void; commitGesture(): void };
  onChange(value: number): void;
}

export function SliderRow({
  label,
  value,
  limits,
  history,
  onChange,
}: SliderRowProps): ReactElement {
  return (
    <PropertyRow label={label}>
      <NumberControl
        label={label}
        dimension="2d"
        declaration={{ type: 'number', default: value, hasSlider: true, step: 0.01, ...limits }}
        values={[value]}
        gestureCallbacks={{
          onGestureBegin: history.beginGesture,
          onGestureCommit: history.commitGesture,
        }}
        onChange={(update) => onChange(update(value))}
      />
    </PropertyRow>
  );
}
