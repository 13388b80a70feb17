import { onWindowEvents } from './windowEvents.web';

const REPORTED = 'clinic-activity';

export const reportActivity = (): void => void window.dispatchEvent(new Event(REPORTED));

export const onActivity = (listener: () => void) =>
  onWindowEvents([REPORTED, 'pointerdown', 'pointerup', 'keydown', 'wheel'], listener);
