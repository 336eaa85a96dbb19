import { useState, type PropsWithChildren, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView } from 'react-native';
import { Screen } from './Screen';

interface FloatingHeaderScreenProps extends PropsWithChildren {
  header: ReactNode;
  footer: ReactNode;
  scrollRef: Ref<ScrollView>;
  /** The scroll offset past which the header has a background. */
  opaqueOffset: number;
}

/** A screen whose content scrolls under its header. */
export function FloatingHeaderScreen({
  scrollRef,
  opaqueOffset,
  children,
  ...screenProps
}: FloatingHeaderScreenProps): ReactElement {
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);

  return (
    <Screen {...screenProps} isEdgeToEdge isHeaderOpaque={isHeaderOpaque}>
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsHeaderOpaque(nativeEvent.contentOffset.y > opaqueOffset)}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
