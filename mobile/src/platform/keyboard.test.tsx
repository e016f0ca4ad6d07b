import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, ScrollView, TextInput } from 'react-native';

import { FieldScroller } from './keyboard';

test('on iOS a field that the keyboard would cover is scrolled up, with its hint', () => {
  const field = { measureLayout: (_content, report) => report(0, 500, 300, 96) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field);
  render(<FieldScroller />);
  const scroller = screen.UNSAFE_getByType(ScrollView);
  scroller.props.innerViewRef.current = {};
  const resize = (height) => fireEvent(scroller, 'layout', { nativeEvent: { layout: { height } } });

  resize(700);
  resize(350);
  const scrolls = Platform.OS === 'ios' ? [[{ y: 500 + 96 + 40 - 350 }]] : [];
  expect(scroller.instance.scrollTo.mock.calls).toEqual(scrolls);
});
