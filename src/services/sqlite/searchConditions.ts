import type { MatchedText, SearchTerm } from '@/types/readers/searchReader';

// The SQL names each term by its index, and so varies only with the number of words and hyphenated
// words. A subquery over all terms would be one SQL text, but is several times slower for each row.

/** Starts every statement that uses the conditions below. Takes the terms as JSON. */
export const WITH_TERMS = 'WITH terms AS (SELECT ? AS json)';

/** Returns the condition that `keyColumn` contains one term. */
type TermCondition = (keyColumn: string) => string;

interface TextSource {
  kind: MatchedText['kind'];
  textColumn: string;
  keyColumn: string;
  /** The FROM and WHERE clauses that select the rows of the current problem. */
  rows: string;
}

const TITLE_KEY = 'problems.search_key';

/** A problem's other texts, in the order of preference for `MatchedText`. */
const TEXT_SOURCES: TextSource[] = [
  {
    kind: 'alias',
    textColumn: 'aliases.title',
    keyColumn: 'aliases.search_key',
    rows: 'FROM aliases WHERE problem_id = problems.id',
  },
  {
    kind: 'context',
    textColumn: 'context',
    keyColumn: 'context_key',
    rows: `FROM occurrences INDEXED BY occurrences_by_context
      WHERE problem_id = problems.id AND context_key <> ''`,
  },
];

function joinAll(conditions: string[]): string {
  return `(${conditions.join(' AND ') || 'true'})`;
}

function joinAny(conditions: string[]): string {
  return `(${conditions.join(' OR ')})`;
}

/** Unlike LIKE, instr() has no wildcard characters. */
function createTermConditions(terms: SearchTerm[]): TermCondition[] {
  return terms.map(({ key, spacedKey }, index) => {
    const fields = key === spacedKey ? ['key'] : ['key', 'spacedKey'];
    const values = fields.map((field) => `(SELECT json ->> '$[${index}].${field}' FROM terms)`);
    return (keyColumn) => joinAny(values.map((value) => `instr(${keyColumn}, ${value})`));
  });
}

/** The subquery refers to no outer row, so the titles are searched once, not for each occurrence. */
export function buildOccurrenceCondition(terms: SearchTerm[]): string {
  return joinAll(
    createTermConditions(terms).map((contains) =>
      joinAny([
        // Many events have no context or note, and a comparison is cheaper than a call of instr().
        `context_key <> '' AND ${contains('context_key')}`,
        `note_key <> '' AND ${contains('note_key')}`,
        `problem_id IN (SELECT id FROM problems WHERE ${contains(TITLE_KEY)})`,
      ]),
    ),
  );
}

export function buildProblemCondition(terms: SearchTerm[]): string {
  return joinAll(
    createTermConditions(terms).map((contains) =>
      joinAny([
        contains(TITLE_KEY),
        ...TEXT_SOURCES.map(
          ({ rows, keyColumn }) => `EXISTS (SELECT 1 ${rows} AND ${contains(keyColumn)})`,
        ),
      ]),
    ),
  );
}

/** Returns the expression of a matching problem's `MatchedText`, as JSON or NULL. */
export function buildMatchedText(terms: SearchTerm[]): string {
  const conditions = createTermConditions(terms);
  const hasAllMissingTerms = (keyColumn: string): string =>
    joinAll(conditions.map((contains) => joinAny([contains(keyColumn), contains(TITLE_KEY)])));
  const hasAnyMissingTerm = (keyColumn: string): string =>
    joinAny(conditions.map((contains) => `${contains(keyColumn)} AND NOT ${contains(TITLE_KEY)}`));

  const candidates = [hasAllMissingTerms, hasAnyMissingTerm].flatMap((buildCondition) =>
    TEXT_SOURCES.map(
      ({ kind, textColumn, keyColumn, rows }) =>
        `(SELECT json_object('kind', '${kind}', 'text', ${textColumn})
          ${rows} AND ${buildCondition(keyColumn)} ORDER BY ${keyColumn} LIMIT 1)`,
    ),
  );
  const titleHasAllTerms = joinAll(conditions.map((contains) => contains(TITLE_KEY)));
  return `iif(${titleHasAllTerms}, NULL, coalesce(${candidates.join(', ')}))`;
}
