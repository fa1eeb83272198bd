import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '..', '..');

function sourcesIn(folder: string) {
  return readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => file.replaceAll(path.sep, '/'));
}

/** For each folder of a layer, the others in that layer that it imports. */
function folderImports(layer: string) {
  const imports = new Map<string, Set<string>>();
  for (const file of sourcesIn(layer)) {
    const [own] = file.split('/');
    for (const [, target] of readFileSync(path.join(ROOT, layer, file), 'utf8').matchAll(/from '(.+)'/g)) {
      const resolved = target.startsWith('.') ? path.posix.join('@', layer, file, '..', target) : target;
      const [, top, other] = resolved.split('/');
      if (top === layer && other !== own) imports.set(own, new Set(imports.get(own)).add(other));
    }
  }
  return imports;
}

test.each(['components', 'hooks', 'lib'])('the folders of %s import each other one way only', (layer) => {
  const imports = folderImports(layer);
  const loops: string[] = [];
  const seen = new Set<string>();
  const follow = (folder: string, trail: string[]) => {
    if (trail.includes(folder)) loops.push([...trail.slice(trail.indexOf(folder)), folder].join(' → '));
    if (seen.has(folder)) return;
    seen.add(folder);
    imports.get(folder)?.forEach((next) => follow(next, [...trail, folder]));
  };
  for (const folder of imports.keys()) follow(folder, []);
  expect(imports.size).toBeGreaterThan(5);
  expect(loops).toEqual([]);
});

test('only a store’s own file writes to it', () => {
  const writers = ['app', 'components', 'hooks', 'lib']
    .flatMap((layer) => sourcesIn(layer).map((file) => `${layer}/${file}`))
    .filter((file) => /use\w+\.setState/.test(readFileSync(path.join(ROOT, file), 'utf8')));
  expect(writers).toContain('lib/stores/toast.store.ts');
  expect(writers.filter((file) => !file.endsWith('.store.ts'))).toEqual([]);
});
