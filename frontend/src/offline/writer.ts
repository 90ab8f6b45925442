import { failedWith, type ApiRequest, type Send } from './transport';

/** The user answered no to a question; there is nothing to report. */
export class Declined extends Error {}

interface WriterOptions {
  send: Send;
  newId: () => string;
  /** The server wants `?confirm=true`, for the reason in `message`. */
  askToGoOn: (message: string) => Promise<boolean>;
  /** An earlier try was stored after all, with what the form held then. */
  askToSaveAnother: () => Promise<boolean>;
}

interface Attempt {
  key: string;
  /** The request that the user has confirmed. */
  confirmed?: string;
}

/** Sends one form's or button's writes so that retries and double taps store once. A request's own key makes that outlast a restart. */
export function createWriter({
  send,
  newId,
  askToGoOn,
  askToSaveAnother,
}: WriterOptions): Send {
  const unfinished = new Map<string, Attempt>();
  const underWay = new Map<string, Promise<unknown>>();

  async function deliver(
    { idempotencyKey: firstKey, ...request }: ApiRequest,
    target: string,
    identity: string,
  ): Promise<unknown> {
    const attempt = unfinished.get(target) ?? { key: firstKey ?? newId() };
    unfinished.set(target, attempt);
    const isConfirmed = attempt.confirmed === identity;
    try {
      const answer = await send({
        ...request,
        query: isConfirmed
          ? { ...request.query, confirm: true }
          : request.query,
        idempotencyKey: attempt.key,
      });
      unfinished.delete(target);
      return answer;
    } catch (error) {
      if (!failedWith(error, 409)) throw error;
      if ('saved' in error.answer) {
        unfinished.delete(target);
        // An edit simply replaces the earlier one; a second POST would add a second record.
        if (request.method === 'POST' && !(await askToSaveAnother())) {
          return error.answer.saved;
        }
      } else if (error.answer.needsConfirmation && !isConfirmed) {
        if (!(await askToGoOn(error.message))) throw new Declined();
        attempt.confirmed = identity;
      } else {
        throw error;
      }
      return deliver(request, target, identity);
    }
  }

  return <Answer>(request: ApiRequest) => {
    const target = `${request.method} ${request.path}`;
    const body = request.contentType === undefined ? request.body : null;
    const identity = JSON.stringify([target, request.query, body]);
    const delivery =
      underWay.get(identity) ??
      deliver(request, target, identity).finally(() =>
        underWay.delete(identity),
      );
    underWay.set(identity, delivery);
    return delivery as Promise<Answer>;
  };
}
