import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { EmptyState } from '~/components/EmptyState';
import { ScreenFooter } from '~/components/ScreenFooter';
import { useOptionalProjectSession } from '~/contexts/ProjectContext';
import { useToast } from '~/contexts/ToastContext';
import { useOwnListings, usePurchasedListings } from '~/hooks/store/storeQueries';
import { useOpenProject } from '~/hooks/useOpenProject';
import { useTranslator } from '~/hooks/useTranslator';
import { storeMessages } from '~/locales/store';

import { ListingGrid } from './ListingGrid';
import { useProjectChooser } from './useProjectChooser';

export function LibraryView(): ReactElement {
  const translate = useTranslator(storeMessages);
  return (
    <ListingGrid
      query={usePurchasedListings()}
      emptyState={
        <EmptyState
          icon="library"
          title={translate('noListings')}
          message={translate('libraryHint')}
        />
      }
    />
  );
}

export function UploadsView(): ReactElement {
  const translate = useTranslator(storeMessages);
  const navigation = useNavigation();
  const session = useOptionalProjectSession();
  const chooseProject = useProjectChooser();
  const openProject = useOpenProject();
  const { showError } = useToast();

  /** The form offers the assets of the open project. */
  async function startPublishing(): Promise<void> {
    if (!session) {
      const localId = await chooseProject();
      if (!localId) return;
      await openProject(localId);
    }
    navigation.navigate('Publish');
  }

  return (
    <>
      <ListingGrid
        query={useOwnListings()}
        emptyState={
          <EmptyState
            icon="cloud-upload"
            title={translate('noListings')}
            message={translate('uploadsHint')}
          />
        }
      />
      <ScreenFooter>
        <Button
          variant="primary"
          icon="upload"
          label={translate('publishAsset')}
          onPress={() => startPublishing().catch(showError)}
        />
      </ScreenFooter>
    </>
  );
}
