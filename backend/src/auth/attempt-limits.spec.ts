import { expect, it } from 'vitest';
import { PASSWORD } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();

it('counts only the wrong ones among guesses that are sent together', async () => {
  const user = await server.signUp();
  async function guessTogether(password) {
    const answers = await Promise.all(
      Array.from({ length: 15 }, () =>
        user.send('POST', '/auth/login', { email: user.email, password }),
      ),
    );
    return answers.map(({ status }) => status).sort();
  }
  expect(await guessTogether(PASSWORD)).toEqual(Array(15).fill(200));
  expect(await guessTogether('not the one')).toEqual([
    ...Array(10).fill(401),
    ...Array(5).fill(429),
  ]);
  expect(await guessTogether(PASSWORD)).toEqual(Array(15).fill(429));
});
