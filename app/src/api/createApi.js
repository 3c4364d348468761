import { Refusal } from '@hibinoki/domain';
import axios from 'axios';

const TIMEOUT_MS = 15_000;

/** No answer, or one that is not our server's, such as a hotel's sign-in page. */
class Unreachable extends Error {
  code = 'unreachable';
}

/** The body of our server's reply. Throws its Refusal, or Unreachable for anyone else's reply. */
function readReply({ status, data }) {
  if (status >= 200 && status < 300 && data && typeof data === 'object') return data;
  const { code, fields } = data?.error ?? {};
  throw typeof code === 'string' ? new Refusal(status, code, fields) : new Unreachable();
}

export const isWorthRetrying = (error) =>
  !(error instanceof Refusal) || error.status >= 500 || [401, 408, 429].includes(error.status);

/**
 * The one HTTP client: `api(method, path, { body, params, key })`. It is bound to one token, so
 * nothing is ever sent as another person. `onOutcome` hears of each call, with its error if any.
 * An upload passes an axios `adapter`, since only the phone's own code can stream a file.
 */
export function createApi({ apiUrl, token, onOutcome = () => {} }) {
  const headers = { Authorization: token && `Bearer ${token}` };
  const http = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    validateStatus: null,
    headers,
  });

  async function api(method, url, { body, key, ...options } = {}) {
    try {
      const request = { ...options, method, url, data: body, headers: { 'Idempotency-Key': key } };
      // axios's own error holds the token and the body, so it goes no further than here.
      const data = readReply(await http.request(request).catch(() => ({})));
      onOutcome();
      return data;
    } catch (error) {
      onOutcome(error);
      throw error;
    }
  }

  /** For whatever makes its own requests, such as an image. */
  api.addressOf = (url) => ({ uri: http.getUri({ url }), headers });
  return api;
}
