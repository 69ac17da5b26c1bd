import { Fragment, type ReactNode, useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { createRequiredContext } from '../../hooks/createRequiredContext';
import { useKeyedState } from '../../hooks/useKeyedState';
import { useToast } from '../feedback/ToastProvider';

type OverlayActions = {
  /** Shows a dialog or a sheet above every screen, in place of the current one. */
  showOverlay: (content: ReactNode) => void;
  closeOverlay: () => void;
};

const [OverlayContext, useOverlay] = createRequiredContext<OverlayActions>('OverlayProvider');

export { useOverlay };

/** Overlays are plain views: navigating while a native `Modal` closes can freeze iOS. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const { hideToast } = useToast();
  const [overlay, setOverlay] = useKeyedState<ReactNode>();
  const actions = useMemo<OverlayActions>(
    () => ({
      showOverlay(content) {
        // Either would cover the overlay's buttons.
        Keyboard.dismiss();
        hideToast();
        setOverlay(content);
      },
      closeOverlay: () => setOverlay(null),
    }),
    [hideToast, setOverlay],
  );

  return (
    <OverlayContext value={actions}>
      {/* Hiding the screens keeps a screen reader's focus inside the overlay. */}
      <View aria-hidden={overlay.value !== null} collapsable={false} style={styles.screens}>
        {children}
      </View>
      <Fragment key={overlay.key}>{overlay.value}</Fragment>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
