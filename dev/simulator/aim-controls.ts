import type { FakeOrientationSource } from '@test/fakes/fake-orientation-source';

import { normalizeDeg } from '@/helpers/angles';
import { clamp } from '@/helpers/math';

const DRAG_DEG_PER_PIXEL = 0.3;
const KEY_STEP_DEG = 2;
const MAX_PITCH_DEG = 89.9;

const KEY_DIRECTIONS: Record<string, [heading: number, pitch: number]> = {
  ArrowLeft: [-1, 0],
  ArrowRight: [1, 0],
  ArrowUp: [0, 1],
  ArrowDown: [0, -1],
};

const isFinderOpen = (): boolean => location.pathname === '/';

/** Aims the fake compass by dragging and with the arrow keys. Returns the function that removes the listeners. */
export const attachAimControls = (
  compass: FakeOrientationSource,
): (() => void) => {
  const rotate = (headingDeltaDeg: number, pitchDeltaDeg: number): void => {
    const { headingDeg, pitchDeg } = compass.options;
    compass.update({
      headingDeg: normalizeDeg(headingDeg + headingDeltaDeg),
      pitchDeg: clamp(pitchDeg + pitchDeltaDeg, -MAX_PITCH_DEG, MAX_PITCH_DEG),
    });
  };

  const handleKeyDown = (event: KeyboardEvent): void => {
    const direction = KEY_DIRECTIONS[event.key];
    if (!direction || !isFinderOpen()) return;
    event.preventDefault();
    rotate(direction[0] * KEY_STEP_DEG, direction[1] * KEY_STEP_DEG);
  };

  const handlePointerMove = (event: PointerEvent): void => {
    if (event.buttons !== 1 || !isFinderOpen()) return;
    rotate(
      event.movementX * DRAG_DEG_PER_PIXEL,
      -event.movementY * DRAG_DEG_PER_PIXEL,
    );
  };

  const controller = new AbortController();
  const options = { signal: controller.signal, capture: true };
  window.addEventListener('keydown', handleKeyDown, options);
  window.addEventListener('pointermove', handlePointerMove, options);
  return () => controller.abort();
};
