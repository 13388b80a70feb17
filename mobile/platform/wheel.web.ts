import type { WheelListener } from './wheel';

/** Takes the wheel, and a trackpad's pinch, away from the page. */
export function onWheel(view: HTMLElement, listener: WheelListener): () => void {
  function hear(event: WheelEvent) {
    event.preventDefault();
    const { left, top } = view.getBoundingClientRect();
    listener({ deltaY: event.deltaY, x: event.clientX - left, y: event.clientY - top });
  }
  view.addEventListener('wheel', hear, { passive: false });
  return () => view.removeEventListener('wheel', hear);
}
