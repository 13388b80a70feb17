import { Portal, PortalProvider } from '@gorhom/portal';
import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { useBackButton } from './useBackButton';

// React Native's Modal is a window of its own that would outlive a lock. Overlays stay in the tree.

const useOpenOverlays = create<string[]>(() => []);

/** Out of reach of touch, the keyboard and screen readers while an overlay lies on top of it. */
function Layer({ id, children }: { id?: string; children: ReactNode }) {
  const covered = useOpenOverlays((open) => open.at(-1) !== id && (!id || open.includes(id)));
  return (
    <View aria-hidden={covered} style={StyleSheet.absoluteFill} {...{ inert: covered }}>
      {children}
    </View>
  );
}

export const OverlayHost = ({ children }: { children: ReactNode }) => (
  <PortalProvider>
    <Layer>{children}</Layer>
  </PortalProvider>
);

/** Draws over the whole window while mounted. Its children have no navigation context. */
export function Overlay({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const id = useId();
  useBackButton(onClose);
  useEffect(() => {
    useOpenOverlays.setState((open) => [...open, id], true);
    return () => useOpenOverlays.setState((open) => open.filter((other) => other !== id), true);
  }, [id]);
  return (
    <Portal name={id}>
      <Layer id={id} key={id}>
        {children}
      </Layer>
    </Portal>
  );
}
