import type { Toast } from '@/contexts/ToastProvider';
import type { LogResult } from '@/services/occurrences';
import { abbreviateText } from '@/utils/common/text';
import { describeTotals, formatDuration, joinCaption } from '@/utils/format/formatNumber';

export function createLogToast({ problem, occurrence, problemTotals }: LogResult): Toast {
  return {
    title: joinCaption(abbreviateText(problem.title), formatDuration(occurrence.minutes)),
    detail: describeTotals(problemTotals),
  };
}
