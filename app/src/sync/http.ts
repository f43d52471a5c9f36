import { refusalSchema, type Refusal } from '@hct/domain/sync';
import { SECOND } from '@hct/domain/time';
import axios from 'axios';
import { serverAddress } from '../device/serverAddress';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

const TIMEOUT = 30 * SECOND;

function messageKey(refusal?: Refusal): string {
  if (!refusal) return 'errors.offline';
  return refusal.code === 'noAccess' ? 'errors.noAccess' : 'errors.unexpected';
}

/** Its message is a translation key. Without a refusal, the API itself did not answer. */
export class RequestError extends Error {
  constructor(
    readonly status?: number,
    readonly refusal?: Refusal,
  ) {
    super(messageKey(refusal));
  }
}

export const isSignedOut = (error: unknown): boolean =>
  error instanceof RequestError && error.refusal?.code === 'signedOut';

/** A token goes only to our own server, never to an absolute address. */
export async function send<Reply>(method: Method, url: string, data?: unknown, token?: string): Promise<Reply> {
  const headers = token && url.startsWith('/') ? { Authorization: `Bearer ${token}` } : {};
  const baseURL = await serverAddress();
  try {
    return (await axios.request<Reply>({ method, url, baseURL, data, headers, timeout: TIMEOUT })).data;
  } catch (error) {
    if (!axios.isAxiosError(error)) throw error;
    throw new RequestError(error.response?.status, refusalSchema.safeParse(error.response?.data).data);
  }
}
