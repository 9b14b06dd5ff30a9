import type { MatchedText, OccurrenceFilter, SearchReader } from '@/types/readers/searchReader';

import { LIMIT, NEWEST_FIRST, selectLabeledOccurrences, TOTALS_COLUMNS } from './columns';
import type { SqlConnection, SqlValue } from './connection';
import {
  buildMatchedText,
  buildOccurrenceCondition,
  buildProblemCondition,
  WITH_TERMS,
} from './searchConditions';

interface FilterSql {
  /** The table with its index in time order, which the planner would otherwise pass over. */
  orderedSource: string;
  condition: string;
  conditionValues: SqlValue[];
  /** The parameter of `WITH_TERMS`. */
  termsJson: string;
}

function buildFilterSql({ problemId, terms }: OccurrenceFilter): FilterSql {
  return {
    orderedSource: `occurrences INDEXED BY occurrences_by_${problemId ? 'problem' : 'time'}`,
    condition: `${problemId ? 'problem_id = ? AND ' : ''}${buildOccurrenceCondition(terms)}`,
    conditionValues: problemId ? [problemId] : [],
    termsJson: JSON.stringify(terms),
  };
}

export function createSearchReader(connection: SqlConnection): SearchReader {
  return {
    async listProblemMatches(terms) {
      const rows = await connection.selectRows<{ problemId: string; matchedText: string | null }>(
        `${WITH_TERMS}
         SELECT id AS problemId, ${buildMatchedText(terms)} AS matchedText
         FROM problems WHERE ${buildProblemCondition(terms)} ORDER BY id`,
        [JSON.stringify(terms)],
      );
      return rows.map(({ problemId, matchedText }) => ({
        problemId,
        matchedText: matchedText === null ? null : (JSON.parse(matchedText) as MatchedText),
      }));
    },

    listOccurrencePage(filter, limit, cursor) {
      const { orderedSource, condition, conditionValues, termsJson } = buildFilterSql(filter);
      // For a rare word, the time index would visit every row at three times the cost of a scan.
      if (filter.terms.length > 0 && !filter.problemId && !cursor) {
        return connection.selectRows(
          `${WITH_TERMS} ${selectLabeledOccurrences('occurrences')} WHERE occurrences.rowid IN (
             SELECT rowid FROM occurrences NOT INDEXED WHERE ${condition}
             ORDER BY ${NEWEST_FIRST} ${LIMIT})
           ORDER BY ${NEWEST_FIRST}`,
          [termsJson, limit],
        );
      }
      const cursorValues = cursor ? [cursor.occurredAt, cursor.createdAt, cursor.id] : [];
      return connection.selectRows(
        `${WITH_TERMS} ${selectLabeledOccurrences(orderedSource)} WHERE ${condition}
           ${cursor ? 'AND (occurred_at, occurrences.created_at, occurrences.id) < (?, ?, ?)' : ''}
         ORDER BY ${NEWEST_FIRST} ${LIMIT}`,
        [termsJson, ...conditionValues, ...cursorValues, limit],
      );
    },

    sumMatches(filter) {
      const { condition, conditionValues, termsJson } = buildFilterSql(filter);
      return connection.selectRow(
        `${WITH_TERMS} SELECT ${TOTALS_COLUMNS} FROM occurrences WHERE ${condition}`,
        [termsJson, ...conditionValues],
      );
    },

    sumMatchesByRange(filter, ranges) {
      const { orderedSource, condition, conditionValues, termsJson } = buildFilterSql(filter);
      return connection.selectRows(
        `${WITH_TERMS}, ranges AS MATERIALIZED (
           SELECT key AS range_index, value ->> 'start' AS range_start, value ->> 'end' AS range_end
           FROM json_each(?))
         SELECT count(occurrences.minutes) AS count, coalesce(sum(occurrences.minutes), 0) AS minutes
         FROM ranges LEFT JOIN ${orderedSource}
           ON ${condition} AND occurred_at >= range_start AND occurred_at < range_end
         GROUP BY range_index ORDER BY range_index`,
        [termsJson, JSON.stringify(ranges), ...conditionValues],
      );
    },

    async findNextMatchTime(filter, since) {
      const { orderedSource, condition, conditionValues, termsJson } = buildFilterSql(filter);
      const row = await connection.selectOptionalRow<{ occurredAt: string }>(
        `${WITH_TERMS} SELECT occurred_at AS occurredAt FROM ${orderedSource}
         WHERE ${condition} AND occurred_at >= ? ORDER BY occurred_at LIMIT 1`,
        [termsJson, ...conditionValues, since],
      );
      return row?.occurredAt ?? null;
    },
  };
}
