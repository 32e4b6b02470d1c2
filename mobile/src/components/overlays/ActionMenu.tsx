import type { ReactElement } from 'react';

import { Card } from '~/atoms/Card';
import type { ListRowProps } from '~/components/ListRow';
import { ListRow } from '~/components/ListRow';

import { ModalSheet } from './ModalSheet';

export interface MenuAction extends Pick<
  ListRowProps,
  'subtitle' | 'icon' | 'leading' | 'isSelected' | 'isDestructive' | 'isDisabled'
> {
  label: string;
  onPress(): void;
}

export interface ActionMenuOptions {
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

export function ActionMenu({
  actions,
  onClose,
  ...titles
}: ActionMenuOptions & { onClose(): void }): ReactElement {
  return (
    <ModalSheet {...titles} onClose={onClose}>
      <Card isFlush>
        {actions.map(({ label, onPress, ...rowProps }, index) => (
          <ListRow
            key={index}
            {...rowProps}
            title={label}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </ModalSheet>
  );
}
