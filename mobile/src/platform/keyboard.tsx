import { useImperativeHandle, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  TextInput,
  type ScrollViewProps,
  type View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/design/tokens';

/** A field's hint, counter or error. */
const ROOM_BELOW_FIELD = space.xxl;

/** Ends where the keyboard begins. Edge to edge, Android no longer does that by itself. */
export function AboveKeyboard(props: ViewProps): ReactElement {
  // The room that a footer leaves for the home bar can go under the keyboard.
  const offset = Math.min(0, space.sm - useSafeAreaInsets().bottom);
  return <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} {...props} />;
}

type FieldScrollerProps = Pick<ScrollViewProps, 'contentContainerStyle' | 'children'> & {
  ref?: Ref<ScrollView>;
};

/** Keeps the field being typed in within view as the keyboard rises and as the field grows. */
export function FieldScroller({ ref, ...props }: FieldScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ top: 0, height: Infinity });
  useImperativeHandle(ref, () => scroller.current as ScrollView, []);

  function revealField(): void {
    // Android and browsers do this themselves.
    if (Platform.OS !== 'ios' || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = top + height + ROOM_BELOW_FIELD - view.current.height;
        if (y > view.current.top) scroller.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => (view.current.top = nativeEvent.contentOffset.y)}
      onContentSizeChange={revealField}
      onLayout={({ nativeEvent }) => {
        view.current.height = nativeEvent.layout.height;
        revealField();
      }}
      {...props}
    />
  );
}
