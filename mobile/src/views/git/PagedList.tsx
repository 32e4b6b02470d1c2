import { Fragment, type ReactElement, useState } from 'react';

import { Button } from '~/atoms/Button';
import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';

const PAGE_SIZE = 20;

/** Shows a long list a page at a time, for a list inside a scrolling screen or sheet. */
export function PagedList<Item>({
  items,
  renderItem,
}: {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
}): ReactElement {
  const translate = useTranslator(gitMessages);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={translate('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
