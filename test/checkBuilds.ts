import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { DEMO_PASSWORD, DEMO_TOTP_SECRET, demoFirms } from '../dev/demo/firms';

// Proves that no production build holds a module or a value from dev/, test/ or bench/.
const builds = ['server/dist', 'client/dist', 'client/dist-phones'];
const markers = [
  DEMO_PASSWORD,
  DEMO_TOTP_SECRET,
  'smtp-server',
  ...demoFirms.flatMap(({ staff }) => staff.map(({ email }) => email)),
];
const isTooling = (source: string): boolean =>
  !source.includes('node_modules') && /(^|\/)(dev|test|bench)\//.test(source);

for (const build of builds) {
  const files = readdirSync(build, { recursive: true, encoding: 'utf8' }).filter((file) =>
    /\.(js|map|html)$/.test(file),
  );
  if (files.length === 0) throw new Error(`${build} holds no build.`);
  for (const file of files) {
    const content = readFileSync(path.join(build, file), 'utf8');
    const sources: string[] = file.endsWith('.map') ? JSON.parse(content).sources : [];
    const found = [
      ...markers.filter((marker) => content.includes(marker)),
      ...sources.filter(isTooling),
    ];
    if (found.length > 0) throw new Error(`${build}/${file} holds ${found.join(', ')}.`);
  }
  console.log(`${build}: ${files.length} files, nothing from dev/.`);
}
