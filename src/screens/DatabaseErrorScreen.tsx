import type { ReactElement } from 'react';

import { ErrorScreen } from '@/components/states/ErrorScreen';
import { STORAGE_FULL_MESSAGE } from '@/constants/messages';
import { isDiskFullError, UnsupportedSchemaError } from '@/services/errors';

interface DatabaseErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

function describeError(error: unknown): { title: string; advice: string } {
  if (error instanceof UnsupportedSchemaError) {
    return {
      title: 'Your data needs a newer Unsnag',
      advice: 'It was saved by a later version of the app. Update Unsnag to open it.',
    };
  }
  return {
    title: 'Couldn’t open your data',
    advice: isDiskFullError(error)
      ? STORAGE_FULL_MESSAGE
      : 'Unsnag can’t read its database. If this keeps happening, restart your phone.',
  };
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactElement {
  const { title, advice } = describeError(error);
  const message = `${advice} Nothing has been changed or deleted.`;
  return <ErrorScreen title={title} message={message} onRetry={onRetry} />;
}
