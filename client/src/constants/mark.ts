/** The plumb bob, drawn in a 60 by 100 box. */
export const markPaths = [
  'M27.5 2.5a2.5 2.5 0 0 1 5 0V20h-5z',
  'M23 19h14a4 4 0 0 1 4 4v3a4 4 0 0 1-4 4H23a4 4 0 0 1-4-4v-3a4 4 0 0 1 4-4z',
  'M15 32.5h30L58.5 48h-57z',
  'M2.5 53h55L30 100z',
];
