import { t } from '@flatmate/core';
import { reloadAppAsync } from 'expo';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { EmptyState } from '../components';
import { createStore } from '../offline/store';
import { useStore } from '../offline/use-store';

type Rest = typeof import('../screens/rest');

/** Long enough for Home to be drawn and to answer a first tap. */
const PRELOAD_AFTER_MS = 150;

/** Everything but Home, as one file: several would each cost a request and compress worse. */
const rest = createStore<Rest | 'failed' | null>(null);

function load(): void {
  if (rest.get() !== null) return;
  import('../screens/rest').then(rest.set, () => rest.set('failed'));
}

/** So that no screen has to be waited for. Returns what calls that off. */
export function preloadRest(): () => void {
  const timer = setTimeout(load, PRELOAD_AFTER_MS);
  return () => clearTimeout(timer);
}

/** Keeps a component's code off the launch path. Unlike with `React.lazy`, one that was preloaded draws in the same frame. */
export function later<Name extends keyof Rest>(name: Name): Rest[Name] {
  return function Later(props: object): ReactNode {
    const loaded = useStore(rest);
    useEffect(load, []);
    if (loaded === null) return null;
    if (loaded === 'failed') {
      return (
        <EmptyState
          icon="cloud-alert-outline"
          hint={t(
            'This part of the app could not be loaded. Check your connection.',
          )}
          // A browser never asks again for a script that failed.
          action={{
            label: t('Try again'),
            onPress: () => void reloadAppAsync(),
          }}
        />
      );
    }
    const Part = loaded[name] as ComponentType;
    return <Part {...props} />;
  } as Rest[Name];
}
