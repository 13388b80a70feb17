import clamp from 'lodash/clamp';
import type { ViewProps } from 'react-native';

type Adjustable = {
  label: string;
  value: number;
  text?: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
};

const STEPS: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  Home: -Infinity,
  End: Infinity,
};

/** Props that let a keyboard or a screen reader work a view that fingers drag. */
export function adjustable({
  label,
  value,
  text,
  min,
  max,
  step,
  onChange,
}: Adjustable): ViewProps {
  function move(name: string) {
    const steps = STEPS[name];
    if (steps) onChange(clamp(value + steps * step, min, max));
  }
  return {
    accessible: true,
    role: 'slider',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => move(nativeEvent.actionName),
    ...{ onKeyDown: ({ key }: { key: string }) => move(key) },
  };
}
