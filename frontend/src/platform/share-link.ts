import { Share } from 'react-native';

export async function shareLink(
  introduction: string,
  url: string,
): Promise<void> {
  // Android ignores a separate `url`.
  await Share.share({ message: `${introduction}\n${url}` });
}
