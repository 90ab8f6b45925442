import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';
import { FormScroll } from './first-error';

it('keeps a growing multiline field above an iPhone’s keyboard, and leaves Android to itself', () => {
  const field = { top: 500, height: 96 };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, report) =>
      report(0, field.top, 300, field.height),
  } as any);
  render(<FormScroll testID="form" />);
  const form = screen.getByTestId('form');
  let offset = 0;
  Object.assign(screen.UNSAFE_getByType(ScrollView).instance, {
    getInnerViewRef: () => ({}),
    scrollTo({ y }) {
      offset = y;
      form.props.onScroll({ nativeEvent: { contentOffset: { y } } });
    },
  });
  const resize = (height) =>
    fireEvent(form, 'layout', { nativeEvent: { layout: { height } } });
  const onIos = (y) => (Platform.OS === 'ios' ? y : 0);

  resize(700);
  expect(offset).toBe(0);
  resize(360);
  expect(offset).toBe(onIos(268));
  field.height += 40;
  fireEvent(form, 'contentSizeChange');
  expect(offset).toBe(onIos(308));
  field.top += 160;
  fireEvent(form, 'focus');
  expect(offset).toBe(onIos(468));
});
