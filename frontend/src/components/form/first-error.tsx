import {
  createContext,
  use,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { useFieldInView, type ScrollRef } from './use-field-in-view';

/** Keeps the error's field and its label in view too. */
const ROOM_ABOVE = 130;

interface Form {
  scroll: ScrollRef;
  errors: Set<RefObject<View | null>>;
}

const FormContext = createContext<Form | null>(null);
/** The last one lies in front. */
const forms: Form[] = [];

/** The scroll view of a screen or a sheet. */
export function FormScroll(props: ScrollViewProps): ReactNode {
  const { current: form } = useRef<Form>({
    scroll: { current: null },
    errors: new Set(),
  });
  useEffect(() => {
    forms.push(form);
    return () => void forms.splice(forms.indexOf(form), 1);
  }, [form]);
  const fieldInView = useFieldInView(form.scroll);
  return (
    <FormContext value={form}>
      <ScrollView
        ref={form.scroll}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        {...fieldInView}
        {...props}
      />
    </FormContext>
  );
}

/** For the view of an error that is showing. */
export function useErrorMark(): RefObject<View | null> {
  const form = use(FormContext);
  const mark = useRef<View>(null);
  useEffect(() => {
    form?.errors.add(mark);
    return () => void form?.errors.delete(mark);
  }, [form]);
  return mark;
}

function scrollToFirstError(): void {
  const form = forms.findLast(({ errors }) => errors.size > 0);
  const content = form?.scroll.current?.getInnerViewRef?.();
  if (!form || !content) return;
  let first = Infinity;
  for (const { current: error } of form.errors) {
    error?.measureLayout(content, (_left, top) => {
      first = Math.min(first, top);
      form.scroll.current?.scrollTo({
        y: Math.max(first - ROOM_ABOVE, 0),
        animated: false,
      });
    });
  }
}

export function revealFirstError(): void {
  // Once the errors have been drawn.
  requestAnimationFrame(() => setTimeout(scrollToFirstError));
}
