import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import {
  type ExportSettings,
  findIconAsset,
  findSettingsErrors,
  MAX_VERSION_CODE,
} from '@glowsmith/engine/export/exportSettings';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Card } from '~/atoms/Card';
import { Icon } from '~/atoms/Icon';
import { FormTextField } from '~/components/FormTextField';
import { ListRow } from '~/components/ListRow';
import { NumberField } from '~/components/numbers/NumberField';
import { useDialogs } from '~/contexts/DialogContext';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useErrorText } from '~/hooks/useErrorText';
import { useTranslator } from '~/hooks/useTranslator';
import { exportMessages } from '~/locales/export';
import { RADII, THEMES } from '~/theme/theme';
import { AssetPickerSheet } from '~/views/files/picker/AssetPickerSheet';
import { AssetThumbnail } from '~/views/files/thumbnails/AssetThumbnail';

import { type AndroidForm, toExportSettings } from './androidForm';

const ICON_SIZE = 56;

export function AppDetailsCard({ control }: { control: Control<AndroidForm> }): ReactElement {
  const translate = useTranslator(exportMessages);
  const getErrorText = useErrorText();
  const { showDialog } = useDialogs();
  const { store } = useProjectSession();
  const findFieldError = (name: keyof ExportSettings, values: AndroidForm) =>
    findSettingsErrors(toExportSettings(values), store).get(name) ?? null;
  const versionCode = useController({ control, name: 'versionCode' });
  const icon = useController({
    control,
    name: 'iconAssetId',
    rules: {
      validate(_assetId, values) {
        const error = findFieldError('iconAssetId', values);
        return error ? getErrorText(error) : true;
      },
    },
  });
  const iconAsset = findIconAsset(store, icon.field.value);

  async function pickIcon(): Promise<void> {
    const assetId = await showDialog<string | null>((close) => (
      <AssetPickerSheet
        assetType="image"
        title={translate('icon')}
        selectedId={icon.field.value}
        onSelect={close}
        onClose={() => close(icon.field.value)}
      />
    ));
    icon.field.onChange(assetId);
    icon.field.onBlur();
  }

  const getTextFieldProps = (name: 'appName' | 'applicationId' | 'versionName') => ({
    control,
    name,
    label: translate(name),
    findError: (_text: string, values: AndroidForm) => findFieldError(name, values),
  });
  return (
    <Card isFlush>
      <ListRow
        title={translate('icon')}
        subtitle={iconAsset ? getAssetName(iconAsset) : translate('iconHint')}
        hasChevron
        onPress={pickIcon}
        leading={
          <View style={styles.icon}>
            {iconAsset ? (
              <AssetThumbnail assetId={iconAsset.id} size={ICON_SIZE} />
            ) : (
              <Icon name="play" size={28} tint={THEMES.dark.colors.accent} isFilled />
            )}
          </View>
        }
      />
      <View style={styles.fields}>
        {icon.fieldState.error && (
          <AppText variant="caption" color="error" role="alert">
            {icon.fieldState.error.message}
          </AppText>
        )}
        <FormTextField {...getTextFieldProps('appName')} />
        <FormTextField
          {...getTextFieldProps('applicationId')}
          isCode
          helperText={translate('applicationIdHint')}
        />
        <View style={styles.versions}>
          <FormTextField {...getTextFieldProps('versionName')} isCode style={styles.version} />
          <View style={styles.version}>
            <AppText variant="captionStrong" color="mutedText">
              {translate('versionCode')}
            </AppText>
            <NumberField
              label={translate('versionCode')}
              value={versionCode.field.value}
              onChange={versionCode.field.onChange}
              min={1}
              max={MAX_VERSION_CODE}
              step={1}
              isInteger
              style={styles.numberField}
            />
            <AppText variant="caption" color="mutedText">
              {translate('versionCodeHint')}
            </AppText>
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: THEMES.dark.colors.background,
  },
  fields: { gap: 12, padding: 12, paddingTop: 2 },
  versions: { flexDirection: 'row', gap: 12 },
  version: { flex: 1, gap: 6 },
  numberField: { minHeight: 48 },
});
