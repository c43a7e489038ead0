import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ErrorBody } from '../lib/domain/types/http';
import { ApiError, type Failure } from './failure';

const TIMEOUT_MS = 15_000;
/** For work that grows with the company: bill runs, import and export. */
export const LONG_TIMEOUT_MS = 10 * 60_000;

export interface Call extends AxiosRequestConfig {
  url: string;
  /** Tells our server's answer from anything else that says 200. */
  accepts(response: AxiosResponse): boolean;
}

export type Client = <T>(call: Call) => Promise<T>;

export interface ClientOptions {
  address(): string;
  token?: string;
  signal?: AbortSignal;
  /** Hears of every finished call; null is success. */
  onOutcome?(failure: Failure | null): void;
}

export function having(key: string): Call['accepts'] {
  return ({ data }) => typeof data === 'object' && data !== null && key in data;
}

export const noContent: Call['accepts'] = ({ status }) => status === 204;

function failureIn({ status, data }: AxiosResponse): Failure {
  const isOurs = typeof data?.code === 'string' && typeof data?.message === 'string';
  const error = isOurs ? (data as ErrorBody) : undefined;
  if (status === 408 || status === 429 || status >= 500) {
    return { kind: 'busy', status, error };
  }
  return error && status >= 400 ? { kind: 'refused', error } : { kind: 'unreachable' };
}

/** A file's request is refused with JSON too, which then arrives as a Blob. */
async function withErrorBody(response: AxiosResponse): Promise<AxiosResponse> {
  return response.config.responseType === 'blob' && response.status >= 400
    ? { ...response, data: await new Response(response.data).json().catch(() => null) }
    : response;
}

export function createClient({ address, token, signal, onOutcome }: ClientOptions): Client {
  const http = axios.create({ timeout: TIMEOUT_MS, validateStatus: null, signal });
  http.interceptors.request.use(config => {
    config.baseURL ??= address();
    if (token) {
      config.headers.Authorization = `Bearer ${token}`;
    }
    return config;
  });
  http.interceptors.response.use(withErrorBody);

  return async <T>({ accepts, ...request }: Call): Promise<T> => {
    const response = await http.request(request).catch(() => null);
    const succeeded = response !== null && response.status < 300 && accepts(response);
    const failure: Failure = response ? failureIn(response) : { kind: 'unreachable' };
    if (!signal?.aborted) {
      onOutcome?.(succeeded ? null : failure);
    }
    if (!succeeded) {
      throw new ApiError(failure);
    }
    return response.data as T;
  };
}
