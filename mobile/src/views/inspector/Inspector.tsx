import { transformProperties } from '@glowsmith/engine/catalog/elements/transform';
import { isLargeSelection } from '@glowsmith/engine/editor/largeSelection';
import type { ReactElement, ReactNode } from 'react';
import { memo, useDeferredValue, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { LoadingState } from '~/components/LoadingState';
import { findCommonValue } from '~/components/properties/propertyControl';
import { useEditorState } from '~/contexts/EditorStateContext';
import { useHasPendingEdit } from '~/hooks/useHasPendingEdit';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { variableMessages } from '~/locales/variables';
import { WidgetCards } from '~/views/interface/inspector/WidgetCards';
import { VariablesCard } from '~/views/variables/VariablesCard';

import { AddSectionButtons } from './AddSectionButtons';
import { AnimationCard } from './AnimationCard';
import { AddBehaviorButton } from './behaviors/AddBehaviorButton';
import { BehaviorCard } from './behaviors/BehaviorCard';
import { BodyCard } from './BodyCard';
import { ElementProperties } from './ElementProperties';
import { createFieldSection } from './elementSections';
import { GeneralCard } from './GeneralCard';
import { InspectorCard } from './InspectorCard';
import { JointCard } from './JointCard';
import { KindCard } from './KindCard';
import { OverridesBanner } from './OverridesBanner';
import { SceneSettings } from './SceneSettings';
import { ScriptCard } from './scripts/ScriptCard';

const TRANSFORM_SECTION = createFieldSection('transform');

/** The sections that all selected elements have, or the scene's settings if none is selected. */
export const Inspector = memo(function Inspector(): ReactElement {
  const selectedIds = useEditorState((state) => state.selectedElementIds);
  // Reading a large selection after each batch of a sliced edit takes longer than the batch.
  const isLoading = useHasPendingEdit() && isLargeSelection(selectedIds);
  const firstId = useProjectSelector((store) =>
    selectedIds.find((id) => store.findRecord('element', id)),
  );
  // The content of a large selection keeps its height, and so its scroll offset, while it is unmounted.
  const [contentSize, setContentSize] = useState({ selectedIds, height: 0 });
  const minHeight = contentSize.selectedIds === selectedIds ? contentSize.height : 0;
  const scrollViewRef = useRef<ScrollView>(null);
  // The cards stay mounted for the next element, so that only the rows that differ render.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [firstId]);
  return (
    <View style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.content, { minHeight }]}
        onContentSizeChange={(_, height) => {
          if (isLargeSelection(selectedIds)) setContentSize({ selectedIds, height });
        }}
      >
        {!isLoading && <InspectorContent selectedIds={selectedIds} />}
      </ScrollView>
      {isLoading && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
    </View>
  );
});

function InspectorContent({ selectedIds }: { selectedIds: readonly string[] }): ReactElement {
  const containerId = useEditorState((state) => state.containerId);
  const elementIds = useProjectSelector((store) =>
    selectedIds.filter((id) => store.findRecord('element', id)),
  );
  return elementIds.length > 0 ? (
    <SelectionSections elementIds={elementIds} />
  ) : (
    <SceneSettings containerId={containerId} />
  );
}

/** Mounts the cards that start below the sheet's edge in a later render, which a touch can interrupt. */
function DeferredCards({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}

function SelectionSections({ elementIds }: { elementIds: readonly string[] }): ReactElement {
  const translateVariable = useTranslator(variableMessages);
  const singleId = elementIds.length === 1 ? elementIds[0] : null;
  const joints = useProjectSelector((store) => (singleId ? store.listJointsOf(singleId) : []));
  const behaviors = useProjectSelector((store) => store.findRecord('element', singleId)?.behaviors);
  const scripts = useProjectSelector((store) => store.findRecord('element', singleId)?.scripts);
  const { kind, hasBody, hasAnimation, hasWidget } = useProjectSelector((store) => {
    const elements = elementIds.map((id) => store.findRecord('element', id));
    return {
      kind: findCommonValue(elements.map((element) => element?.kind)),
      hasBody: elements.every((element) => element?.body),
      hasAnimation: elements.every((element) => element?.animation),
      hasWidget: elements.some((element) => element?.kind === 'ui'),
    };
  });
  return (
    <>
      {singleId && <OverridesBanner elementId={singleId} />}
      {kind === 'ui' && <WidgetCards elementIds={elementIds} />}
      {!hasWidget && (
        <InspectorCard propertySet={transformProperties}>
          <ElementProperties
            elementIds={elementIds}
            propertySet={transformProperties}
            section={TRANSFORM_SECTION}
          />
        </InspectorCard>
      )}
      {singleId &&
        behaviors?.map((behavior) => (
          <BehaviorCard key={behavior.id} elementId={singleId} behavior={behavior} />
        ))}
      {singleId &&
        scripts?.map((attachment) => (
          <ScriptCard key={attachment.id} elementId={singleId} attachment={attachment} />
        ))}
      <AddBehaviorButton elementIds={elementIds} />
      <AddSectionButtons
        elementIds={elementIds}
        canAddBody={!hasBody && !hasWidget}
        canAddAnimation={!hasAnimation}
        canAddJoint={!!singleId && hasBody}
      />
      <DeferredCards>
        {hasBody && <BodyCard elementIds={elementIds} />}
        {singleId &&
          joints.map((joint) => <JointCard key={joint.id} joint={joint} elementId={singleId} />)}
        {hasAnimation && <AnimationCard elementIds={elementIds} />}
        {kind && kind !== 'empty' && kind !== 'ui' && (
          <KindCard key={kind} elementIds={elementIds} kind={kind} />
        )}
        <GeneralCard elementIds={elementIds} />
        {singleId && (
          <VariablesCard
            scope="element"
            ownerId={singleId}
            title={translateVariable('variables')}
          />
        )}
      </DeferredCards>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { gap: 8, paddingHorizontal: 12, paddingTop: 4, paddingBottom: 24 },
});
