import type { Proposal } from '@glowsmith/engine/assistant/proposals';
import { findCurrentChanges } from '@glowsmith/engine/assistant/proposals';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { AppText } from '~/atoms/AppText';
import { Badge } from '~/atoms/Badge';
import { Button } from '~/atoms/Button';
import { Card } from '~/atoms/Card';
import { Banner } from '~/components/Banner';
import { ButtonRow } from '~/components/ButtonRow';
import { useProjectSession } from '~/contexts/ProjectContext';
import { useTranslator } from '~/hooks/useTranslator';
import { assistantMessages } from '~/locales/assistant';
import { commonMessages } from '~/locales/common';
import { createThemedStyles } from '~/theme/ThemeContext';

import { ChangeRow } from './ChangeRow';

const COLLAPSED_LINE_COUNT = 8;
const STATE_COLORS = { applied: 'success', discarded: 'mutedText', outdated: 'warning' } as const;

interface ProposalCardProps {
  entryId: string;
  proposal: Proposal;
  onApply(): void;
  onDiscard(): void;
}

export function ProposalCard({
  entryId,
  proposal,
  onApply,
  onDiscard,
}: ProposalCardProps): ReactElement {
  const styles = useStyles();
  const translate = useTranslator(assistantMessages);
  const translateCommon = useTranslator(commonMessages);
  const { store } = useProjectSession();
  const [isExpanded, setIsExpanded] = useState(false);
  const revision = useSyncExternalStore(store.subscribe, () => store.revision);
  const isPending = proposal.state === 'pending';
  const { data: isOutdated } = useQuery({
    queryKey: ['isProposalOutdated', entryId, revision],
    queryFn: () => !findCurrentChanges(store, proposal),
    enabled: isPending,
    gcTime: 0,
  });
  const state = isPending && isOutdated ? 'outdated' : proposal.state;
  const lines = isExpanded ? proposal.lines : proposal.lines.slice(0, COLLAPSED_LINE_COUNT);
  return (
    <Card style={[styles.card, state === 'pending' && styles.pendingCard]}>
      <View style={styles.header}>
        <AppText variant="heading" style={styles.summary}>
          {proposal.patch.summary}
        </AppText>
        {state !== 'pending' && <Badge label={translate(state)} color={STATE_COLORS[state]} />}
      </View>
      {proposal.lines.some(({ file }) => file?.isWorkflow) && (
        <Banner tone="warning" message={translate('workflowWarning')} />
      )}
      {lines.map((line, index) => (
        <ChangeRow key={index} line={line} />
      ))}
      {lines.length < proposal.lines.length && (
        <Button
          variant="text"
          label={translate('showAll', { total: proposal.lines.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {state === 'outdated' && (
        <AppText variant="caption" color="warning">
          {translate('outdatedHint')}
        </AppText>
      )}
      {isPending && (
        <ButtonRow
          buttons={[
            { label: translateCommon('discard'), onPress: onDiscard },
            {
              label: translate('apply'),
              icon: 'check',
              variant: 'filled',
              isDisabled: isOutdated,
              onPress: onApply,
            },
          ]}
        />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 12 },
  pendingCard: { borderColor: colors.outline },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  summary: { flex: 1 },
}));
