import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/common/Layout';
import { Section } from '@/components/common/Section';
import { Chip } from '@/components/forms/Chip';
import { useStartTapGuard } from '@/contexts/TapGuardProvider';
import { spacing } from '@/theme/metrics';
import type { Alias } from '@/types/model';
import { formatNumber } from '@/utils/format/formatNumber';
import { quoteText } from '@/utils/format/formatText';

interface AliasChipsProps {
  aliases: Alias[];
  onRemove: (alias: Alias) => void;
}

const COLLAPSED_COUNT = 8;

export function AliasChips({ aliases, onRemove }: AliasChipsProps): ReactElement {
  const startTapGuard = useStartTapGuard();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleAliases = isExpanded ? aliases : aliases.slice(0, COLLAPSED_COUNT);
  const expandAction = {
    label: `Show ${formatNumber(aliases.length - COLLAPSED_COUNT)} more`,
    onPress() {
      startTapGuard();
      setIsExpanded(true);
    },
  };

  return (
    <Section
      title="Also called"
      action={visibleAliases.length < aliases.length ? expandAction : undefined}
    >
      <Row wrap style={styles.chips}>
        {visibleAliases.map((alias) => (
          <Chip
            key={alias.id}
            role="button"
            label={alias.title}
            aria-label={`Remove the name ${quoteText(alias.title)}`}
            trailingIcon="close"
            isSelected={false}
            onPress={() => onRemove(alias)}
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its outline.
  chips: { marginVertical: -spacing.xs },
});
