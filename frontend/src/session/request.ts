import { failedWith, type ApiRequest } from '../offline/transport';
import { createSend } from '../offline/http';
import { currentServerUrl, currentSession, expireSession } from './session';

/** Calls the server as the signed-in user. Changes go through `useWrite`. */
export async function request<Answer>(call: ApiRequest): Promise<Answer> {
  const token = currentSession()?.token;
  try {
    return await createSend(currentServerUrl(), token)<Answer>(call);
  } catch (error) {
    if (token !== undefined && failedWith(error, 401)) {
      await expireSession(token);
    }
    throw error;
  }
}
