import { reloadAppAsync } from 'expo';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { createStore } from '../offline/store';
import { useStore } from '../offline/use-store';
import { EmptyState } from './states';

/** Long enough for Home to be drawn and to answer a first tap. */
const PRELOAD_AFTER_MS = 150;

const loaders: (() => void)[] = [];

/** Loads every lazy part shortly, so that none has to be waited for. Returns what calls that off. */
export function preloadParts(): () => void {
  const timer = setTimeout(
    () => loaders.forEach((load) => load()),
    PRELOAD_AFTER_MS,
  );
  return () => clearTimeout(timer);
}

/** Keeps a component's code off the launch path. Unlike with `React.lazy`, one that was preloaded draws in the same frame. */
export function lazyPart<Props extends object>(
  importPart: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  const part = createStore<ComponentType<Props> | 'failed' | null>(null);
  function load(): void {
    if (part.get() === null) {
      importPart().then(part.set, () => part.set('failed'));
    }
  }
  loaders.push(load);

  return function LazyPart(props: Props): ReactNode {
    const Part = useStore(part);
    useEffect(load, []);
    if (Part !== 'failed') return Part && <Part {...props} />;
    return (
      <EmptyState
        icon="cloud-alert-outline"
        hint="This part of the app could not be loaded. Check your connection."
        // A browser never asks again for a script that failed.
        action={{ label: 'Try again', onPress: () => void reloadAppAsync() }}
      />
    );
  };
}
