/** Props that let the space bar press a switch, a tick box or a radio button. A phone needs none. */
export const pressedBySpace: object = {};
