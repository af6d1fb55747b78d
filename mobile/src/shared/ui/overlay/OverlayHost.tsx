import { createContext, type ReactNode, useCallback, useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Column } from '../Stack';

/** Returns the function that unregisters the overlay. */
type RegisterOverlay = () => () => void;

const OverlayContext = createContext<RegisterOverlay | null>(null);

/**
 * Hides `children` from screen readers while an overlay covers them. TalkBack has no modal flag,
 * and VoiceOver's hides only sibling views, which a portal's content does not have.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [openCount, setOpenCount] = useState(0);
  const registerOverlay = useCallback<RegisterOverlay>(() => {
    setOpenCount(count => count + 1);
    return () => setOpenCount(count => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <Portal.Host>
        {/* If this view were flattened, setting `aria-hidden` would reparent the native screens. */}
        <Column fill collapsable={false} aria-hidden={openCount > 0}>
          {children}
        </Column>
      </Portal.Host>
    </OverlayContext>
  );
}

/** Renders `children` above the nearest `OverlayHost`. */
export function OverlayPortal({ isOpen, children }: { isOpen: boolean; children: ReactNode }) {
  const registerOverlay = useRequiredContext(OverlayContext, 'OverlayHost');
  useEffect(() => {
    if (isOpen) return registerOverlay();
  }, [isOpen, registerOverlay]);

  return <Portal>{children}</Portal>;
}
