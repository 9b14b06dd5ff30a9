import type { ReactElement } from 'react';

import { CardList } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import type { EntryFields } from '@/hooks/forms/useEntryFields';
import type { ProblemSummary } from '@/types/aggregates';
import { findTitleError } from '@/utils/forms/fieldSchemas';
import { suggestProblems } from '@/utils/problems/problemSuggestions';

import { ProblemOption } from './ProblemOption';

interface ProblemSuggestionsProps {
  entry: EntryFields;
  text: string;
  onSelect: (problem: ProblemSummary) => void;
  onSelectNew: () => void;
}

export function ProblemSuggestions(props: ProblemSuggestionsProps): ReactElement | null {
  const { entry, text, onSelect, onSelectNew } = props;
  const title = text.trim();
  const suggestions = suggestProblems(entry.problems, title, entry.problem);
  const canCreate = !entry.problem && !findTitleError(title);
  if (suggestions.length === 0 && !canCreate) return null;

  // Keyed by position, so that a keystroke updates the rows instead of mounting new ones.
  const list = (
    <CardList>
      {suggestions.map(({ problem, matchedWords }, index) => (
        <ProblemOption
          key={index}
          problem={problem}
          matchedWords={matchedWords.join(' ')}
          onSelect={onSelect}
        />
      ))}
      {canCreate && (
        <ListRow
          leading={<Icon name="add" color="primary" />}
          title={`New problem “${title}”`}
          titleColor="primary"
          onPress={onSelectNew}
        />
      )}
    </CardList>
  );
  if (suggestions.length === 0) return list;
  return <Section title={title === '' ? 'Recent' : 'Happened before?'}>{list}</Section>;
}
