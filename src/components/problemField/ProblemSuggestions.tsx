import type { ReactElement, ReactNode } from 'react';

import { AppText, type AppTextProps } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { CardList } from '@/components/common/Card';
import { ColorDot } from '@/components/common/ColorDot';
import { Icon, type IconName } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useClock } from '@/contexts/ClockProvider';
import { useLayoutMode } from '@/contexts/LayoutModeProvider';
import type { ProblemSearch } from '@/hooks/problems/useProblemSearch';
import type { ProblemOption } from '@/types/aggregates';
import { describeProblemOption } from '@/utils/format/describeProblemOption';
import { isolateText, quoteText } from '@/utils/format/formatText';
import { findTitleError } from '@/utils/forms/fieldErrors';
import type { ProblemChoice } from '@/utils/forms/templateFields';
import { splitByMatch } from '@/utils/matching/highlight';
import type { ProblemMatch } from '@/utils/matching/problemMatcher';

interface ProblemSuggestionsProps {
  /** The typed text, trimmed and not empty. */
  title: string;
  search: ProblemSearch;
  onChoose: (choice: ProblemChoice) => void;
  onOpenList: () => void;
}

interface SuggestionRowProps extends ProblemMatch<ProblemOption> {
  typedText: string;
  onPress: () => void;
}

interface SecondaryRowProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

function emphasizeMatches(text: string, typedText: string, props: AppTextProps): ReactNode[] {
  return splitByMatch(text, typedText).map((segment, index) =>
    segment.isMatch ? (
      <AppText key={index} {...props}>
        {segment.text}
      </AppText>
    ) : (
      segment.text
    ),
  );
}

function SuggestionRow({ problem, alias, typedText, onPress }: SuggestionRowProps): ReactElement {
  const clock = useClock();
  const { isNarrow } = useLayoutMode();
  const aliasCaption = alias && (
    <>
      {problem.status === 'solved' && 'Solved · '}Also called “
      {emphasizeMatches(isolateText(alias), typedText, {
        variant: 'captionStrong',
        color: 'textSecondary',
      })}
      ”
    </>
  );
  return (
    <ListRow
      leading={<ColorDot color={problem.categoryColor} />}
      title={emphasizeMatches(problem.title, typedText, { variant: 'bodyStrong' })}
      caption={aliasCaption ?? describeProblemOption(problem, clock)}
      value={!isNarrow && <Badge label="Same thing" isLarge />}
      onPress={onPress}
    />
  );
}

function SecondaryRow({ icon, title, onPress }: SecondaryRowProps): ReactElement {
  return (
    <ListRow
      leading={<Icon name={icon} />}
      title={title}
      titleVariant="label"
      titleColor="textSecondary"
      onPress={onPress}
    />
  );
}

export function ProblemSuggestions(props: ProblemSuggestionsProps): ReactElement | null {
  const { title, search, onChoose, onOpenList } = props;
  const { catalog, matches, problem: joinedProblem, isJoinedByAlias } = search;
  if (search.isError) {
    return (
      <CardList>
        <SecondaryRow
          icon="refresh"
          title="Couldn’t load your problems. Try again"
          onPress={search.loadCatalog}
        />
      </CardList>
    );
  }
  if (!catalog?.problems.length || findTitleError(title)) return null;

  const canCreate = !joinedProblem || isJoinedByAlias;
  const distinctFromIds = joinedProblem ? [joinedProblem.id] : [];
  // Keyed by position, so that a keystroke updates the rows instead of mounting new ones.
  return (
    <Section title="Happened before?">
      <CardList>
        {matches.map((match, index) => (
          <SuggestionRow
            key={index}
            {...match}
            typedText={title}
            onPress={() =>
              onChoose({ kind: 'existing', problem: match.problem, searchText: title })
            }
          />
        ))}
        <SecondaryRow icon="list-outline" title="Another problem…" onPress={onOpenList} />
        {canCreate && (
          <SecondaryRow
            icon="add"
            title={`New problem ${quoteText(title)}`}
            onPress={() => onChoose({ kind: 'new', title, distinctFromIds })}
          />
        )}
      </CardList>
    </Section>
  );
}
