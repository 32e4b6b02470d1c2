import { StyleSheet } from 'react-native';

import { ChoiceSheet } from '~/components/choices/ChoiceSheet';
import { useDialogs } from '~/contexts/DialogContext';
import { useOptionalProjectSession } from '~/contexts/ProjectContext';
import { useProjectLibrary } from '~/contexts/ProjectLibraryContext';
import { useTranslator } from '~/hooks/useTranslator';
import { storeMessages } from '~/locales/store';
import { RADII } from '~/theme/theme';
import { ProjectThumbnail } from '~/views/home/ProjectThumbnail';

/** Returns a function that asks for a project, and resolves to its local id unless cancelled. */
export function useProjectChooser(): () => Promise<string | null | undefined> {
  const translate = useTranslator(storeMessages);
  const library = useProjectLibrary();
  const openLocalId = useOptionalProjectSession()?.localId;
  const { showDialog } = useDialogs();
  return async () => {
    const choices = (await library.listProjects()).flatMap((summary) =>
      summary.project
        ? {
            value: summary.localId,
            title: summary.project.name,
            leading: <ProjectThumbnail summary={summary} style={styles.thumbnail} />,
          }
        : [],
    );
    return showDialog((close) => (
      <ChoiceSheet
        title={translate('chooseProject')}
        choices={choices}
        selectedValue={openLocalId}
        onClose={close}
      />
    ));
  };
}

const styles = StyleSheet.create({
  thumbnail: { width: 56, height: 42, borderRadius: RADII.small },
});
