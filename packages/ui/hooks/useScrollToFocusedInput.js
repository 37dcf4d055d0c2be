import { useEffect, useRef } from "react";
import { Keyboard, TextInput } from "react-native";
import { theme } from "../constants/theme";

// Leaves room for the field's hint or error.
const MARGIN = theme.spacing.xxl;

/** Returns `ScrollView` props that keep the focused input above the keyboard; iOS does not for a multiline one. */
export function useScrollToFocusedInput() {
  const scrollViewRef = useRef(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const scrollView = scrollViewRef.current;
      // The callback does not run for an input outside this ScrollView.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        scrollView.getInnerViewRef(),
        (left, top, width, height) => {
          const y = top + height + MARGIN - viewportRef.current.height;
          if (y > viewportRef.current.offsetY) scrollView.scrollTo({ y });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 100,
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll({ nativeEvent }) {
      viewportRef.current.offsetY = nativeEvent.contentOffset.y;
    },
  };
}
