import { useCallback, useEffect, useRef } from "react";
import { Keyboard, TextInput } from "react-native";
import { theme } from "../constants/theme";

// The height of the field's hint or error.
const BOTTOM_MARGIN = theme.spacing.xxl;

/** Returns `ScrollView` props that keep the focused input above the keyboard; iOS does not for a multiline one. */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const scrollToFocusedInput = useCallback(() => {
    const scrollView = scrollViewRef.current;
    // The callback does not run for an input outside this ScrollView.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollView.getInnerViewRef(),
      (left, top, width, height) => {
        const y = top + height + BOTTOM_MARGIN - viewportRef.current.height;
        if (y > viewportRef.current.offsetY) scrollView.scrollTo({ y });
      },
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      "keyboardDidShow",
      scrollToFocusedInput,
    );
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 100,
    onLayout({ nativeEvent: { layout } }) {
      const hasShrunk = layout.height < viewportRef.current.height;
      viewportRef.current.height = layout.height;
      // On Android the viewport shrinks after `keyboardDidShow`.
      if (hasShrunk && Keyboard.isVisible()) scrollToFocusedInput();
    },
    onScroll({ nativeEvent: { contentOffset } }) {
      viewportRef.current.offsetY = contentOffset.y;
    },
  };
}
