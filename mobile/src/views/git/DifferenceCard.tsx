import type { ValueDifference } from '@glowsmith/engine/git/diff/recordStructure';
import type { ReactElement } from 'react';

import { useTranslator } from '~/hooks/useTranslator';
import { gitMessages } from '~/locales/git';
import { gitDiffMessages } from '~/locales/gitDiff';

import { ChangeBadge } from './ChangeBadge';
import { ComparisonCard } from './ComparisonCard';
import { useDifferenceDescriber } from './useDifferenceDescriber';

/** One changed record or property: before and after, or in a conflict mine and theirs. */
export function DifferenceCard({
  difference,
  isConflict = false,
}: {
  difference: ValueDifference;
  isConflict?: boolean;
}): ReactElement {
  const translate = useTranslator(gitDiffMessages);
  const translateGit = useTranslator(gitMessages);
  const { subject, property, firstText, secondText } = useDifferenceDescriber()(difference);
  const titles = subject ? { title: subject, subtitle: property } : { title: property };

  if (isConflict) {
    const changedText = translateGit('modified');
    return (
      <ComparisonCard
        {...titles}
        values={[
          { label: translateGit('mine'), text: firstText ?? changedText, color: 'accent' },
          { label: translateGit('theirs'), text: secondText ?? changedText, color: 'warning' },
        ]}
      />
    );
  }
  if (property === '' || firstText === null || secondText === null) {
    const kind =
      difference.first === undefined
        ? 'added'
        : difference.second === undefined
          ? 'deleted'
          : 'modified';
    return <ComparisonCard {...titles} trailing={<ChangeBadge kind={kind} />} />;
  }
  return (
    <ComparisonCard
      {...titles}
      values={[
        { label: translate('before'), text: firstText, color: 'error' },
        { label: translate('after'), text: secondText, color: 'success' },
      ]}
    />
  );
}
