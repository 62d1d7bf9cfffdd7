import { type ComponentRef, type RefObject, useEffect, useRef } from "react";
import { Keyboard, type ScrollView, TextInput } from "react-native";

type ScrollViewInstance = ComponentRef<typeof ScrollView>;

interface ScrollViewProps {
  ref: RefObject<ScrollViewInstance | null>;
  onLayout(): void;
}

/** Leaves the field's label in view above the input. */
const LABEL_CLEARANCE = 40;

function scrollToFocusedInput(scrollView: ScrollViewInstance | null): void {
  if (!scrollView || !Keyboard.isVisible()) return;
  const content = scrollView.getInnerViewRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!content || !input || !content.contains(input)) return;
  input.measureLayout(content, (_x, y) =>
    scrollView.scrollTo({ y: Math.max(0, y - LABEL_CLEARANCE) }),
  );
}

/**
 * Returns props for a ScrollView that shrinks for the keyboard. iOS reveals an input when it takes
 * focus, which is before the view shrinks, so a low field would end up under the footer. A screen
 * shrinks before `keyboardDidShow`, and a sheet after it.
 */
export function useScrollToFocusedInput(): ScrollViewProps {
  const ref = useRef<ScrollViewInstance>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollToFocusedInput(ref.current),
    );
    return () => subscription.remove();
  }, []);

  return { ref, onLayout: () => scrollToFocusedInput(ref.current) };
}
