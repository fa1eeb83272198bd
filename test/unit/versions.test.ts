import { readFileSync } from 'node:fs';

const read = (file: string) => JSON.parse(readFileSync(file, 'utf8'));

// Expo's own choice, 4.5.1, drops an animation's last values after a pause, and a sheet then snaps back.
test('Reanimated is 4.5.5 or later, and `expo install --fix` leaves it so', () => {
  const { version } = read('package-lock.json').packages['node_modules/react-native-reanimated'];
  expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  expect(read('package.json').expo.install.exclude).toContain('react-native-reanimated');
});
