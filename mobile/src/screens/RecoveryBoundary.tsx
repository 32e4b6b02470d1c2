import type { ReactElement, ReactNode } from 'react';
import { Component, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner } from '~/components/Banner';
import { Button } from '~/atoms/Button';
import { EmptyState } from '~/components/EmptyState';
import { ScrollContent } from '~/components/ScrollContent';
import { useOptionalProjectSession, useProjectSetter } from '~/contexts/ProjectContext';
import { useServices } from '~/contexts/ServicesContext';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { editorShellMessages } from '~/locales/editorShell';
import { EDITOR_LOCATION_PREFERENCE } from '~/state/openProject';

/** Replaces a screen that throws while rendering. The open project is held above it and survives. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <RecoveryScreen onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}

function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const translate = useTranslator(editorShellMessages);
  const translateCommon = useTranslator(commonMessages);
  const getErrorText = useErrorText();
  const { preferences } = useServices();
  const session = useOptionalProjectSession();
  const setProject = useProjectSetter();
  const [saveError, setSaveError] = useState<unknown>(null);

  useEffect(() => {
    session?.history.cancelGesture();
    Promise.all([
      session?.saveImmediately(),
      preferences.removeItem(EDITOR_LOCATION_PREFERENCE.key),
    ]).catch(setSaveError);
  }, [preferences, session]);

  function returnToProjects(): void {
    setProject(null);
    onRetry();
  }

  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <EmptyState
          icon="bug"
          tone="error"
          title={translate('recoveryTitle')}
          message={saveError ? undefined : translate('recoveryMessage')}
        />
        {!!saveError && <Banner tone="error" message={getErrorText(saveError)} />}
        <Button
          variant="primary"
          icon="rotate-cw"
          label={translateCommon('retry')}
          onPress={onRetry}
        />
        {session && <Button label={translate('backToProjects')} onPress={returnToProjects} />}
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
