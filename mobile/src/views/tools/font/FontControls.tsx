import { FONT_FAMILIES } from '@glowsmith/engine/catalog/elements/sharedProperties';
import type { FontStyle } from '@glowsmith/engine/project/records/interfaceStyles';
import type { DocumentHistory } from '@glowsmith/engine/tools/DocumentHistory';
import type { ReactElement } from 'react';

import { Switch } from '~/atoms/Switch';
import { ColorField } from '~/components/color/ColorField';
import { OptionRow } from '~/components/properties/OptionRow';
import { PropertyRow } from '~/components/properties/PropertyRow';
import { SectionCard } from '~/components/SectionCard';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useTranslator } from '~/hooks/useTranslator';
import { fontMakerMessages } from '~/locales/fontMaker';

import { SliderRow } from '../frame/SliderRow';

const INITIAL_GRADIENT_COLOR = '#4D9BFF';
/** As fractions of the font size. */
const OFFSET_LIMITS = { min: -0.3, max: 0.3 };

export function FontControls({
  history,
  fontStyle,
}: {
  history: DocumentHistory<FontStyle>;
  fontStyle: FontStyle;
}): ReactElement {
  const translate = useTranslator(fontMakerMessages);
  const labels = useCatalogLabels();
  const {
    family,
    isBold,
    letterSpacing,
    fillColor,
    gradientColor,
    outlineColor,
    outlineWidth,
    shadowColor,
    shadowOffset,
    shadowBlur,
  } = fontStyle;
  const updateStyle = (changes: Partial<FontStyle>): void => history.updateDocument(changes);

  function renderColorRow(key: keyof FontStyle & `${string}Color`, value: string): ReactElement {
    return (
      <PropertyRow label={translate(key)}>
        <ColorField
          label={translate(key)}
          value={value}
          hasAlpha
          onChange={(color) => updateStyle({ [key]: color })}
        />
      </PropertyRow>
    );
  }

  return (
    <>
      <SectionCard title={translate('letters')} icon="type">
        <OptionRow
          label={translate('typeface')}
          options={FONT_FAMILIES.map((value) => ({
            value,
            label: labels.getOptionLabel('sprite', value),
          }))}
          value={family}
          onChange={(value) => updateStyle({ family: value })}
        />
        <SliderRow
          label={translate('spacing')}
          value={letterSpacing}
          limits={{ min: -0.1, max: 0.6 }}
          history={history}
          onChange={(value) => updateStyle({ letterSpacing: value })}
        />
        <PropertyRow label={translate('bold')} layout="trailing">
          <Switch
            accessibilityLabel={translate('bold')}
            value={isBold}
            onChange={(value) => updateStyle({ isBold: value })}
          />
        </PropertyRow>
      </SectionCard>
      <SectionCard title={translate('fill')} icon="paint-bucket">
        {renderColorRow('fillColor', fillColor)}
        <PropertyRow label={translate('gradient')} layout="trailing">
          <Switch
            accessibilityLabel={translate('gradient')}
            value={gradientColor !== null}
            onChange={(hasGradient) =>
              updateStyle({ gradientColor: hasGradient ? INITIAL_GRADIENT_COLOR : null })
            }
          />
        </PropertyRow>
        {gradientColor !== null && renderColorRow('gradientColor', gradientColor)}
      </SectionCard>
      <SectionCard title={translate('outline')} icon="type-outline">
        {renderColorRow('outlineColor', outlineColor)}
        <SliderRow
          label={translate('outlineWidth')}
          value={outlineWidth}
          limits={{ min: 0, max: 0.25 }}
          history={history}
          onChange={(value) => updateStyle({ outlineWidth: value })}
        />
      </SectionCard>
      <SectionCard title={translate('shadow')} icon="blend">
        {renderColorRow('shadowColor', shadowColor)}
        <SliderRow
          label={translate('shadowX')}
          value={shadowOffset.x}
          limits={OFFSET_LIMITS}
          history={history}
          onChange={(x) => updateStyle({ shadowOffset: { ...shadowOffset, x } })}
        />
        <SliderRow
          label={translate('shadowY')}
          value={shadowOffset.y}
          limits={OFFSET_LIMITS}
          history={history}
          onChange={(y) => updateStyle({ shadowOffset: { ...shadowOffset, y } })}
        />
        <SliderRow
          label={translate('shadowBlur')}
          value={shadowBlur}
          limits={{ min: 0, max: 1 }}
          history={history}
          onChange={(value) => updateStyle({ shadowBlur: value })}
        />
      </SectionCard>
    </>
  );
}
