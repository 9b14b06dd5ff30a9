import { useCallback } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastProvider';
import { useWrite } from '@/hooks/common/useWrite';
import { createLogToast } from '@/hooks/createLogToast';
import { useProblemPrompts } from '@/hooks/problems/useProblemPrompts';
import { logOccurrence, undoLog, type LogResult } from '@/services/occurrences';
import type { OccurrenceTemplate } from '@/types/navigation';
import { abbreviateText } from '@/utils/common/text';

type QuickLog = (template: OccurrenceTemplate, onLogged?: (result: LogResult) => void) => void;

/** One-tap logging, for presets and "Log again". */
export function useQuickLog(): QuickLog {
  const { playTapHaptic } = useServices();
  const { showToast } = useToast();
  const { writeWithReopenPrompt } = useProblemPrompts();
  const performWrite = useWrite();

  const offerUndo = useCallback(
    (result: LogResult) => {
      let isUndoStarted = false;
      async function handleUndo(): Promise<void> {
        if (isUndoStarted) return;
        isUndoStarted = true;
        await performWrite(async (context) => {
          await undoLog(context, result);
          playTapHaptic();
          // A toast stays in place, so the second tap of a double tap cannot reach the row below.
          showToast({ title: 'Event removed', detail: abbreviateText(result.problem.title) });
        }, 'Couldn’t undo');
      }
      showToast({ ...createLogToast(result), action: { label: 'Undo', onPress: handleUndo } });
    },
    [performWrite, playTapHaptic, showToast],
  );

  return useCallback(
    ({ problemId, minutes, severity, context }, onLogged) => {
      const input = { problem: { id: problemId }, minutes, severity, context, note: '' };
      void performWrite(async (dataContext) => {
        const result = await writeWithReopenPrompt((solvedAction) =>
          logOccurrence(dataContext, { ...input, solvedAction }),
        );
        playTapHaptic();
        if (result.isMerged) showToast(createLogToast(result));
        else offerUndo(result);
        onLogged?.(result);
      });
    },
    [offerUndo, performWrite, playTapHaptic, showToast, writeWithReopenPrompt],
  );
}
