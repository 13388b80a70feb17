import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { Column } from './Screen';

type SheetProps = { label: string; onClose: () => void; children: ReactNode };

/**
 * Rises from the bottom, as tall as its content, and is open for as long as it is mounted.
 * Neither a drag nor a touch outside closes it, so a hand can rest on the screen and draw.
 */
export function Sheet({ label, onClose, children }: SheetProps) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay onClose={onClose}>
      <View className="flex-1 bg-black/45">
        <BottomSheet
          accessibilityLabel={null}
          accessibilityRole={null}
          accessible={false}
          backgroundComponent={null}
          enableContentPanningGesture={false}
          handleComponent={null}
          overDragResistanceFactor={0}
          topInset={top}
        >
          <BottomSheetView>
            <Column
              accessibilityViewIsModal
              aria-label={label}
              aria-modal
              className="rounded-t-3xl bg-ground"
              role="dialog"
              style={{ paddingBottom: bottom }}
            >
              {children}
            </Column>
          </BottomSheetView>
        </BottomSheet>
      </View>
    </Overlay>
  );
}
