import type { Toast } from '../contexts/ToastProvider';
import type { LogResult } from '../services/occurrences';
import { formatCount, formatDuration, joinCaption } from '../utils/formatNumber';
import { abbreviateText } from '../utils/text';

export function createLogToast({ problem, occurrence, problemTotals }: LogResult): Toast {
  const { count, minutes } = problemTotals;
  return {
    title: joinCaption(abbreviateText(problem.title), formatDuration(occurrence.minutes)),
    detail: `${formatCount(count, 'time')}, ${formatDuration(minutes)} in total`,
  };
}
