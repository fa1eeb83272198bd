import { finish } from '@/lib/basics/steps';
import { deviceCipher } from '@/lib/device/cipher';
import { FileError, MAX_FILE_BYTES } from '@/lib/exchange/format';
import { codeFrom, codeProblem, groupsOf, newCode } from '@/lib/locks/backupCode';
import { asLockedFile, fitsLock, lockFile, unlockFile } from '@/lib/locks/lockedFile';
import { CASES_TEXT } from '@/test/support/fixtures';
import { openWithNode } from '@/test/support/openLocked';

const CODE = '0123456789ABCDEFGHJKMNPQ';

async function lock(text: string, cipher = deviceCipher) {
  return (await lockFile({ name: 'backup.json', format: 'json', text }, CODE, cipher)).text;
}

async function open(text: string, code = CODE) {
  const file = asLockedFile(text);
  if (!file) throw new FileError('Not locked');
  if (!(await fitsLock(file, code, deviceCipher))) throw new FileError('Wrong code');
  return finish(await unlockFile(file, code, deviceCipher));
}

describe('a code', () => {
  test('has 120 random bits', () => {
    const codes = Array.from({ length: 2000 }, () => newCode(deviceCipher));
    const choices = [...codes[0]].map((_, place) => new Set(codes.map((code) => code[place])).size);
    expect(choices).toEqual(Array(24).fill(32));
    expect(new Set(codes).size).toBe(codes.length);
    expect(codes.filter((code) => codeProblem(code) || codeFrom(groupsOf(code).join(' ')) !== code)).toEqual(
      [],
    );
  });

  test.each([
    '0123 4567 89ab cdef ghjk mnpq',
    ' 0123-4567–89AB\nCDEF\u00a0GHJK\tMNPQ. ',
    'Ol23456789ABCDEFGHJKMNPQ',
    'oI２３456789ＡBCDEFGHJKMNPQ',
  ])('may be typed as %j', (typed) => expect(codeFrom(typed)).toBe(CODE));

  test.each([
    ['', /required/],
    [CODE.slice(1), /should have 24 .* has 23/],
    [`${CODE.slice(1)}u`, /“U”/],
  ])('typed as %j is refused with its cause', (typed, cause) => {
    expect(codeProblem(codeFrom(typed))).toMatch(cause);
  });
});

describe('a locked file', () => {
  test('shows nothing of the records, and opens with Node’s crypto alone', async () => {
    const locked = await lock(CASES_TEXT);
    expect(Object.keys(JSON.parse(locked))).toEqual(['doorbookLocked', 'proof', 'sealed']);
    expect(Buffer.from(JSON.parse(locked).sealed, 'base64').includes('Older man')).toBe(false);
    expect(openWithNode(locked, groupsOf(CODE).join(' '))).toBe(CASES_TEXT);
  });

  test('takes a fresh nonce for all that it seals', async () => {
    const files = await Promise.all(Array.from({ length: 50 }, async () => JSON.parse(await lock('{}'))));
    expect(
      new Set(files.flatMap(({ proof, sealed }) => [proof.slice(0, 16), sealed.slice(0, 16)])).size,
    ).toBe(100);
  });

  test('gives back long text in any script, however the file has been laid out', async () => {
    const text = 'é言!🚪'.repeat(70_000);
    expect(await open(JSON.stringify(JSON.parse(await lock(text)), null, 2))).toBe(text);
  });

  test('is refused with a wrong code', async () => {
    await expect(open(await lock('{}'), CODE.replace('Q', 'R'))).rejects.toThrow('Wrong code');
  });

  test.each(['{}', '{ }', '{  }'])(
    'of %j is refused if any bit is changed, or it is cut short',
    async (text) => {
      const locked = await lock(text);
      expect(await open(locked)).toBe(text);
      for (let place = 0; place < locked.length; place++) {
        await expect(open(locked.slice(0, place))).rejects.toBeInstanceOf(FileError);
        for (let bit = 0; bit < 8; bit++) {
          const bytes = Buffer.from(locked);
          bytes[place] ^= 1 << bit;
          await expect(open(bytes.toString())).rejects.toBeInstanceOf(FileError);
        }
      }
    },
  );

  test('from a later version says to update', async () => {
    await expect(open('{"doorbookLocked":2}')).rejects.toThrow(/Update the app/);
  });

  test('is not made if import would refuse it for its size', async () => {
    const seal = async () => 'A'.repeat(MAX_FILE_BYTES / 2);
    await expect(lock('{}', { ...deviceCipher, seal })).rejects.toThrow(/100 MB/);
  });
});
