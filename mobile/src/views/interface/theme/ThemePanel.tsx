import { getAssetName } from '@glowsmith/engine/assets/assetPaths';
import {
  boxStyleProperties,
  themeTextProperties,
} from '@glowsmith/engine/catalog/elements/boxStyle';
import { FONT_FAMILIES } from '@glowsmith/engine/catalog/elements/sharedProperties';
import { layoutMessages } from '@glowsmith/engine/locales/interfaceLayouts';
import type { ThemeSurface } from '@glowsmith/engine/project/records/interfaceStyles';
import { THEME_KEYS, THEME_SURFACES } from '@glowsmith/engine/project/records/interfaceStyles';
import {
  resetTheme,
  selectTheme,
  updateThemeSurface,
  updateThemeText,
} from '@glowsmith/engine/ui/edits/themeEdits';
import type { ReactElement } from 'react';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { Button } from '~/atoms/Button';
import { OptionRow } from '~/components/properties/OptionRow';
import { SectionCard } from '~/components/SectionCard';
import { useApplyEdit } from '~/hooks/useApplyEdit';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useProjectSelector } from '~/hooks/useProjectSelector';
import { useTranslator } from '~/hooks/useTranslator';
import { interfaceMessages } from '~/locales/interface';

import { SampleCanvas } from '../previews/SampleCanvas';
import type { SampleChoice } from '../previews/SampleTile';
import { SampleTile } from '../previews/SampleTile';
import { useThemeStyles } from '../useThemeStyles';
import { StyleProperties } from './StyleProperties';
import { createFontSample, createSurfaceSample, createThemeSample } from './themeSamples';

const TILE_WIDTH = 100;
const { fontFamily, font, ...colorProperties } = themeTextProperties.properties;
const TITLE_PROPERTIES = { ...themeTextProperties, properties: colorProperties };

function TileRow({
  choices,
  aspectRatio,
}: {
  choices: SampleChoice[];
  aspectRatio: number;
}): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      {choices.map((choice) => (
        <SampleTile key={choice.key} choice={choice} width={TILE_WIDTH} aspectRatio={aspectRatio} />
      ))}
    </ScrollView>
  );
}

function useFontChoices(): SampleChoice[] {
  const labels = useCatalogLabels();
  const applyEdit = useApplyEdit();
  const { text } = useThemeStyles().theme;
  const fontAssets = useProjectSelector((reader) =>
    reader.listRecords('asset').filter(({ type }) => type === 'font'),
  );
  const hasAssetFont = fontAssets.some(({ id }) => id === text.font);
  const options = [
    ...FONT_FAMILIES.map((family) => ({
      key: family,
      label: labels.getOptionLabel('themeText', family),
      values: { fontFamily: family, font: null },
      isSelected: !hasAssetFont && family === text.fontFamily,
    })),
    ...fontAssets.map((asset) => ({
      key: asset.id,
      label: getAssetName(asset),
      values: { font: asset.id },
      isSelected: asset.id === text.font,
    })),
  ];
  return options.map(({ values, ...choice }) => ({
    ...choice,
    sample: createFontSample(values),
    onPress: () => applyEdit((transaction) => updateThemeText(transaction, values)),
  }));
}

/** Chooses and edits the project's theme and font. */
export function ThemePanel(): ReactElement {
  const translate = useTranslator(interfaceMessages);
  const sampleText = useTranslator(layoutMessages)('play');
  const applyEdit = useApplyEdit();
  const { theme } = useThemeStyles();
  const selectedKey = useProjectSelector((reader) => reader.getProject().themeKey);
  const [surface, setSurface] = useState<ThemeSurface>('button');
  const fontChoices = useFontChoices();
  const themeChoices = THEME_KEYS.map((key) => ({
    key,
    themeKey: key,
    label: translate(`theme.${key}`),
    sample: createThemeSample(sampleText),
    isSelected: key === selectedKey,
    onPress: () => applyEdit((transaction) => selectTheme(transaction, key)),
  }));
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <SectionCard title={translate('themes')} icon="palette">
        <TileRow choices={themeChoices} aspectRatio={1.26} />
      </SectionCard>
      <SectionCard title={translate('fonts')} icon="type">
        <TileRow choices={fontChoices} aspectRatio={2} />
      </SectionCard>
      <SectionCard title={translate('editTheme')} icon="paintbrush" isInitiallyExpanded={false}>
        <OptionRow
          label={translate('part')}
          options={THEME_SURFACES.map((value) => ({ value, label: translate(`surface.${value}`) }))}
          value={surface}
          onChange={setSurface}
        />
        <SampleCanvas sample={createSurfaceSample(surface, sampleText)} style={styles.sample} />
        <StyleProperties
          propertySet={boxStyleProperties}
          values={theme.surfaces[surface]}
          onChange={(transaction, values) => updateThemeSurface(transaction, surface, values)}
        />
      </SectionCard>
      <SectionCard title={translate('titles')} icon="a-large-small" isInitiallyExpanded={false}>
        <StyleProperties
          propertySet={TITLE_PROPERTIES}
          values={theme.text}
          onChange={updateThemeText}
        />
      </SectionCard>
      {'recordType' in theme && (
        <Button
          variant="text"
          icon="rotate-ccw"
          label={translate('resetTheme')}
          onPress={() => applyEdit(resetTheme)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: 12, paddingTop: 4, paddingBottom: 24 },
  sample: { height: 96 },
});
