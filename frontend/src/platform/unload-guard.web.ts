import { useEffect } from 'react';
import { unsavedForms } from './unsaved-forms';

/** Has the browser ask before a reload or a closed tab throws a form away. */
export function useUnloadGuard(isGuarded: boolean): void {
  useEffect(() => {
    if (!isGuarded) return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    unsavedForms.set(unsavedForms.get() + 1);
    return () => {
      window.removeEventListener('beforeunload', ask);
      unsavedForms.set(unsavedForms.get() - 1);
    };
  }, [isGuarded]);
}
