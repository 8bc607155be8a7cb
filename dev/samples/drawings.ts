import sharp from 'sharp';

const wall = `
  <defs>
    <pattern id="tiles" width="200" height="100" patternUnits="userSpaceOnUse">
      <rect width="200" height="100" fill="#C9D0D2"/><rect x="3" y="3" width="194" height="94" rx="6" fill="#E9EEEE"/>
    </pattern>
    <linearGradient id="copper" x2="0" y2="1">
      <stop stop-color="#9A4F26"/><stop offset=".3" stop-color="#F0AD7E"/><stop offset="1" stop-color="#7A3A18"/>
    </linearGradient>
    <linearGradient id="brass" x2="0" y2="1">
      <stop stop-color="#9C7A24"/><stop offset=".3" stop-color="#F3DC8C"/><stop offset="1" stop-color="#7C5E14"/>
    </linearGradient>
  </defs>
  <rect width="1200" height="800" fill="url(#tiles)"/>
  <rect y="380" width="1200" height="70" opacity=".12"/>
  <rect y="340" width="1200" height="80" fill="url(#copper)"/>`;

const scenes = {
  before: `
    <path d="M520 440C500 600 430 640 440 800H780C770 660 700 600 680 440Z" fill="#7C6A48" opacity=".25"/>
    <rect x="500" y="322" width="200" height="116" rx="12" fill="#6F8F78"/>
    <path d="m590 322 18 36-22 26 20 54" fill="none" stroke="#22302A" stroke-width="7"/>
    <path d="M606 470c-44 66 44 66 0 0M606 590c-54 80 54 80 0 0" fill="#4C9BE0"/>`,
  after: `
    <rect x="575" y="250" width="50" height="80" fill="#A7ADB5"/>
    <rect x="555" y="222" width="330" height="44" rx="22" fill="#C62828"/>
    <rect x="420" y="318" width="360" height="124" rx="10" fill="url(#brass)"/>
    <rect x="505" y="300" width="190" height="160" rx="36" fill="url(#brass)" stroke="#7C5E14" stroke-width="3"/>`,
};

/** A pipe with a split joint, or with its new valve. */
export function drawPipe(kind: keyof typeof scenes, portrait: boolean): Promise<Buffer> {
  const size = portrait ? 'width="900" height="1200"' : 'width="1200" height="800"';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 1200 800" preserveAspectRatio="xMidYMid slice">${wall}${scenes[kind]}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
