import { createElementSubject } from '@glowsmith/engine/editor/scene/thumbnailSubjects';
import type { ReactElement } from 'react';
import { memo } from 'react';

import { useProjectSession } from '~/contexts/ProjectContext';
import { ICONS_BY_WIDGET_TYPE } from '~/views/interface/widgetIcons';

import { useSettledRevision } from '../useSettledRevision';
import { SubjectThumbnail } from './SubjectThumbnail';

/** A render of an element with its descendants, or the icon of its kind. It does not update during a gesture. */
export const ElementThumbnail = memo(function ElementThumbnail({
  elementId,
  size,
}: {
  elementId: string | null;
  size: number;
}): ReactElement {
  const { store } = useProjectSession();
  useSettledRevision();
  const element = store.findRecord('element', elementId);
  if (element?.kind === 'ui')
    return (
      <SubjectThumbnail
        subject={null}
        icon={ICONS_BY_WIDGET_TYPE[element.props.widget]}
        size={size}
      />
    );
  return (
    <SubjectThumbnail subject={element ? createElementSubject(store, element) : null} size={size} />
  );
});
