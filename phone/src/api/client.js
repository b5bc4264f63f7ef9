import axios from 'axios';
import { SERVER_URL } from '../constants/server';
import text from '../i18n';

/**
 * Every call to the server. One that fails rejects with an error whose `message` is for the driver,
 * with the answer's `status` and `code`, or `unreachable` if there was no answer.
 */
const client = axios.create({ baseURL: SERVER_URL, timeout: 15_000 });

let session = null;

/** `onRefused` hears when the server no longer takes the token. With no arguments, calls go unsigned. */
export function signCalls(token, onRefused) {
  session = token && { header: `Bearer ${token}`, onRefused };
}

client.interceptors.request.use((request) => {
  if (session && !request.anonymous) request.headers.Authorization = session.header;
  return request;
});

client.interceptors.response.use(undefined, (cause) => {
  if (axios.isCancel(cause)) throw cause;
  const { response, config } = cause;
  const { code, message = response ? text.sync.serverFault : text.sync.unreachable } =
    response?.data?.error ?? {};
  const error = Object.assign(new Error(message, { cause }), {
    code,
    status: response?.status,
    unreachable: !code && (!response || response.status >= 500),
    retryAfterMs: 1000 * (Number(response?.headers['retry-after']) || 0),
  });
  if (error.status === 401 && session && config.headers.Authorization === session.header)
    session.onRefused(error);
  throw error;
});

export default client;
