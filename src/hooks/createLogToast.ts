import type { Toast } from '../contexts/ToastProvider';
import type { LogResult } from '../services/occurrences';
import { describeTotals, formatDuration, joinCaption } from '../utils/formatNumber';
import { abbreviateText } from '../utils/text';

export function createLogToast({ problem, occurrence, problemTotals }: LogResult): Toast {
  return {
    title: joinCaption(abbreviateText(problem.title), formatDuration(occurrence.minutes)),
    detail: describeTotals(problemTotals),
  };
}
