import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {getUserMessage} from '../../services/session';

interface SaveCallbacks<Result> {
  onSuccess(result: Result): void;
  onError?(error: unknown): void;
}

/** Runs `write` as a mutation, and ignores calls that are made while it is running. */
export function useGuardedSave<Input, Result>(
  write: (input: Input) => Promise<Result>,
  callbacks: SaveCallbacks<Result>,
) {
  // `isPending` changes only at the next render, which a double tap can precede.
  const isRunningRef = useRef(false);
  const mutation = useMutation({
    ...callbacks,
    mutationFn: write,
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function startSave(input: Input) {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutation.mutate(input);
    }
  }

  return {
    startSave,
    /** Stays true after a success, so a form's button is disabled while its screen closes. */
    isSubmitted: mutation.isPending || mutation.isSuccess,
    errorMessage: mutation.isError ? getUserMessage(mutation.error) : undefined,
  };
}
