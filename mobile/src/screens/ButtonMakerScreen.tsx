import { insertWidgetPrefab } from '@glowsmith/engine/ui/editor/insertWidget';
import { isWidgetRecord } from '@glowsmith/engine/ui/editor/WidgetTree';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useState } from 'react';

import { useEditorStore } from '~/contexts/EditorStateContext';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useBackButton } from '~/hooks/useBackButton';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import type { InterfaceRouteParams } from '~/navigation/routes/interfaceRoutes';
import type { RouteProps } from '~/navigation/RouteScreens';
import { ButtonEditor } from '~/views/interface/buttons/ButtonEditor';
import { ButtonGallery } from '~/views/interface/buttons/ButtonGallery';

/** Edits a saved button directly in the project, so leaving the screen loses nothing. */
export function ButtonMakerScreen({
  route,
}: RouteProps<InterfaceRouteParams, 'ButtonMaker'>): ReactElement {
  const navigation = useNavigation();
  const editorStore = useEditorStore();
  const applyEdit = useApplyEdit();
  const isFromScene = route.params !== undefined;
  const [prefabId, setPrefabId] = useState(route.params?.prefabId ?? null);
  const button = useProjectSelector((reader) =>
    reader.findRecord('element', (prefabId && reader.listChildIds(prefabId).at(0)) ?? null),
  );
  const closeButton = (): void => (isFromScene ? navigation.goBack() : setPrefabId(null));
  useBackButton(button !== undefined, closeButton);
  if (!isWidgetRecord(button) || !button.props.buttonStyle)
    return <ButtonGallery onOpen={setPrefabId} />;

  const addToScene = (): void => {
    const { containerId, selectedElementIds, selectElements, setTab } = editorStore.getState();
    const instance = applyEdit((transaction) =>
      insertWidgetPrefab(
        transaction,
        { containerId, selectedId: selectedElementIds.at(0) ?? null },
        button.containerId,
      ),
    );
    if (!instance) return;
    selectElements([instance.id]);
    setTab('interface');
    navigation.dispatch(StackActions.popTo('Editor'));
  };
  return (
    <ButtonEditor
      key={button.id}
      button={button}
      buttonStyle={button.props.buttonStyle}
      onBack={closeButton}
      onAddToScene={isFromScene ? undefined : addToScene}
    />
  );
}
