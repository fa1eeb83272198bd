import { keepDraft } from '@/lib/actions/drafts';
import { forgetHousehold } from '@/lib/actions/forget';
import { NO_PARENT } from '@/lib/records/types';
import { twoDevices, type Device } from '@/test/support/devices';

async function storedText({ repository, store }: Device) {
  await repository.settled();
  return [...store.values.values()].join();
}

test('a garbled part goes when a household in it is forgotten, and no sooner', async () => {
  const [phone] = await twoDevices();
  for (const [key, text] of phone.store.values)
    if (key.startsWith('v:')) phone.store.values.set(key, text.slice(0, -1));
  await phone.relaunch('nothing');
  phone.do(forgetHousehold('h2'));
  expect(await storedText(phone)).toContain('Works nights');
  phone.do(forgetHousehold('h1'));
  expect(await storedText(phone)).not.toContain('Works nights');
});

test('an unread draft of a new person at a forgotten address does not return', async () => {
  const [phone] = await twoDevices();
  const typed = { street: 'Elm Street', number: '2', interests: 'Has diabetes' };
  phone.do(keepDraft({ ownerId: NO_PARENT, form: 'return visit' }, typed));
  await phone.relaunch('d');
  phone.do(forgetHousehold('h2'));
  await phone.relaunch();
  expect(await storedText(phone)).not.toContain(typed.interests);
});
