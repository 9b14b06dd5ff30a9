import { useField, type RouteForm } from '@/hooks/common/useRouteForm';
import type { OccurrenceInput } from '@/services/occurrences';
import type { TemplateFormData } from '@/services/queries/formData';
import type { Field } from '@/types/forms';
import type { Category, CategoryReference, ProblemReference } from '@/types/model';
import {
  getTemplateDefaults,
  type ProblemChoice,
  type TemplateValues,
} from '@/utils/forms/templateFields';
import { parseMinutes } from '@/utils/validation/fieldRules';

import { useProblemSearch, type ProblemSearch } from './useProblemSearch';
import { useSavePrompts, type SavePrompts } from './useSavePrompts';

export interface TemplateFields {
  problem: Field<ProblemChoice> & {
    search: ProblemSearch;
    recentProblems: TemplateFormData['recentProblems'];
  };
  category: Field<CategoryReference> & { categories: Category[] };
  minutes: Field<string> & { onFocus: () => void };
  severity: Field<number>;
  context: Field<string> & { problemId: string | undefined };
}

type TemplateInput = Pick<
  OccurrenceInput,
  'problem' | 'category' | 'minutes' | 'severity' | 'context'
>;

interface TemplateForm extends Omit<SavePrompts, 'askForCategory'> {
  fields: TemplateFields;
  /** Returns the values on screen, for `problem`. It may ask for the first category. */
  buildInput: (problem: ProblemReference) => Promise<TemplateInput>;
}

/** Connects the fields that the occurrence form and the preset form share, with their defaults. */
export function useTemplateFields<Values extends TemplateValues>(
  fullForm: RouteForm<Values>,
  data: TemplateFormData,
): TemplateForm {
  // react-hook-form's types are invariant in the form's values, so a subset needs an assertion.
  const form = fullForm as unknown as RouteForm<TemplateValues>;
  const problem = useField(form, 'problem');
  const category = useField(form, 'category');
  const minutes = useField(form, 'minutes');
  const severity = useField(form, 'severity');
  const context = useField(form, 'context');
  const search = useProblemSearch(problem.value);
  const defaults = getTemplateDefaults(
    search.problem,
    search.matches[0]?.problem.categoryId ?? data.lastCategoryId,
  );

  const minutesText = minutes.value ?? defaults.minutes;

  /** A default that arrived after the focus would drop the selection, and typing would append to it. */
  function keepMinutesWhileLoading(): void {
    if (search.isLoading) minutes.onChange(minutesText);
  }

  const fields: TemplateFields = {
    problem: { ...problem, search, recentProblems: data.recentProblems },
    category: {
      ...category,
      value: category.value ?? defaults.category,
      categories: data.categories,
    },
    minutes: { ...minutes, value: minutesText, onFocus: keepMinutesWhileLoading },
    severity: { ...severity, value: severity.value ?? defaults.severity },
    context: { ...context, problemId: search.problem?.id },
  };

  /** The values on screen at Save stay, instead of following the problem that the answer names. */
  function keepAnswer(choice: ProblemChoice): void {
    minutes.onChange(minutesText);
    severity.onChange(fields.severity.value);
    problem.onChange(choice);
  }

  const { askForCategory, ...prompts } = useSavePrompts(search.catalog, keepAnswer);

  async function getCategory(reference: ProblemReference): Promise<CategoryReference | undefined> {
    if (category.value) return category.value;
    if ('id' in reference) return undefined;
    return data.categories.length > 0 ? defaults.category : askForCategory();
  }

  return {
    ...prompts,
    fields,
    buildInput: async (reference) => ({
      problem: reference,
      category: await getCategory(reference),
      minutes: parseMinutes(minutesText) ?? Number.NaN,
      severity: fields.severity.value,
      context: context.value,
    }),
  };
}
