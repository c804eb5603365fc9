import axios from 'axios';
import { AccountError, UNREACHABLE } from './accountErrors';
import { apiAddress } from './apiAddress';

const client = axios.create({ timeout: 10_000, validateStatus: () => true });

const isSession = (data) => typeof data?.token === 'string' && typeof data.user?.id === 'string';
const isMessage = (data) => typeof data?.message === 'string';

// Only a reply in the API's own shape is believed. A hotel's sign-in page can answer 200 or 401,
// and must neither confirm a deletion nor sign anyone out.
async function call(request, isReply) {
  const { status, data } = await client
    .request({ baseURL: apiAddress(), ...request })
    .catch(() => ({}));
  if (status >= 200 && status < 300 && isReply(data)) return data;
  if (status >= 400 && status < 500 && isMessage(data))
    throw new AccountError(data.message, status);
  throw new AccountError(UNREACHABLE);
}

const post = (url, isReply) => (data) => call({ method: 'post', url, data }, isReply);

export const accounts = {
  signUp: post('/auth/signup', isSession),
  logIn: post('/auth/login', isSession),
  requestReset: post('/auth/reset-request', isMessage),
  confirmReset: post('/auth/reset-confirm', isSession),
  deleteAccount: (token) =>
    call(
      { method: 'delete', url: '/account', headers: { Authorization: `Bearer ${token}` } },
      isMessage,
    ),
};
