import pLimit from 'p-limit';

export async function repeatWhileTrue(step: () => Promise<boolean>): Promise<void> {
  let hasMore = true;
  while (hasMore) {
    hasMore = await step();
  }
}

/**
 * Runs `task` one call at a time. Calls made during a run share one following run, so each caller's
 * promise settles after a run that started after its call.
 */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const limit = pLimit(1);
  let queuedRun: Promise<Result> | null = null;
  return () => {
    queuedRun ??= limit(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
