export const memberPath = (asker, { id }) =>
  `/flats/${asker.flatId}/members/${id}`;

export async function addName(admin, displayName, movedIn?) {
  const { userId } = await admin.post(`/flats/${admin.flatId}/members`, {
    displayName,
    movedIn,
  });
  return { id: userId, name: displayName };
}

export async function claim(user, flat, name, rest = {}) {
  const body = { code: flat.inviteCode, as: name.id, ...rest };
  user.flatId = (await user.post('/flats/join', body)).id;
  return user;
}

export const memberOf = async (asker, { id }) =>
  (await asker.sync()).members.find(({ userId }) => userId === id);

export const activeNames = async (asker) =>
  (await asker.sync()).members
    .filter(({ status }) => status === 'active')
    .map(({ displayName }) => displayName);
