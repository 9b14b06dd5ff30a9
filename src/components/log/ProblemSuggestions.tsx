import type { ReactElement } from 'react';

import { RECENT_PROBLEM_COUNT, SUGGESTION_COUNT } from '../../constants/logging';
import type { EntryFields } from '../../hooks/forms/useEntryFields';
import type { ProblemSummary } from '../../types/aggregates';
import { findTitleError } from '../../utils/forms/fieldSchemas';
import { getTitleIndex } from '../../utils/matching/titleIndex';
import { searchTitles } from '../../utils/matching/titleSearch';
import { CardList } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { ProblemOption } from './ProblemOption';

interface ProblemSuggestionsProps {
  entry: EntryFields;
  text: string;
  onSelect: (problem: ProblemSummary) => void;
  onSelectNew: () => void;
}

function RecentProblems({ entry, onSelect }: ProblemSuggestionsProps): ReactElement | null {
  const problems = entry.problems
    .filter((problem) => problem.status === 'open')
    .slice(0, RECENT_PROBLEM_COUNT);
  if (problems.length === 0) return null;
  return (
    <Section title="Recent">
      <CardList>
        {problems.map((problem) => (
          <ProblemOption key={problem.id} problem={problem} onSelect={onSelect} />
        ))}
      </CardList>
    </Section>
  );
}

function MatchingProblems(props: ProblemSuggestionsProps): ReactElement | null {
  const { entry, text, onSelect, onSelectNew } = props;
  if (findTitleError(text)) return null;
  const matches = searchTitles(getTitleIndex(entry.problems), text, SUGGESTION_COUNT);
  // The problem that the text joins is offered even when the title has no words, such as "???".
  const joinedProblem = entry.problem;
  const isJoinedListed = matches.some(({ item }) => item.id === joinedProblem?.id);

  const list = (
    <CardList>
      {joinedProblem && !isJoinedListed && (
        <ProblemOption problem={joinedProblem} onSelect={onSelect} />
      )}
      {matches.map(({ item, matchedWords }) => (
        <ProblemOption
          key={item.id}
          problem={item}
          matchedWords={matchedWords.join(' ')}
          onSelect={onSelect}
        />
      ))}
      {!joinedProblem && (
        <ListRow
          leading={<Icon name="add" color="primary" />}
          title={`New problem “${text.trim()}”`}
          titleColor="primary"
          onPress={onSelectNew}
        />
      )}
    </CardList>
  );
  return matches.length > 0 ? <Section title="Happened before?">{list}</Section> : list;
}

export function ProblemSuggestions(props: ProblemSuggestionsProps): ReactElement {
  return props.text.trim() === '' ? <RecentProblems {...props} /> : <MatchingProblems {...props} />;
}
