import { randomInt, randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

export const PASSWORD = 'correct horse';

/** Talks to a server as one user. `get`, `post` and the like return the body and throw on a refusal; `send` returns anything. */
export class ApiClient {
  url;
  token;
  id;
  email;
  name;
  flatId;

  constructor(url, token?) {
    this.url = url;
    this.token = token;
  }

  async send(
    method,
    path,
    body?,
    headers = {},
  ): Promise<{ status: number; body: any; headers: Headers }> {
    const isRaw = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(this.url + path, {
      method,
      redirect: 'manual',
      body: isRaw || body === undefined ? body : JSON.stringify(body),
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined &&
          !isRaw && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson =
      text !== '' && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      body: isJson ? JSON.parse(text) : text,
      headers: response.headers,
    };
  }

  async succeed(method, path, body?) {
    const answer = await this.send(method, path, body);
    if (answer.status >= 300) {
      throw new Error(
        `${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`,
      );
    }
    return answer.body;
  }

  get = (path) => this.succeed('GET', path);
  post = (path, body = {}) => this.succeed('POST', path, body);
  put = (path, body = {}) => this.succeed('PUT', path, body);
  patch = (path, body) => this.succeed('PATCH', path, body);
  delete = (path) => this.succeed('DELETE', path);
  sync = (since = 0) => this.get(`/flats/${this.flatId}/sync?since=${since}`);
  leave = () =>
    this.delete(`/flats/${this.flatId}/members/${this.id}?confirm=true`);

  async join(flat) {
    this.flatId = (
      await this.post('/flats/join', { code: flat.inviteCode })
    ).id;
  }

  /** Opens the live channel; `changes` and `pushes` collect what arrives. */
  async listen() {
    const socket = io(this.url, {
      transports: ['websocket'],
      auth: { token: this.token },
      reconnection: false,
      forceNew: true,
    });
    const live = { socket, changes: [] as any[], pushes: [] as any[] };
    socket.on('changed', (change) => live.changes.push(change));
    socket.on('push', (message) => live.pushes.push(message));
    await new Promise((resolve, reject) =>
      socket.on('connect', () => resolve(null)).on('connect_error', reject),
    );
    return live;
  }
}

export async function signUp(url, name = 'Ana') {
  const client = new ApiClient(url);
  const email = `${randomUUID()}@example.com`;
  // Where the server trusts it, a made-up address keeps big tests under the sign-up limit.
  const from = {
    'x-forwarded-for': `2001:db8:${randomInt(0xffff).toString(16)}::1`,
  };
  const { status, body } = await client.send(
    'POST',
    '/auth/signup',
    { email, password: PASSWORD, displayName: name },
    from,
  );
  if (status !== 201) throw new Error(`Sign-up: ${status} ${body.message}`);
  return Object.assign(client, {
    token: body.token,
    id: body.user.id,
    email,
    name,
  });
}

/** A flat whose members joined in the order of `names`; the first is its admin. */
export async function createFlat(
  url,
  names = ['Ana', 'Ben', 'Cleo'],
  details = {},
) {
  const members = await Promise.all(names.map((name) => signUp(url, name)));
  const [admin, ...others] = members as [ApiClient, ...ApiClient[]];
  const flat = await admin.post('/flats', {
    name: 'Elm St',
    currency: 'EUR',
    timeZone: 'Europe/London',
    ...details,
  });
  admin.flatId = flat.id;
  for (const member of others) await member.join(flat);
  // Typed for the usual three, so that they can be taken apart.
  return { flat, members: members as [ApiClient, ApiClient, ApiClient] };
}
