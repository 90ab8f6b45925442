import { expo } from '../../app.json';
import { createSend } from '../offline/http';
import { ServerVersion } from '../offline/server-version';
import { catchUpWithServer } from '../platform/app-updates';

const versions = new Map<string, ServerVersion>();

/** One for each server, shared by the queue and by forms. */
export function serverVersionOf(serverUrl: string): ServerVersion {
  const version =
    versions.get(serverUrl) ??
    new ServerVersion({
      send: createSend(serverUrl),
      appVersion: expo.version,
      onNewer: (newer) => void catchUpWithServer(serverUrl, newer),
    });
  versions.set(serverUrl, version);
  return version;
}
