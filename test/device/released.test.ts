import { finish } from '@/lib/basics/steps';
import { deviceCipher } from '@/lib/device/cipher';
import { asLockedFile, unlockFile } from '@/lib/locks/lockedFile';
import { testFile } from '@/test/support/fixtures';

test('a backup that release 1.1 locked opens with its code', async () => {
  const file = asLockedFile(testFile('released', 'locked-1.1.json').toString())!;
  const opened = finish(await unlockFile(file, '0123456789ABCDEFGHJKMNPQ', deviceCipher));
  expect(opened).toBe(testFile('released', 'export-1.1.json').toString());
});
