import { useEffect, useRef, type ComponentRef, type RefObject } from "react";
import { Keyboard, TextInput, type ScrollView } from "react-native";

type ScrollViewRef = RefObject<ComponentRef<typeof ScrollView> | null>;

/** Leaves the field's label in view above the input. */
const LABEL_CLEARANCE = 40;

/**
 * Returns a ref for a ScrollView that KeyboardAvoidingView shrinks. iOS reveals an input when it
 * takes focus, which is before the view shrinks, so a low field would end up under the footer.
 */
export function useScrollToFocusedInput(): ScrollViewRef {
  const scrollViewRef: ScrollViewRef = useRef(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const scrollView = scrollViewRef.current;
      const content = scrollView?.getInnerViewRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (!scrollView || !content || !input || !content.contains(input)) return;
      input.measureLayout(content, (_x, y) =>
        scrollView.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return scrollViewRef;
}
