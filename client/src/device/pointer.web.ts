import type { KeyboardEvent, MouseEvent } from 'react';
import type { DeskEvents } from './pointer';

export const mayHaveMouse = true;

let scrollingHeld = false;

// A browser scrolls under a moving finger unless a listener that was there beforehand says no.
document.addEventListener('touchmove', (event) => scrollingHeld && event.preventDefault(), {
  passive: false,
});

// The click that follows a lifted finger would land on whatever its long press has just opened.
let touchWasHeld = false;
document.addEventListener('touchstart', () => (touchWasHeld = false));
document.addEventListener(
  'touchend',
  (event) => touchWasHeld && event.cancelable && event.preventDefault(),
);

export function holdScrolling(held: boolean): void {
  scrollingHeld = held;
  touchWasHeld ||= held;
}

export function deskEvents({ onKey, onMenu }: DeskEvents): object {
  return {
    onKeyDown: (event: KeyboardEvent) => onKey(event.key, event.shiftKey) && event.preventDefault(),
    onContextMenu: (event: MouseEvent) => {
      event.preventDefault();
      if (!scrollingHeld) onMenu();
    },
  };
}

export function wheelEvents(onTurn: (pixels: number) => void): object {
  return { onWheel: (event: WheelEvent) => onTurn(event.deltaY) };
}

export const ownsTouches: object = { touchAction: 'none', userSelect: 'none', cursor: 'grab' };
