import type { TimeRange, Totals } from '@/types/aggregates';
import type { HistoryPage, HistoryRequest } from '@/types/history';
import type { OccurrenceCursor, OccurrenceFilter } from '@/types/readers/searchReader';
import type { Reader } from '@/types/repository';
import { getLocalDayRange } from '@/utils/common/timeRanges';
import { sumTotals } from '@/utils/common/totals';
import { groupByLocalDay } from '@/utils/history/historyDays';
import { createSearchTerms } from '@/utils/search/searchTerms';

export const HISTORY_PAGE_SIZE = 50;

const NO_TOTALS = { count: 0, minutes: 0 };

async function loadDays(
  reader: Reader,
  filter: OccurrenceFilter,
  cursor?: OccurrenceCursor,
): Promise<HistoryPage> {
  const occurrences = await reader.listOccurrencePage(filter, HISTORY_PAGE_SIZE, cursor);
  const groups = groupByLocalDay(occurrences);
  const totals = await reader.sumMatchesByRange(
    filter,
    groups.map(({ range }) => range),
  );
  return {
    days: groups.map((group, index) => ({
      start: group.range.start,
      totals: totals[index] ?? NO_TOTALS,
      occurrences: group.occurrences,
    })),
    nextCursor: occurrences[HISTORY_PAGE_SIZE - 1],
  };
}

/** The first page after a jump. It starts with `day` even when that day has no occurrence. */
async function loadDaysFrom(
  reader: Reader,
  filter: OccurrenceFilter,
  day: TimeRange,
): Promise<HistoryPage> {
  // Empty text sorts first, so the cursor excludes an occurrence at `day.end` itself.
  const page = await loadDays(reader, filter, { occurredAt: day.end, createdAt: '', id: '' });
  if (page.days[0]?.start === day.start) return page;
  return {
    ...page,
    days: [{ start: day.start, totals: NO_TOTALS, occurrences: [] }, ...page.days],
  };
}

async function loadFirstPage(
  reader: Reader,
  request: HistoryRequest,
  filter: OccurrenceFilter,
): Promise<HistoryPage> {
  const { problemId } = request;
  const day = request.day ? getLocalDayRange(new Date(request.day)) : null;
  const page = await (day ? loadDaysFrom(reader, filter, day) : loadDays(reader, filter));
  const newerDay = day && (await reader.findNextMatchTime(filter, day.end));
  const problem = problemId ? await reader.findProblem(problemId) : null;

  // A page that holds every match has already read all occurrences, and spares a second pass.
  const pageTotals = sumTotals(page.days.map(({ totals }) => totals));
  const holdsEveryMatch = !page.nextCursor && !newerDay;
  const isSearch = filter.terms.length > 0;
  let totals: Totals | null = null;
  if (isSearch || problemId)
    totals = holdsEveryMatch ? pageTotals : await reader.sumMatches(filter);

  return {
    summary: { request, isSearch, problemTitle: problem?.title ?? null, totals, newerDay },
    days: holdsEveryMatch && pageTotals.count === 0 ? [] : page.days,
    nextCursor: page.nextCursor,
  };
}

/** Loads the page that follows `cursor`, or the first page without one. */
export function loadHistoryPage(
  reader: Reader,
  request: HistoryRequest,
  cursor?: OccurrenceCursor,
): Promise<HistoryPage> {
  const filter = { problemId: request.problemId, terms: createSearchTerms(request.searchText) };
  return cursor ? loadDays(reader, filter, cursor) : loadFirstPage(reader, request, filter);
}
