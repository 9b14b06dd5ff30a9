import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { CardList } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { FormField } from '@/components/forms/FormField';
import { TextField } from '@/components/forms/TextField';
import { useStartTapGuard } from '@/contexts/TapGuardProvider';
import type { TemplateFields } from '@/hooks/problems/useTemplateFields';
import { trimInput } from '@/utils/common/text';
import { quoteText } from '@/utils/format/formatText';
import type { ProblemChoice } from '@/utils/forms/templateFields';

import { AllProblemsSheet } from './AllProblemsSheet';
import { ChosenProblem } from './ChosenProblem';
import { ProblemOptionRow } from './ProblemOptionRow';
import { ProblemSuggestions } from './ProblemSuggestions';

export function ProblemField(props: TemplateFields['problem']): ReactElement {
  const { value: choice, error, onChange, search, recentProblems } = props;
  const startTapGuard = useStartTapGuard();
  // With recent problems to tap, the keyboard would only cover them.
  const [shouldFocus, setShouldFocus] = useState(recentProblems.length === 0);
  const [isListOpen, setIsListOpen] = useState(false);
  const text = choice.kind === 'existing' ? (choice.alias ?? '') : choice.title;
  const title = trimInput(text);
  // A problem's title never becomes an alias.
  const alias = search.problem && !search.isJoinedByAlias ? undefined : title;

  /** The list collapses or expands, which moves the fields below it. */
  function changeChoice(nextChoice: ProblemChoice): void {
    Keyboard.dismiss();
    startTapGuard();
    setIsListOpen(false);
    onChange(nextChoice);
  }

  function returnToSearch(): void {
    setShouldFocus(text !== '');
    changeChoice({ kind: 'typed', title: text });
  }

  function openList(): void {
    Keyboard.dismiss();
    setIsListOpen(true);
  }

  if (choice.kind !== 'typed') return <ChosenProblem choice={choice} onChange={returnToSearch} />;
  return (
    <>
      <FormField
        title="What got in the way?"
        error={error}
        footer={
          search.isJoinedByAlias &&
          search.problem && (
            <Notice icon="return-down-forward" tone="positive">
              Saves to {quoteText(search.problem.title)}
            </Notice>
          )
        }
      >
        <TextField
          label="Problem"
          placeholder="Printer jam, late train…"
          shortPlaceholder="Printer jam…"
          isSearch
          autoFocus={shouldFocus}
          value={text}
          isInvalid={error !== undefined}
          onFocus={search.loadCatalog}
          onChange={(nextText) => onChange({ kind: 'typed', title: nextText })}
        />
      </FormField>
      {title === '' && recentProblems.length > 0 && (
        <Section title="Recent">
          <CardList>
            {recentProblems.map((problem) => (
              <ProblemOptionRow
                key={problem.id}
                problem={problem}
                onPress={() => changeChoice({ kind: 'existing', problem })}
              />
            ))}
          </CardList>
        </Section>
      )}
      {title !== '' && (
        <ProblemSuggestions
          title={title}
          search={search}
          onChoose={changeChoice}
          onOpenList={openList}
        />
      )}
      {isListOpen && search.catalog && (
        <AllProblemsSheet
          alias={alias}
          problems={search.catalog.problems}
          onSelect={(problem) => changeChoice({ kind: 'existing', problem, alias: title })}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
}
