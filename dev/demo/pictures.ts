import sharp from 'sharp';
import { between, pick } from './chance';

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const box = (
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 8,
): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" stroke="#0003" stroke-width="2"/>`;
const tube = (path: string, colour: string, width = 30): string =>
  `<g fill="none" stroke-linejoin="round"><path d="${path}" stroke="${colour}" stroke-width="${width}"/><path d="${path}" stroke="#fff5" stroke-width="${width / 5}" transform="translate(-5 -5)"/></g>`;
const dial = (x: number, y: number, radius: number): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="#fff" stroke="#556" stroke-width="6"/><path d="M${x} ${y}l${radius * 0.5} ${-radius * 0.5}" stroke="#c22" stroke-width="4"/>`;

type Subject = (worn: boolean) => string;

const pipework: Subject = (worn) =>
  tube('M-60 230H470V660', worn ? '#6f7a5e' : '#c47a45') +
  tube('M-60 380H620V660', '#b0703f') +
  box(250, 202, 96, 56, worn ? '#776a45' : '#d2ab52') +
  box(284, 160, 130, 22, '#c8302a') +
  dial(470, 170, 44);

const board: Subject = (worn) =>
  box(190, 90, 420, 420, '#f1f1ee', 16) +
  times(24, (index) => {
    const [x, y] = [222 + (index % 8) * 45, 130 + Math.floor(index / 8) * 125];
    return (
      box(x, y, 40, 86, worn && index === 11 ? '#4a3a2c' : '#dfe1e4', 3) +
      box(x + 8, y + 30, 24, 24, index % 8 ? '#2b2f3a' : '#2667c9', 2)
    );
  });

const appliance: Subject = (worn) =>
  times(4, (index) =>
    tube(`M${310 + index * 60} 430V660`, index === 1 ? '#e0b92c' : '#c47a45', 18),
  ) +
  box(250, 50, 300, 400, worn ? '#ddd6c3' : '#fbfbfb', 22) +
  box(272, 340, 256, 86, '#39404e') +
  box(370, 362, 130, 42, worn ? '#e2593f' : '#8fe0b0') +
  dial(320, 383, 26);

const door: Subject = (worn) =>
  box(170, -60, 460, 720, '#2f4a63') +
  box(220, 30, 250, 220, '#37566f') +
  box(220, 320, 250, 260, '#37566f') +
  box(520, 190, 60, 230, worn ? '#7b7058' : '#dcc07a', 30) +
  box(430, 240, 135, 24, '#d8d8d8', 12) +
  box(541, 345, 18, 42, '#222', 9);

const opening: Subject = (worn) =>
  box(170, 60, 460, 440, '#fafafa') +
  times(2, (index) => box(195 + index * 215, 85, 195, 390, '#a9d2ef', 2)) +
  (worn
    ? '<path d="M300 280l-90-120M300 280l80-150M300 280l85 60M300 280l-40 180M300 280l-100 30" stroke="#fff" stroke-width="4"/>'
    : '');

const subjects: Record<string, Subject> = {
  plumbing: pipework,
  drains: pipework,
  gas: pipework,
  electrical: board,
  maintenance: board,
  heating: appliance,
  air_conditioning: appliance,
  ventilation: appliance,
  locksmith: door,
};

/** A drawing that stands for a photo of a trade's work: stained before, clean after. */
export function drawScene(trade: string, kind: 'before' | 'after'): Promise<Buffer> {
  const worn = kind === 'before';
  const wall = pick(worn ? ['#b9b3a2', '#aab0ad'] : ['#dfe8ec', '#e9e4d8']);
  const tiles = times(20, (index) =>
    box((index % 5) * 160, Math.floor(index / 5) * 160, 160, 160, wall, 0),
  );
  const stains = times(
    worn ? 9 : 0,
    () =>
      `<ellipse cx="${between(200, 560)}" cy="${between(260, 540)}" rx="${between(20, 80)}" ry="${between(40, 120)}" fill="#4a351822"/>`,
  );
  const scene = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">${tiles}<g transform="rotate(${between(-3, 3)} 400 300)">${(subjects[trade] ?? opening)(worn)}</g>${stains}</svg>`;
  return sharp(Buffer.from(scene)).jpeg().toBuffer();
}

export function drawSignature(): Promise<Buffer> {
  const loops = times(
    8,
    () =>
      `c${between(50, 90)} ${between(-130, -30)} ${between(-50, 0)} ${between(-90, -10)} ${between(40, 60)} ${between(-6, 6)}`,
  );
  const ink = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="200"><path d="M50 130${loops}M90 165l400-14" fill="none" stroke="#1e1951" stroke-width="4" stroke-linecap="round"/></svg>`;
  return sharp(Buffer.from(ink)).png().toBuffer();
}
