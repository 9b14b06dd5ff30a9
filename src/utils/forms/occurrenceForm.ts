import { z } from 'zod';

import { TEXT_LENGTHS } from '@/constants/limits';

import {
  entryFieldsSchema,
  validateEntryCategory,
  type EntryOptions,
  type EntryValues,
} from './entryFields';
import { createFieldSchema, createTextFieldSchema } from './fieldSchemas';
import { findFutureTimeError, type TimeChoice } from './timeChoice';

export interface OccurrenceFormValues extends EntryValues {
  time: TimeChoice;
  note: string;
}

export function createOccurrenceFormSchema(
  options: EntryOptions,
  getNow: () => Date,
): z.ZodType<OccurrenceFormValues, OccurrenceFormValues> {
  // Lazy, because the form opens sooner without it and needs it only at Save.
  return z.lazy(() =>
    entryFieldsSchema
      .extend({
        time: createFieldSchema((choice: TimeChoice) =>
          findFutureTimeError(choice, options.occurrence?.occurredAt, getNow()),
        ),
        note: createTextFieldSchema(TEXT_LENGTHS.occurrenceNote),
      })
      .superRefine((values, context) => validateEntryCategory(values, options, context)),
  );
}
