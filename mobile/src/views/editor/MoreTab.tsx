import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '~/atoms/Card';
import { Columns } from '~/components/Columns';
import { ListRow } from '~/components/ListRow';
import { ScrollContent } from '~/components/ScrollContent';
import { Section } from '~/components/Section';
import { useTranslator } from '~/hooks/useTranslator';
import { editorShellMessages } from '~/locales/editorShell';
import { ExportRows } from '~/views/export/ExportRows';
import { ProjectSettingsRows } from '~/views/projectSettings/ProjectSettingsRows';
import { StoreRow } from '~/views/store/StoreRow';
import { ToolRows } from '~/views/tools/ToolRows';

import { EditorTopBar } from './EditorTopBar';

export function MoreTab(): ReactElement {
  const translate = useTranslator(editorShellMessages);
  const navigation = useNavigation();
  return (
    <>
      <EditorTopBar title={translate('more')} />
      <ScrollContent isWide>
        <Columns
          start={
            <Section title={translate('projectSection')}>
              <Card isFlush>
                <ExportRows />
                <ProjectSettingsRows />
              </Card>
            </Section>
          }
          end={
            <Section title={translate('assetsSection')}>
              <Card isFlush>
                <StoreRow />
                <ToolRows />
              </Card>
            </Section>
          }
          secondary={
            <Section title={translate('appSection')}>
              <Card isFlush>
                <ListRow
                  icon="settings"
                  title={translate('settings')}
                  subtitle={translate('settingsSummary')}
                  hasChevron
                  onPress={() => navigation.navigate('Settings')}
                />
              </Card>
            </Section>
          }
        />
      </ScrollContent>
    </>
  );
}
