import { frameIn, orientationOf, type Size } from '@clinic/core';
import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { Measured } from '@/components/Measured';
import { Notice } from '@/components/Notice';
import { toast } from '@/components/Toasts';
import { useSnapshot } from '@/hooks/session';
import { useAction } from '@/hooks/useAction';
import { Viewfinder, type Lens } from '@/platform/Viewfinder';
import { toggleFlash } from '@/services/photos/areas';
import { requireActor } from '@/stores/signIn';
import { sizes } from '@/theme/tokens';

import type { OpenChart } from '../shared/WithChart';
import { AimingNotes } from './AimingNotes';
import { AreaBar } from './AreaBar';
import { CameraMissing } from './CameraAccess';
import { CameraHeader } from './CameraHeader';
import { CustomAreaField } from './CustomAreaField';
import { GhostLayer } from './GhostLayer';
import { Level, ThirdsGrid } from './Guides';
import { LeaveGuard } from './LeaveGuard';
import { Review, Verdict } from './Review';
import { SavedTick } from './SavedTick';
import { ShutterBar } from './ShutterBar';
import { ToolBar, type Toggle } from './ToolBar';
import { useAreaChoice } from './useAreaChoice';
import { useGhost } from './useGhost';
import { useShooting } from './useShooting';

function useFlash(areaKey: string): Toggle {
  const on = useSnapshot(({ state }) => state.flashAreas.includes(areaKey));
  const { run } = useAction(() => toggleFlash(requireActor().workspace, areaKey), {
    onFail: toast.problem,
  });
  return { on, toggle: () => run() };
}

/** The working camera: the frame, with its controls below it or, on a wide screen, beside it. */
export function Studio({ chart, onDone }: { chart: OpenChart; onDone: () => void }) {
  const screen = useWindowDimensions();
  const frame = orientationOf(screen);
  const beside = frame === 'landscape';
  const roomy = beside && screen.height >= sizes.column;

  const lens = useRef<Lens>(null);
  const [preview, setPreview] = useState<'starting' | 'live' | 'failed'>('starting');
  const [starts, setStarts] = useState(0);
  function restartPreview() {
    setPreview('starting');
    setStarts((count) => count + 1);
  }

  const choice = useAreaChoice(chart);
  const ghost = useGhost(choice);
  const flash = useFlash(choice.current.key);
  const [gridOn, setGridOn] = useState(true);
  const [saved, setSaved] = useState<string | null>(null);
  const shooting = useShooting({
    onCaptureFailed: restartPreview,
    onSaved({ area }) {
      setSaved(area);
      choice.moveOnFrom(area);
    },
  });
  const { shot } = shooting;
  const locked = !!shot || shooting.busy;

  function pressShutter() {
    const area = choice.settle();
    if (!area || !lens.current) return;
    setSaved(null);
    shooting.take(lens.current, {
      patientId: chart.patient.id,
      area,
      frame,
      ghost: ghost.photo,
      ghostWasVisible: ghost.visible,
    });
  }

  function drawFrame(space: Size) {
    const { originX: left, originY: top, width, height } = frameIn(space, frame);
    return (
      <View className="absolute overflow-hidden bg-night-well" style={{ left, top, width, height }}>
        <Viewfinder
          flash={flash.on}
          key={starts}
          onFail={() => setPreview('failed')}
          onReady={() => setPreview('live')}
          ref={lens}
        />
        <GhostLayer ghost={ghost} />
        {gridOn && <ThirdsGrid />}
        {shot ? <Review onRotate={shooting.rotate} shot={shot} /> : <Level />}
      </View>
    );
  }

  function drawNotes() {
    if (shot) return <Verdict shot={shot} />;
    if (choice.naming) return <CustomAreaField choice={choice} />;
    if (preview !== 'failed')
      return <AimingNotes area={choice.current.area} frame={frame} ghost={ghost} />;
    return (
      <View className="absolute inset-0 bg-black">
        <CameraMissing onRetry={restartPreview} />
      </View>
    );
  }

  const header = <CameraHeader canFinish={!locked} chart={chart} onDone={onDone} />;
  return (
    <View className={clsx('flex-1', beside && 'flex-row')}>
      {!beside && header}
      <View className="flex-1">
        <Measured>{drawFrame}</Measured>
        {drawNotes()}
        {saved && !shot && <SavedTick area={saved} onEnd={() => setSaved(null)} />}
        <View className="absolute inset-x-2 bottom-14" pointerEvents="none">
          <Notice message={shooting.error} />
        </View>
      </View>
      <View className={clsx(beside && 'w-80')}>
        {beside && header}
        <View className={clsx(beside && 'flex-1 justify-center', roomy && 'gap-4 pb-4')}>
          <ToolBar
            flash={flash}
            ghost={ghost}
            grid={{ on: gridOn, toggle: () => setGridOn(!gridOn) }}
            locked={locked}
          />
          <AreaBar choice={choice} locked={locked} wrapped={roomy} />
          <ShutterBar
            chips={choice.chips}
            onShutter={pressShutter}
            ready={preview === 'live'}
            shooting={shooting}
          />
        </View>
      </View>
      <LeaveGuard unsaved={!!shot} />
    </View>
  );
}
