import {
  formatDate,
  frameIn,
  orientationOf,
  type Alignment,
  type Photo,
  type Size,
} from '@clinic/core';
import { clsx } from 'clsx';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Measured } from '@/components/Measured';
import { Text } from '@/components/Text';
import { ZoomPane, ZoomSurface, useZoom } from '@/components/Zoom';

import { MissingFileNote, WholePhoto } from '../photo/WholePhoto';
import { Divider, LeftOfDivider, useDividerPlace } from './Divider';

const GAP = 2;

/** Undoes the shift and the rotation. Never the scale, which could hide a real change in size. */
function undoing({ rotation, dx, dy }: Alignment, pane: Size) {
  const longEdge = Math.max(pane.width, pane.height);
  return {
    transform: [
      { rotate: `${(-rotation).toFixed(5)}rad` },
      { translateX: -dx * longEdge },
      { translateY: -dy * longEdge },
    ],
  };
}

const DatePill = ({ side, photo }: { side: 'Before' | 'After'; photo: Photo }) => (
  <View
    className={clsx(
      'shrink rounded-2xl px-3 py-1',
      side === 'After' ? 'bg-action' : 'bg-night-well',
    )}
  >
    <Text className="text-center" strong tone="white" variant="caption">
      {`${side} · ${formatDate(photo.capturedAt)}`}
    </Text>
  </View>
);

type StageProps = {
  earlier: Photo;
  later: Photo;
  sideBySide: boolean;
  alignment: Alignment | null;
};

/** Both photos under one zoom. The later lies left of the divider, and second when side by side. */
export function Stage({ earlier, later, sideBySide, alignment }: StageProps) {
  const zoom = useZoom();
  const divider = useDividerPlace();
  const [datesHeight, setDatesHeight] = useState(0);

  function drawPanes({ width, height }: Size) {
    const room = { width: sideBySide ? (width - GAP) / 2 : width, height: height - datesHeight };
    const pane = frameIn(room, orientationOf(later));
    return (
      <>
        <View
          className={clsx(
            'gap-2 px-1.5 py-1.5',
            sideBySide ? 'flex-row justify-around' : 'flex-row-reverse justify-between',
          )}
          onLayout={({ nativeEvent }) => setDatesHeight(nativeEvent.layout.height)}
          style={{ minWidth: pane.width * (sideBySide ? 2 : 1), maxWidth: width }}
        >
          <DatePill photo={earlier} side="Before" />
          <DatePill photo={later} side="After" />
        </View>
        <View>
          <ZoomSurface pane={pane} zoom={zoom}>
            <View className="flex-row overflow-hidden" style={{ gap: GAP }}>
              <ZoomPane pane={pane} zoom={zoom}>
                <WholePhoto photo={earlier} />
              </ZoomPane>
              <View style={!sideBySide && StyleSheet.absoluteFill}>
                <LeftOfDivider pane={pane} place={divider} whole={sideBySide}>
                  <ZoomPane pane={pane} zoom={zoom}>
                    <View style={[StyleSheet.absoluteFill, alignment && undoing(alignment, pane)]}>
                      <WholePhoto photo={later} />
                    </View>
                  </ZoomPane>
                </LeftOfDivider>
              </View>
            </View>
          </ZoomSurface>
          {!sideBySide && <Divider pane={pane} place={divider} />}
        </View>
      </>
    );
  }

  return (
    <>
      <Measured>{drawPanes}</Measured>
      <View className="absolute inset-x-2 bottom-20 items-center gap-1" pointerEvents="none">
        <MissingFileNote photo={earlier} />
        <MissingFileNote photo={later} />
      </View>
    </>
  );
}
