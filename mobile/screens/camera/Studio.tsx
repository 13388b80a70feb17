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
import { usePreview } from './usePreview';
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
  const preview = usePreview();
  const choice = useAreaChoice(chart);
  const ghost = useGhost(choice);
  const flash = useFlash(choice.current.key);
  const [gridOn, setGridOn] = useState(true);
  const [saved, setSaved] = useState<string | null>(null);
  const shooting = useShooting({
    onCaptureFailed: preview.restart,
    onSaved({ area }) {
      setSaved(area);
      choice.moveOnFrom(area);
    },
  });
  const { shot } = shooting;
  const locked = !!shot || shooting.capturing;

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
      <View className="absolute inset-x-0" style={{ top, height }}>
        <View className="overflow-hidden bg-night-well" style={{ left, width, height }}>
          <Viewfinder
            flash={flash.on}
            key={preview.attempt}
            onFail={preview.onFail}
            onReady={preview.onReady}
            ref={lens}
          />
          <GhostLayer ghost={ghost} />
          {gridOn && <ThirdsGrid />}
          {shot ? <Review onRotate={shooting.rotate} shot={shot} /> : <Level />}
        </View>
        {drawNotes()}
        {saved && !shot && <SavedTick area={saved} onEnd={() => setSaved(null)} />}
        <View className="absolute inset-x-2 bottom-14" pointerEvents="none">
          <Notice message={shooting.error} />
        </View>
      </View>
    );
  }

  function drawNotes() {
    if (shot) return <Verdict shot={shot} />;
    if (choice.naming) return <CustomAreaField choice={choice} />;
    if (preview.state !== 'failed')
      return <AimingNotes area={choice.current.area} frame={frame} ghost={ghost} />;
    return (
      <View className="absolute inset-0 bg-black">
        <CameraMissing onRetry={preview.restart} />
      </View>
    );
  }

  const header = <CameraHeader canFinish={!locked} chart={chart} onDone={onDone} />;
  return (
    <View className={clsx('flex-1', beside && 'flex-row')}>
      {!beside && header}
      <Measured>{drawFrame}</Measured>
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
            ready={preview.state === 'live'}
            shooting={shooting}
          />
        </View>
      </View>
      <LeaveGuard unsaved={!!shot} />
    </View>
  );
}
