import type { PropertySet } from '@glowsmith/engine/catalog/propertyDeclarations';
import type { Transaction } from '@glowsmith/engine/project/ProjectReader';
import type { ReactElement } from 'react';

import type { PropertyValueSet } from '~/components/properties/PropertyList';
import { PropertyList } from '~/components/properties/PropertyList';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useGestureCallbacks } from '~/hooks/useGestureCallbacks';

interface StylePropertiesProps<Values> {
  propertySet: PropertySet;
  values: Values;
  onChange(transaction: Transaction, changedValues: Partial<Values>): void;
}

/** The rows of a theme's or a saved button's style. Each change, or each slide, is one undo entry. */
export function StyleProperties<Values extends PropertyValueSet>({
  propertySet,
  values,
  onChange,
}: StylePropertiesProps<Values>): ReactElement {
  const { store, history } = useProjectSession();
  const gestureCallbacks = useGestureCallbacks();
  return (
    <PropertyList
      propertySet={propertySet}
      dimension={store.getProject().dimension}
      valueSets={[values]}
      gestureCallbacks={gestureCallbacks}
      onChange={(key, update) =>
        history.applyEdit((transaction) =>
          onChange(transaction, { [key]: update(values[key]) } as Partial<Values>),
        )
      }
    />
  );
}
