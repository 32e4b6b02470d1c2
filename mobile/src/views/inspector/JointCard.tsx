import { jointProperties } from '@glowsmith/engine/catalog/elements/joint';
import type { JointRecord } from '@glowsmith/engine/project/records/joint';
import { JOINT_TYPES } from '@glowsmith/engine/project/records/joint';
import type { ReactElement } from 'react';

import { OptionRow } from '~/components/properties/OptionRow';
import { PropertyList } from '~/components/properties/PropertyList';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useGestureCallbacks } from '~/hooks/useGestureCallbacks';
import { useProjectSelector } from '~/hooks/useProjectSelector';

import { CanvasEditButton } from './CanvasEditButton';
import { InspectorCard } from './InspectorCard';

/** One joint, as seen from the selected element. */
export function JointCard({
  joint,
  elementId,
}: {
  joint: JointRecord;
  elementId: string;
}): ReactElement {
  const { store, history } = useProjectSession();
  const labels = useCatalogLabels();
  const gestureCallbacks = useGestureCallbacks();
  const otherId = joint.aId === elementId ? joint.bId : joint.aId;
  const otherName = useProjectSelector((reader) => reader.findRecord('element', otherId)?.name);
  const typeOptions = JOINT_TYPES.map((value) => ({
    value,
    label: labels.getOptionLabel(jointProperties.key, value),
  }));
  const values: Record<string, unknown> = { ...joint.params, type: joint.type };

  function updateJoint(fields: Partial<JointRecord>): void {
    history.applyEdit((transaction) => transaction.putRecord({ ...joint, ...fields }));
  }

  return (
    <InspectorCard
      propertySet={jointProperties}
      title={`${labels.getOptionLabel(jointProperties.key, joint.type)} · ${otherName}`}
      onRemove={() => history.applyEdit((transaction) => transaction.removeRecord(joint.id))}
    >
      <OptionRow
        label={labels.getPropertyLabel(jointProperties.key, 'type')}
        options={typeOptions}
        value={joint.type}
        isLeading
        onChange={(type) => updateJoint({ type })}
      />
      <PropertyList
        propertySet={jointProperties}
        dimension={store.getProject().dimension}
        valueSets={[values]}
        gestureCallbacks={gestureCallbacks}
        onChange={(key, update) =>
          updateJoint({ params: { ...joint.params, [key]: update(values[key]) } })
        }
      />
      <CanvasEditButton target={{ type: 'jointAnchors', jointId: joint.id }} />
    </InspectorCard>
  );
}
