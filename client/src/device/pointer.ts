export interface DeskEvents {
  /** Returns true if it used the key. */
  onKey(key: string, shift: boolean): boolean;
  onMenu(): void;
}

/** Where a mouse may be used, a drag starts at once rather than after a long press. */
export const mayHaveMouse = false;

/** Keys and right clicks, as props for a pressable. A phone has neither. */
export function deskEvents(_events: DeskEvents): object {
  return {};
}

/** On a phone, an active gesture stops the scroll views around it by itself. */
export function holdScrolling(_held: boolean): void {}

export function wheelEvents(_onTurn: (pixels: number) => void): object {
  return {};
}

/** The style of a surface that takes every touch for itself. A phone's responder already does. */
export const ownsTouches: object = {};
