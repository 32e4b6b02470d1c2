import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { IconButton } from '~/atoms/IconButton';
import { ButtonRow } from '~/components/ButtonRow';
import { FormTextField } from '~/components/FormTextField';
import { ListRow } from '~/components/ListRow';
import { useDialogs } from '~/contexts/DialogContext';
import { useTranslator } from '~/hooks/useTranslator';
import { commonMessages } from '~/locales/common';
import { exportMessages } from '~/locales/export';

import type { AndroidForm } from './androidForm';
import { useKeystores } from './useKeystores';

export function SigningCard({
  form: { control, setValue, clearErrors },
}: {
  form: UseFormReturn<AndroidForm>;
}): ReactElement {
  const translate = useTranslator(exportMessages);
  const translateCommon = useTranslator(commonMessages);
  const { showActionMenu } = useDialogs();
  const {
    field: { value: selectedFileName },
    fieldState,
  } = useController({ control, name: 'keystoreFileName' });
  const keystores = useKeystores(selectKeystore);

  function selectKeystore(fileName: string, password = ''): void {
    setValue('keystoreFileName', fileName);
    setValue('storePassword', password);
    setValue('alias', '');
    setValue('keyPassword', '');
    clearErrors(['keystoreFileName', 'storePassword', 'alias', 'keyPassword']);
  }

  function showKeystoreMenu(): void {
    showActionMenu({
      title: translate('keystore'),
      actions: [
        ...keystores.fileNames.map((fileName) => ({
          label: fileName,
          icon: 'key-round' as const,
          isSelected: fileName === selectedFileName,
          onPress: () => selectKeystore(fileName),
        })),
        { label: translate('createKeystore'), icon: 'plus', onPress: keystores.createKeystore },
        { label: translate('importKeystore'), icon: 'import', onPress: keystores.importKeystore },
      ],
    });
  }

  function showFileMenu(): void {
    showActionMenu({
      title: selectedFileName,
      actions: [
        {
          label: translate('backUp'),
          icon: 'share-2',
          onPress: () => keystores.backUpKeystore(selectedFileName),
        },
        {
          label: translateCommon('delete'),
          icon: 'trash',
          isDestructive: true,
          onPress: () => keystores.removeKeystore(selectedFileName),
        },
      ],
    });
  }

  const errorText = fieldState.error && (
    <AppText variant="caption" color="error" role="alert">
      {fieldState.error.message}
    </AppText>
  );
  if (selectedFileName === '') {
    return (
      <Card>
        <AppText color="mutedText">{translate('keystoreIntro')}</AppText>
        {errorText}
        <ButtonRow
          buttons={[
            {
              label: translate('createKeystore'),
              variant: 'filled',
              onPress: keystores.createKeystore,
            },
            { label: translate('importKeystore'), onPress: keystores.importKeystore },
          ]}
        />
      </Card>
    );
  }
  return (
    <Card isFlush>
      <ListRow
        icon="key-round"
        title={translate('keystore')}
        subtitle={selectedFileName}
        hasChevron
        onPress={showKeystoreMenu}
        trailing={
          <IconButton
            icon="ellipsis-vertical"
            color="mutedText"
            accessibilityLabel={translateCommon('moreActions')}
            onPress={showFileMenu}
          />
        }
      />
      <View style={styles.fields}>
        {errorText}
        <FormTextField
          control={control}
          name="storePassword"
          label={translate('storePassword')}
          isSecret
        />
        <FormTextField
          control={control}
          name="alias"
          label={translate('alias')}
          helperText={translate('aliasHint')}
          isCode
        />
        <FormTextField
          control={control}
          name="keyPassword"
          label={translate('keyPassword')}
          helperText={translate('keyPasswordHint')}
          isSecret
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ fields: { gap: 12, padding: 12, paddingTop: 2 } });
