import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { colorPlaceOf } from './avatar';
import { FieldError } from './form/field-frame';
import { Note } from './states';

test('errors are announced to VoiceOver, once each; TalkBack reads their live regions', () => {
  const announce = jest.spyOn(
    AccessibilityInfo,
    'announceForAccessibilityWithOptions',
  );
  const form = (error?: string) => (
    <>
      <Note text="Only a remark" />
      <FieldError error={error} />
      {error && <Note isError text="Not saved" />}
    </>
  );
  const { rerender } = render(form());
  rerender(form('Title is required'));
  rerender(form('Title is required'));
  expect(announce.mock.calls.map(([text]) => text)).toEqual(
    Platform.OS === 'ios' ? ['Title is required', 'Not saved'] : [],
  );
});

describe('members’ colours', () => {
  const flatOf = (statuses) =>
    statuses.map((status, index) => ({ userId: String(index), status }));
  const placesOf = (members) =>
    members
      .filter(({ status }) => status === 'active')
      .map(({ userId }) => colorPlaceOf(members, userId, 4));

  test('stay when someone leaves', () => {
    expect(placesOf(flatOf(['active', 'left', 'active']))).toEqual([0, 2]);
  });

  test('differ among residents, however many have come and gone', () => {
    const members = flatOf([
      'active',
      'left',
      'left',
      'active',
      'active',
      'left',
      'left',
      'active',
    ]);
    expect(placesOf(members)).toEqual([0, 3, 1, 2]);
  });
});
