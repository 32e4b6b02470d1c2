import type { WidgetProps } from '@glowsmith/engine/catalog/elements/widget';
import { widgetProperties } from '@glowsmith/engine/catalog/elements/widget';
import type { ReactElement } from 'react';

import { AppText } from '~/atoms/AppText';
import { SectionCard } from '~/components/SectionCard';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useTranslator } from '~/hooks/useTranslator';
import { interfaceMessages } from '~/locales/interface';

import { ICONS_BY_WIDGET_TYPE } from '../widgetIcons';
import { useCommonWidgetProp } from './useCommonWidgetProp';
import { WidgetProperties } from './WidgetProperties';

type PropertyKeys = (keyof WidgetProps)[];

const POSITION_KEYS: PropertyKeys = ['anchor', 'offset', 'size', 'fill', 'margin', 'usesSafeArea'];
const LOOK_KEYS: PropertyKeys = [
  'widget',
  'variant',
  'buttonStyle',
  'textRole',
  'fontFamily',
  'font',
  'fontSize',
  'textAlign',
  'tint',
  'opacity',
];
const CONTENT_KEYS = (Object.keys(widgetProperties.properties) as PropertyKeys).filter(
  (key) => !POSITION_KEYS.includes(key) && !LOOK_KEYS.includes(key),
);

/** The inspector's cards for widgets: what they show and do, where they are, and how they look. */
export function WidgetCards({ elementIds }: { elementIds: readonly string[] }): ReactElement {
  const translate = useTranslator(interfaceMessages);
  const labels = useCatalogLabels();
  const type = useCommonWidgetProp(elementIds, 'widget');
  const variableId = useCommonWidgetProp(elementIds, 'variable');
  return (
    <>
      {type && (
        <SectionCard title={translate('content')} icon={ICONS_BY_WIDGET_TYPE[type]}>
          <WidgetProperties elementIds={elementIds} keys={CONTENT_KEYS} />
          {!!variableId && (type === 'text' || type === 'button') && (
            <AppText variant="caption" color="mutedText">
              {translate('valueHint')}
            </AppText>
          )}
        </SectionCard>
      )}
      <SectionCard title={translate('position')} icon="anchor">
        <WidgetProperties elementIds={elementIds} keys={POSITION_KEYS} />
      </SectionCard>
      <SectionCard title={labels.getSetLabel('boxStyle')} icon="palette">
        <WidgetProperties elementIds={elementIds} keys={LOOK_KEYS} />
      </SectionCard>
    </>
  );
}
