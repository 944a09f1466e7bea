import {ApiError} from './apiError';
import type {Problem} from './types';

const BASE_TIMEOUT_MS = 30_000;
/** 64 kbit/s: a transfer slower than this has stalled. */
const MIN_BYTES_PER_MS = 8;

interface CallOptions<Data> {
  timeoutMs?: number;
  /** Tells a response of this endpoint from other JSON that arrives with a 2xx status. */
  isValid(data: Partial<Data> | undefined, response: Response): boolean;
}

export function getTransferTimeoutMs(byteCount: number): number {
  return BASE_TIMEOUT_MS + Math.ceil(byteCount / MIN_BYTES_PER_MS);
}

function isProblem(body: unknown, status: number): body is Problem {
  const problem = body as Partial<Problem> | null | undefined;
  return problem?.status === status && typeof problem.code === 'string';
}

/** Runs an openapi-fetch call with a timeout. Resolves to its data or rejects with `ApiError`. */
export async function callApi<Data>(
  send: (signal: AbortSignal) => Promise<{data?: Data; error?: unknown; response: Response}>,
  {timeoutMs = BASE_TIMEOUT_MS, isValid}: CallOptions<NoInfer<Data>>,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const {data, error, response} = await send(controller.signal);
    if (response.ok && isValid(data, response)) {
      return data as Data;
    }
    throw new ApiError(isProblem(error, response.status) ? error : 'invalidResponse');
  } catch (error) {
    if (error instanceof ApiError) {
      throw error;
    }
    if (controller.signal.aborted) {
      throw new ApiError('timeout');
    }
    throw new ApiError((error as Error).name === 'SyntaxError' ? 'invalidResponse' : 'network');
  } finally {
    clearTimeout(timer);
  }
}
