// Checks what `expo export` made of the phone's entry.
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 5_500_000;
const TOOLING = /^\/?(dev|test|bench|scripts)\//;

for (const platform of ['android', 'ios']) {
  const folder = path.join('dist/_expo/static/js', platform);
  const bundle = path.join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.hbc')),
  );
  const sources = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')).sources.map((source) =>
    source.replace(process.cwd(), '').replaceAll('\\', '/'),
  );
  const { size } = statSync(bundle);

  const faults = sources.filter((source) => TOOLING.test(source)).map((source) => `it contains ${source}`);
  // Proves that paths in the map have the form that the check above looks for.
  if (!sources.some((source) => /^\/?lib\/device\//.test(source)))
    faults.push('it lacks the device services');
  if (size >= MAX_BYTECODE_BYTES) faults.push('it is 5.5 MB or more');

  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} files`);
  for (const fault of faults) console.error(`The ${platform} bundle is refused: ${fault}.`);
  if (faults.length > 0) process.exitCode = 1;
}
