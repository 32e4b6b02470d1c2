import { type ExportFormat, isAndroidFormat } from '@glowsmith/engine/export/exportFormats';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Button } from '~/atoms/Button';
import { Banner } from '~/components/Banner';
import { Columns } from '~/components/Columns';
import { Screen } from '~/components/Screen';
import { Section } from '~/components/Section';
import { useCompileProblems } from '~/hooks/useCompileProblems';
import { useToast } from '~/contexts/ToastContext';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useShowSource } from '~/hooks/useShowSource';
import { useTranslator } from '~/hooks/useTranslator';
import { exportMessages } from '~/locales/export';
import { FormatPicker } from '~/views/export/FormatPicker';
import { PastExports } from '~/views/export/PastExports';
import { useExports } from '~/views/export/useExports';

export function ExportScreen(): ReactElement {
  const translate = useTranslator(exportMessages);
  const navigation = useNavigation();
  const projectName = useProjectSelector((reader) => reader.getProject().name);
  const compileError = useCompileProblems().find(({ severity }) => severity === 'error');
  const showSource = useShowSource();
  const { showError } = useToast();
  const { exportProject, ...pastExports } = useExports();
  const [format, setFormat] = useState<ExportFormat>('apk');

  function showCompileError(): void {
    navigation.goBack();
    if (compileError) showSource(compileError.location);
  }

  const action = isAndroidFormat(format)
    ? {
        label: translate('continue'),
        onPress: () => navigation.navigate('AndroidExport', { format }),
      }
    : { label: translate('exportAndShare'), onPress: () => exportProject(format).catch(showError) };
  return (
    <Screen
      isWide
      title={translate('title')}
      subtitle={projectName}
      footer={
        <Button
          variant="primary"
          isDisabled={!!compileError && format !== 'project-zip'}
          {...action}
        />
      }
    >
      {compileError && (
        <Banner
          tone="error"
          message={translate('hasErrors')}
          action={{ label: translate('showError'), onPress: showCompileError }}
        />
      )}
      <Columns
        start={
          <Section title={translate('format')}>
            <FormatPicker value={format} onChange={setFormat} />
          </Section>
        }
        end={
          <Section title={translate('pastExports')}>
            <PastExports {...pastExports} />
          </Section>
        }
      />
    </Screen>
  );
}
