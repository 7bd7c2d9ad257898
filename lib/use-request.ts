import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { ApiError } from './api';
import { t } from './i18n';
import { account } from './i18n/locales/en/account';
import { errorText } from './store/refusal-text';

export interface Request<Input, Output> {
  /** Ignored while an earlier run is unanswered. */
  run(input: Input): void;
  reset(): void;
  busy: boolean;
  data: Output | undefined;
  /** Why the last run failed. */
  problem: string | undefined;
}

const isAccountError = (code: string): code is keyof typeof account.errors =>
  Object.hasOwn(account.errors, code);

export function requestProblem(error: unknown): string {
  return error instanceof ApiError && isAccountError(error.code)
    ? t(`account.errors.${error.code}`)
    : errorText(error);
}

/** A call that needs the server's answer, with what a form shows about it. */
export function useRequest<Input = void, Output = unknown>(
  call: (input: Input) => Promise<Output>,
): Request<Input, Output> {
  const running = useRef(false);
  // Its input may hold a password, so nothing stays in the cache after the form has gone.
  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn: (input: Input) => call(input).finally(() => (running.current = false)),
    gcTime: 0,
  });
  const run = (input: Input) => {
    if (running.current) return;
    running.current = true;
    mutate(input);
  };
  return { run, reset, busy: isPending, data, problem: error ? requestProblem(error) : undefined };
}
