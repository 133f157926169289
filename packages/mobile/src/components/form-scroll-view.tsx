import { clampToRange } from '@kleisma/core';
import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  View,
  type FocusEvent,
  type HostInstance,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

/** Room for two lines of error text, or for the next input. */
const SPACE_BELOW_INPUT = 56;

interface FormScrollViewProps {
  /** Applies to the content. */
  className: string;
  children: ReactNode;
}

/**
 * A ScrollView that keeps its focused TextInput, and any message below it, in view: when the
 * keyboard shrinks it, when focus moves while the keyboard is open, and when its content grows.
 */
export function FormScrollView({ className, children }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance | null>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  function revealFocusedInput(): void {
    if (contentRef.current === null) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffsetY = top + height + SPACE_BELOW_INPUT - viewport.height;
      const y = clampToRange(viewport.offsetY, { min: minOffsetY, max: top });
      if (y !== viewport.offsetY) scrollViewRef.current?.scrollTo({ y });
    });
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportRef.current.height = nativeEvent.layout.height;
    revealFocusedInput();
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    viewportRef.current.offsetY = nativeEvent.contentOffset.y;
  }

  function handleFocus({ target }: FocusEvent): void {
    focusedInputRef.current = target;
    if (Keyboard.isVisible()) revealFocusedInput();
  }

  function handleBlur({ target }: FocusEvent): void {
    if (focusedInputRef.current === target) focusedInputRef.current = null;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={handleScroll}
      onContentSizeChange={revealFocusedInput}
    >
      <View
        ref={contentRef}
        collapsable={false}
        className={className}
        onFocus={handleFocus}
        onBlur={handleBlur}
      >
        {children}
      </View>
    </ScrollView>
  );
}
