import { widgetProperties } from '@glowsmith/engine/catalog/elements/widget';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native-gesture-handler';

import { IconButton } from '~/atoms/IconButton';
import { PropertyRow } from '~/components/properties/PropertyRow';
import { useCatalogLabels } from '~/hooks/useCatalogLabels';
import { useUpdateElements } from '~/views/inspector/useUpdateElements';

import { APP_ICON_NAMES } from '../widgetIcons';
import { useCommonWidgetProp } from './useCommonWidgetProp';

export function IconRow({ elementIds }: { elementIds: readonly string[] }): ReactElement {
  const labels = useCatalogLabels();
  const updateElements = useUpdateElements(elementIds);
  const selectedIcon = useCommonWidgetProp(elementIds, 'icon');
  const label = labels.getPropertyLabel('widget', 'icon');
  return (
    <PropertyRow label={label} layout="stacked">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {widgetProperties.properties.icon.options.map((icon) => (
          <IconButton
            key={icon}
            icon={APP_ICON_NAMES[icon]}
            accessibilityLabel={`${label}: ${labels.getOptionLabel('widget', icon)}`}
            isSelected={icon === selectedIcon}
            onPress={() => updateElements({ props: { icon, image: null } })}
          />
        ))}
      </ScrollView>
    </PropertyRow>
  );
}
