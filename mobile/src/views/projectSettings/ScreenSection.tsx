import { setOrientation, updateProject } from '@glowsmith/engine/project/edits/settingsEdits';
import { ORIENTATIONS } from '@glowsmith/engine/project/primitives';
import type { ProjectRecord } from '@glowsmith/engine/project/records/project';
import { DESIGN_LENGTH_LIMITS, SCALING_MODES } from '@glowsmith/engine/project/records/project';
import type { ReactElement } from 'react';

import { NumberField } from '~/components/numbers/NumberField';
import { OptionRow } from '~/components/properties/OptionRow';
import { PropertyRow } from '~/components/properties/PropertyRow';
import { SectionCard } from '~/components/SectionCard';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useGestureCallbacks } from '~/hooks/useGestureCallbacks';
import { useTranslator } from '~/hooks/useTranslator';
import { projectSettingsMessages } from '~/locales/projectSettings';

export function ScreenSection({ project }: { project: ProjectRecord }): ReactElement {
  const translate = useTranslator(projectSettingsMessages);
  const applyEdit = useApplyEdit();
  const gestureCallbacks = useGestureCallbacks();
  const { designResolution } = project;
  return (
    <SectionCard title={translate('screen')} icon="smartphone">
      <OptionRow
        label={translate('orientation')}
        isLeading
        value={project.orientation}
        options={ORIENTATIONS.map((value) => ({ value, label: translate(value) }))}
        onChange={(orientation) =>
          applyEdit((transaction) => setOrientation(transaction, orientation))
        }
      />
      {(['width', 'height'] as const).map((side) => (
        <PropertyRow key={side} label={translate(side)}>
          <NumberField
            {...gestureCallbacks}
            {...DESIGN_LENGTH_LIMITS}
            label={translate(side)}
            value={designResolution[side]}
            isInteger
            step={10}
            onChange={(length) =>
              applyEdit((transaction) =>
                updateProject(transaction, {
                  designResolution: { ...designResolution, [side]: length },
                }),
              )
            }
          />
        </PropertyRow>
      ))}
      <OptionRow
        label={translate('scaling')}
        value={project.scalingMode}
        options={SCALING_MODES.map((value) => ({ value, label: translate(value) }))}
        onChange={(scalingMode) =>
          applyEdit((transaction) => updateProject(transaction, { scalingMode }))
        }
      />
    </SectionCard>
  );
}
