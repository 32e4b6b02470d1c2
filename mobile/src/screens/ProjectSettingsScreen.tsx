import { setCollisionGroupName } from '@glowsmith/engine/project/edits/collisionGroupEdits';
import {
  addInputAction,
  addTag,
  removeTag,
  renameTag,
} from '@glowsmith/engine/project/edits/settingsEdits';
import { MAX_COLLISION_GROUP_COUNT } from '@glowsmith/engine/project/records/project';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { Chip } from '~/atoms/Chip';
import { ChipRow } from '~/components/ChipRow';
import { Columns } from '~/components/Columns';
import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { projectSettingsMessages } from '~/locales/projectSettings';
import { CollisionMatrix } from '~/views/projectSettings/CollisionMatrix';
import { InputActionCard } from '~/views/projectSettings/InputActionCard';
import { ScreenSection } from '~/views/projectSettings/ScreenSection';
import { useNamedItemActions } from '~/views/projectSettings/useNamedItemActions';

export function ProjectSettingsScreen(): ReactElement {
  const translate = useTranslator(projectSettingsMessages);
  const project = useProjectSelector((store) => store.getProject());
  const { promptName, showItemMenu } = useNamedItemActions();
  const groupCount = project.collisionGroups.length;

  function showTagMenu(tag: string): void {
    showItemMenu(tag, {
      rename: (transaction, name) => renameTag(transaction, tag, name),
      remove: (transaction) => removeTag(transaction, tag),
    });
  }

  return (
    <Screen isWide title={translate('title')} subtitle={project.name}>
      <Columns
        start={
          <>
            <ScreenSection project={project} />
            <Section title={translate('inputActions')}>
              <AppText variant="caption" color="mutedText">
                {translate('inputActionsHint')}
              </AppText>
              {project.inputActions.map((action) => (
                <InputActionCard key={action.name} action={action} />
              ))}
              <ChipRow>
                <Chip
                  label={translate('addButton')}
                  icon="plus"
                  onPress={() =>
                    promptName(translate('addButton'), (transaction, name) =>
                      addInputAction(transaction, 'button', name),
                    )
                  }
                />
                <Chip
                  label={translate('addStick')}
                  icon="plus"
                  onPress={() =>
                    promptName(translate('addStick'), (transaction, name) =>
                      addInputAction(transaction, 'stick', name),
                    )
                  }
                />
              </ChipRow>
            </Section>
          </>
        }
        end={
          <>
            <Section title={translate('tags')}>
              <ChipRow>
                {project.tags.map((tag) => (
                  <Chip key={tag} label={tag} icon="tag" onPress={() => showTagMenu(tag)} />
                ))}
                <Chip
                  label={translate('addTag')}
                  icon="plus"
                  onPress={() => promptName(translate('addTag'), addTag)}
                />
              </ChipRow>
            </Section>
            <Section title={translate('collisions')}>
              <AppText variant="caption" color="mutedText">
                {translate('collisionsHint')}
              </AppText>
              <Card>
                <CollisionMatrix project={project} />
              </Card>
              <Button
                label={translate('addGroup')}
                icon="plus"
                isDisabled={groupCount >= MAX_COLLISION_GROUP_COUNT}
                onPress={() =>
                  promptName(translate('addGroup'), (transaction, name) =>
                    setCollisionGroupName(transaction, groupCount, name),
                  )
                }
              />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
