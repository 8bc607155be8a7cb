import {
  addressOf,
  type Answer,
  type Endpoint,
  hasJsonBody,
  type Sent,
} from '@aplomb/domain/api/endpoint';
import axios, { type AxiosError, type AxiosRequestConfig } from 'axios';
import { useSessionState } from '@/context/session';
import { credentialHeaders, serverUrl } from '@/device/credentials';
import { currentLanguage } from '@/i18n';
import { describeFailure } from './failure';

export const http = axios.create({ baseURL: `${serverUrl}/api`, timeout: 20_000 });

http.interceptors.request.use((request) => {
  request.headers.set({ ...credentialHeaders(), 'Accept-Language': currentLanguage() });
  return request;
});

/** A refused download arrives as bytes, like the file would have, and its reason is among them. */
async function decodeRefusal({ response }: AxiosError): Promise<void> {
  if (!response || !String(response.headers['content-type']).includes('json')) return;
  const { data } = response;
  if (data instanceof Blob) response.data = JSON.parse(await data.text());
  if (data instanceof ArrayBuffer) response.data = JSON.parse(new TextDecoder().decode(data));
}

http.interceptors.response.use(undefined, async (error: AxiosError) => {
  await decodeRefusal(error);
  if (describeFailure(error).code === 'signed_out') useSessionState.setState({ expired: true });
  throw error;
});

export async function call<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  options: AxiosRequestConfig = {},
): Promise<Answer<E>> {
  const { path, rest } = addressOf(endpoint, input);
  const payload = hasJsonBody(endpoint) ? { data: rest } : { params: rest };
  const response = await http.request({
    method: endpoint.method,
    url: path,
    ...payload,
    ...options,
  });
  return response.data;
}

export async function fetchBytes<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
): Promise<ArrayBuffer> {
  return (await call(endpoint, input, { responseType: 'arraybuffer', timeout: 0 })) as ArrayBuffer;
}

/** A file as a form carries it: its bytes in a browser, its place on disk on a phone. */
export type FilePart = Blob | { uri: string; name: string; type: string };

export function upload<E extends Endpoint>(
  endpoint: E,
  input: Sent<E>,
  file: FilePart,
  options: AxiosRequestConfig = {},
): Promise<Answer<E>> {
  const data = new FormData();
  data.append('file', file as Blob);
  const headers = { ...options.headers, 'Content-Type': 'multipart/form-data' };
  return call(endpoint, input, { timeout: 0, ...options, headers, data });
}

export function urlOf<E extends Endpoint>(endpoint: E, input: Sent<E>): string {
  const { path, rest } = addressOf(endpoint, input);
  return http.getUri({ url: path, params: rest });
}
