import { useCallback, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CardList } from '@/components/common/Card';
import { ColorDot } from '@/components/common/ColorDot';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import type { EntryFields } from '@/hooks/forms/useEntryFields';
import type { ProblemSummary } from '@/types/aggregates';
import { formatTotals, joinCaption } from '@/utils/format/formatNumber';
import { getTitleIndex } from '@/utils/matching/titleIndex';

import { FormField } from './FormField';
import { ProblemSuggestions } from './ProblemSuggestions';
import { TextField } from './TextField';

interface ChosenProblemProps {
  /** Undefined for a problem that Save will create. */
  problem: ProblemSummary | undefined;
  newTitle: string;
  onChange: () => void;
}

function ChosenProblem({ problem, newTitle, onChange }: ChosenProblemProps): ReactElement {
  const title = problem?.title ?? newTitle.trim();
  const caption = problem
    ? joinCaption(formatTotals(problem), problem.status === 'solved' && 'Solved')
    : 'New problem';
  return (
    <CardList>
      <ListRow
        aria-label={`Change problem: ${title}, ${caption}`}
        leading={
          problem ? <ColorDot color={problem.categoryColor} /> : <Icon name="add" color="primary" />
        }
        title={title}
        titleVariant="bodyStrong"
        caption={caption}
        value={
          <AppText variant="labelStrong" color="primary">
            Change
          </AppText>
        }
        onPress={onChange}
      />
    </CardList>
  );
}

export function ProblemField({ entry }: { entry: EntryFields }): ReactElement {
  // The problem supplies the default category, so a change can resolve that field's error.
  const { field, fieldState } = useController({
    control: entry.control,
    name: 'problem',
    rules: { deps: 'category' },
  });
  const { value: choice, onChange } = field;
  // With recent problems to tap, the keyboard would only cover them.
  const [shouldFocus, setShouldFocus] = useState(entry.problems.length === 0);
  const text = choice.kind === 'existing' ? '' : choice.title;

  const selectProblem = useCallback(
    (problem: ProblemSummary) => {
      Keyboard.dismiss();
      onChange({ kind: 'existing', id: problem.id });
    },
    [onChange],
  );

  function selectNewProblem(): void {
    Keyboard.dismiss();
    onChange({ kind: 'new', title: text });
  }

  function returnToSearch(): void {
    setShouldFocus(text !== '');
    onChange({ kind: 'typed', title: text });
  }

  if (choice.kind !== 'typed') {
    return <ChosenProblem problem={entry.problem} newTitle={text} onChange={returnToSearch} />;
  }
  return (
    <>
      <FormField title="What got in the way?" error={fieldState.error?.message}>
        <TextField
          label="Problem"
          placeholder="Printer jam, late train…"
          shortPlaceholder="Printer jam…"
          isSearch
          autoFocus={shouldFocus}
          value={text}
          isInvalid={fieldState.invalid}
          // The index is built while the keyboard opens, ahead of the first keystroke.
          onFocus={() => getTitleIndex(entry.problems)}
          onChange={(title) => onChange({ kind: 'typed', title })}
        />
      </FormField>
      <ProblemSuggestions
        entry={entry}
        text={text}
        onSelect={selectProblem}
        onSelectNew={selectNewProblem}
      />
    </>
  );
}
