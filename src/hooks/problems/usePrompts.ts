import { useOverlays, type DialogRequest } from '@/contexts/OverlayContext';
import { CancelledError } from '@/hooks/common/useWrite';
import { ProblemSolvedError, TitleConflictError } from '@/services/errors';
import type { SolvedAction } from '@/services/occurrences';
import type { Timestamp } from '@/types/model';
import { formatRelativeDate } from '@/utils/format/formatDate';
import { abbreviateText } from '@/utils/format/formatText';

/** Each function is for a write task. It rejects with `CancelledError` when the user cancels. */
interface Prompts {
  askQuestion: <const Value>(request: DialogRequest<Value>) => Promise<Value>;
  /** Repeats `write` with the user's answer when it logs, at `occurredAt`, to a solved problem. */
  writeWithReopenPrompt: <Result>(
    write: (solvedAction?: SolvedAction) => Promise<Result>,
    occurredAt?: Timestamp,
  ) => Promise<Result>;
  /** Repeats `write` with `canMerge` when it causes a title conflict and the user agrees. */
  writeWithMergeOffer: <Result>(write: (canMerge: boolean) => Promise<Result>) => Promise<Result>;
}

function createReopenRequest(
  { problem, solution }: ProblemSolvedError,
  occurredAt: Timestamp | undefined,
): DialogRequest<SolvedAction> {
  const reopen = { value: 'reopen', label: 'Reopen and log' } as const;
  const keepSolved = { value: 'keepSolved', label: 'Log only' } as const;
  const isBeforeSolution = solution && occurredAt && occurredAt < solution.solvedAt;
  const [main, other] = isBeforeSolution ? [keepSolved, reopen] : [reopen, keepSolved];
  const title = abbreviateText(problem.title);
  const history =
    solution &&
    `“${title}” was solved ${formatRelativeDate(solution.solvedAt, new Date())} with “${abbreviateText(solution.intervention)}”.`;
  return {
    title: 'This problem is marked solved. Reopen it?',
    message: isBeforeSolution ? `${history} This event happened before that.` : (history ?? title),
    choices: [
      { ...main, variant: 'primary' },
      { ...other, variant: 'secondary' },
    ],
  };
}

function createMergeRequest({ openProblem }: TitleConflictError): DialogRequest<true> {
  return {
    title: `“${abbreviateText(openProblem.title)}” is already open`,
    message: 'Two open problems can’t share a title. Merging keeps all their events together.',
    choices: [{ value: true, label: 'Merge them', variant: 'primary' }],
  };
}

export function usePrompts(): Prompts {
  const { showDialog } = useOverlays();

  async function askQuestion<Value>(request: DialogRequest<Value>): Promise<Value> {
    const answer = await showDialog(request);
    if (answer === null) throw new CancelledError();
    return answer;
  }

  function writeWithMergeOffer<Result>(
    write: (canMerge: boolean) => Promise<Result>,
  ): Promise<Result> {
    return write(false).catch(async (error) => {
      if (!(error instanceof TitleConflictError)) throw error;
      return write(await askQuestion(createMergeRequest(error)));
    });
  }

  return {
    askQuestion,
    writeWithMergeOffer,
    writeWithReopenPrompt: (write, occurredAt) =>
      write().catch(async (error) => {
        if (!(error instanceof ProblemSolvedError)) throw error;
        const action = await askQuestion(createReopenRequest(error, occurredAt));
        return writeWithMergeOffer((canMerge) => write(canMerge ? 'reopenOrMerge' : action));
      }),
  };
}
