import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '~/components/ListRow';
import { useTranslator } from '~/hooks/useTranslator';
import { exportMessages } from '~/locales/export';
import { gitMessages } from '~/locales/git';

export function ExportRows(): ReactElement {
  const translateExport = useTranslator(exportMessages);
  const translateGit = useTranslator(gitMessages);
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon="package"
        title={translateExport('title')}
        subtitle={translateExport('summary')}
        hasChevron
        onPress={() => navigation.navigate('Export')}
      />
      <ListRow
        icon="git-branch"
        title={translateGit('title')}
        subtitle={translateGit('summary')}
        hasChevron
        onPress={() => navigation.navigate('Git')}
      />
    </>
  );
}
