import { useServices } from '@/contexts/ServicesContext';
import { useWrite } from '@/hooks/common/useWrite';
import { usePrompts } from '@/hooks/problems/usePrompts';
import { logOccurrence, type LogResult } from '@/services/occurrences';
import type { OccurrenceTemplate } from '@/types/navigation';
import { describeLog } from '@/utils/format/describeLog';

/** Resolves to whether the occurrence was logged. */
type QuickLog = (
  template: OccurrenceTemplate,
  onLogged?: (result: LogResult) => void,
  onUndo?: () => void,
) => Promise<boolean>;

/** One-tap logging, for presets and "Log again". */
export function useQuickLog(): QuickLog {
  const { playTapHaptic } = useServices();
  const { writeWithReopenPrompt } = usePrompts();
  const performWrite = useWrite();

  return ({ problemId, minutes, severity, context }, onLogged, onUndo) => {
    const input = { problem: { id: problemId }, minutes, severity, context, note: '' };
    return performWrite({
      write: (dataContext) =>
        writeWithReopenPrompt((solvedAction) =>
          logOccurrence(dataContext, { ...input, solvedAction }),
        ),
      describeResult: describeLog,
      isRepeatable: true,
      onUndo,
      onSuccess(result) {
        playTapHaptic();
        onLogged?.(result);
      },
    });
  };
}
