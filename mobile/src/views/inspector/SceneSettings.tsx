import { environmentProperties } from '@glowsmith/engine/catalog/elements/environment';
import { sceneProperties } from '@glowsmith/engine/catalog/elements/scene';
import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { PropertyList } from '~/components/properties/PropertyList';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useGestureCallbacks } from '~/hooks/useGestureCallbacks';
import { useRecord } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { inspectorMessages } from '~/locales/inspector';

import { InspectorCard } from './InspectorCard';

/** What the inspector shows while no element is selected. */
export function SceneSettings({ containerId }: { containerId: string }): ReactElement {
  const { store, history } = useProjectSession();
  const translate = useTranslator(inspectorMessages);
  const gestureCallbacks = useGestureCallbacks();
  const scene = useRecord('scene', containerId);
  if (!scene) return <Banner icon="package" message={translate('selectInPrefab')} />;

  const listProps = { dimension: store.getProject().dimension, gestureCallbacks };
  const sceneValues: Record<string, unknown> = scene;
  const environmentValues: Record<string, unknown> = scene.environment;
  const updateScene = (fields: object): void =>
    history.applyEdit((transaction) => transaction.putRecord({ ...scene, ...fields }));
  return (
    <>
      <InspectorCard propertySet={sceneProperties} title={translate('scene')}>
        <PropertyList
          {...listProps}
          propertySet={sceneProperties}
          valueSets={[{ ...sceneValues, hasSky: scene.environment.hasSky }]}
          onChange={(key, update) => updateScene({ [key]: update(sceneValues[key]) })}
        />
      </InspectorCard>
      <InspectorCard propertySet={environmentProperties}>
        <PropertyList
          {...listProps}
          propertySet={environmentProperties}
          valueSets={[environmentValues]}
          onChange={(key, update) =>
            updateScene({
              environment: { ...environmentValues, [key]: update(environmentValues[key]) },
            })
          }
        />
      </InspectorCard>
    </>
  );
}
