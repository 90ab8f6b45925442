import { currentLanguage, t, type ErrorAnswer } from '@flatmate/core';
import axios, { isAxiosError, type AxiosResponse } from 'axios';
import { createStore, type Store } from './store';
import { ApiError, type ApiRequest, type Send } from './transport';

const TIMEOUT_MS = 15_000;

/** The server's day, for as long as it says that its clock and this phone's disagree. */
export const disputedDay: Store<string | null> = createStore<string | null>(
  null,
);

function unreachable(): ApiError {
  return new ApiError('unreachable', {
    code: 'unreachable',
    message: t('Can’t reach the server. Check your connection.'),
  });
}

function isErrorAnswer(body: unknown): body is ErrorAnswer {
  return typeof (body as Partial<ErrorAnswer> | null)?.message === 'string';
}

function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) throw error;
  if (error.code === 'ETIMEDOUT') {
    return new ApiError('timeout', {
      code: 'timeout',
      message: t('The server took too long to answer.'),
    });
  }
  if (error.response === undefined) return unreachable();
  const { status, data } = error.response;
  if (isErrorAnswer(data)) return new ApiError(status, data);
  // A proxy's own 404 page must not read as the server's verdict on a change or a membership.
  return status === 413
    ? new ApiError(status, {
        code: 'tooLargeToSend',
        message: t('That is too large to send.'),
      })
    : unreachable();
}

/** Public Wi-Fi answers every request with its sign-in page. */
function isWebPage({ headers }: AxiosResponse): boolean {
  return String(headers['content-type']).startsWith('text/html');
}

export function createSend(serverUrl: string, token?: string): Send {
  const client = axios.create({
    baseURL: serverUrl,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    // There are no cookies, and looking for one holds each request back by a frame.
    withXSRFToken: false,
    transitional: { clarifyTimeoutError: true },
  });
  return async <Answer>(request: ApiRequest): Promise<Answer> => {
    const response = await client
      .request<Answer>({
        method: request.method,
        url: request.path,
        params: request.query,
        data: request.body,
        responseType: request.responseType,
        timeout: request.timeoutMs ?? TIMEOUT_MS,
        headers: {
          'Accept-Language': currentLanguage(),
          'X-Client-Time': token && new Date().toISOString(),
          'Idempotency-Key': request.idempotencyKey,
          'Content-Type':
            request.contentType ??
            (request.body === undefined ? false : 'application/json'),
        },
      })
      .catch((error: unknown) => {
        throw toApiError(error);
      });
    if (isWebPage(response)) throw unreachable();
    if (token) {
      disputedDay.set(response.headers['x-server-time']?.slice(0, 10) ?? null);
    }
    return response.data;
  };
}
