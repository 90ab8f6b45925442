import AsyncStorage from '@react-native-async-storage/async-storage';
import { newId } from '../platform/new-id';

const TOKEN_KEY = 'push-token';

/** With no vendor to issue a token, the device makes one up and keeps it. */
export async function localToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `local-${newId()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}
