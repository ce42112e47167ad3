import { createContext, useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/theme';
import { clamp } from '@/tiling/rect';

/** A field passes its view while it has the focus, and null after. */
export const KeepInView = createContext<(field: View | null) => void>(() => {});

interface Props {
  children: ReactNode;
  contentStyle: StyleProp<ViewStyle>;
}

/** Scrolls to keep the field in use, with its error, clear of the keyboard. */
export function FormScroll({ children, contentStyle }: Props) {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<View | null>(null);
  const shown = useRef({ top: 0, height: 0 });

  const keepInView = useCallback((field: View | null) => {
    focused.current = field;
    if (field && content.current) {
      field.measureLayout(content.current, (_x, top, _width, height) => {
        const lowest = top + height + space.sm - shown.current.height;
        const y = clamp(shown.current.top, lowest, top - space.sm);
        scroll.current?.scrollTo({ y: Math.max(0, y), animated: false });
      });
    }
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={50}
      onScroll={event => {
        shown.current.top = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => {
        shown.current.height = event.nativeEvent.layout.height;
        keepInView(focused.current);
      }}
      onContentSizeChange={() => keepInView(focused.current)}
    >
      <View ref={content} collapsable={false} style={contentStyle}>
        <KeepInView value={keepInView}>{children}</KeepInView>
      </View>
    </ScrollView>
  );
}
