import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGoBack } from '../hooks/use-go-back';
import { TRANSITION_MS } from '../theme/tokens';
import { SheetTitle } from './sheet-title';

const ENTRY_OFFSET = 80;
const CLOSE_DRAG_DISTANCE = 70;
const SLIDE_TIMING = { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) };

const STYLES = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { alignSelf: 'center', flexShrink: 1, maxWidth: 560, width: '100%' },
  listPanel: { height: '88%', maxHeight: 780 },
});

interface SheetProps {
  /** The heading and the accessible name. */
  title: string;
  /** Replaces the default heading row. */
  header?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /**
   * `form` scrolls, with side margins and gaps; `menu` scrolls without them; `list` takes the full
   * height and does not scroll, for a virtualized list.
   */
  layout?: 'form' | 'menu' | 'list';
  /** Called on a backdrop tap or a downward drag. Defaults to going back. */
  onClose?: () => void;
  children: ReactNode;
}

/** The bottom sheet layout of every `transparentModal` route. It stays above the keyboard. */
export function Sheet({
  title,
  header,
  footer,
  layout = 'form',
  onClose,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const closeSheet = onClose ?? goBack;
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onChange((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offsetY.set(withTiming(0, SLIDE_TIMING));
      if (event.translationY > CLOSE_DRAG_DISTANCE) closeSheet();
    });

  return (
    <GestureHandlerRootView>
      <Pressable
        role="button"
        aria-label={t('actions.close')}
        onPress={closeSheet}
        // By default VoiceOver taps the backdrop's centre, which a tall sheet covers.
        onAccessibilityTap={closeSheet}
        className="absolute inset-0 bg-backdrop"
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[STYLES.container, { paddingTop: insets.top + 16 }]}
      >
        <Animated.View style={[STYLES.panel, layout === 'list' && STYLES.listPanel, offsetStyle]}>
          <View
            role="dialog"
            aria-label={title}
            collapsable={false}
            onAccessibilityEscape={closeSheet}
            className="shrink grow rounded-t-sheet border border-b-0 border-divider bg-panelBackground"
            style={{ paddingBottom: insets.bottom + 8 }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="gap-3 px-4 pb-3 pt-2">
                <View className="h-1 w-10 self-center rounded-full bg-track" />
                {header ?? <SheetTitle title={title} />}
              </View>
            </GestureDetector>
            {layout === 'list' ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerClassName={layout === 'form' ? 'gap-4 px-4 pb-2' : ''}
              >
                {children}
              </ScrollView>
            )}
            {footer ? <View className="gap-2 px-4 py-2">{footer}</View> : null}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}
