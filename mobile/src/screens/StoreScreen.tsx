import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '~/atoms/SegmentedControl';
import { Screen } from '~/components/Screen';
import { useTranslator } from '~/hooks/useTranslator';
import { useIsCompactWidth } from '~/hooks/useWindowClass';
import { storeMessages } from '~/locales/store';
import { LibraryView, UploadsView } from '~/views/store/AccountListings';
import { BrowseView } from '~/views/store/BrowseView';
import { SignInGate } from '~/views/store/SignInGate';

const STORE_PAGES = ['browse', 'library', 'uploads'] as const;

export function StoreScreen(): ReactElement {
  const translate = useTranslator(storeMessages);
  const [page, setPage] = useState<(typeof STORE_PAGES)[number]>('browse');
  const isCompact = useIsCompactWidth();
  const pageControl = (
    <SegmentedControl
      accessibilityLabel={translate('store')}
      options={STORE_PAGES.map((value) => ({ value, label: translate(value) }))}
      value={page}
      onChange={(value) => setPage(value)}
      style={isCompact ? styles.pages : styles.headerPages}
    />
  );
  return (
    <Screen title={translate('store')} isScrollable={false} actions={!isCompact && pageControl}>
      {isCompact && pageControl}
      {page === 'browse' && <BrowseView />}
      {page === 'library' && (
        <SignInGate message={translate('libraryHint')}>
          <LibraryView />
        </SignInGate>
      )}
      {page === 'uploads' && (
        <SignInGate message={translate('uploadsHint')}>
          <UploadsView />
        </SignInGate>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pages: { marginHorizontal: 16, marginVertical: 4 },
  headerPages: { minWidth: 400, marginEnd: 8 },
});
