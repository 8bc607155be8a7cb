import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { markPaths } from '../client/src/constants/mark';

function mark(background: string, margin: number): Buffer {
  const side = 100 + 2 * margin;
  const box = `x="${30 - side / 2}" y="${-margin}" width="${side}" height="${side}"`;
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${30 - side / 2} ${-margin} ${side} ${side}">
      <rect ${box} fill="${background}"/><path d="${markPaths.join('')}" fill="#E76124"/>
    </svg>`,
  );
}

await mkdir('client/assets', { recursive: true });
await sharp(mark('#11101C', 26)).toFile('client/assets/icon.png');
await sharp(mark('none', 48)).toFile('client/assets/mark.png');
await sharp(mark('#11101C', 36)).resize(512).toFile('client/public/icon-512.png');
