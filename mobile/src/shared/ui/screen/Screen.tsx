import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '../../theme';
import { StickyBottomBar } from './BottomBar';
import { LeafBackground } from './LeafBackground';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned below the content and above the keyboard; holds a form's main action. */
  footer?: ReactNode;
  /** A `ScrollContent`, or a list whose container is styled with `useContentPadding`. */
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps) {
  return (
    <View style={styles.screen}>
      <LeafBackground />
      {header}
      <View style={styles.content}>{children}</View>
      {footer ? <StickyBottomBar>{footer}</StickyBottomBar> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  // The content scrolls under the header's rounded corners.
  content: { flex: 1, marginTop: -radius.tile },
});
