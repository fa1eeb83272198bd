import { launch, pressBack, setWindow, stored } from '@/test/native/phone';
import { field, isShown, press, see, type } from '@/test/native/user';
import { elmStreet } from '@/test/support/fixtures';

test('Back closes a dialog or a sheet first, then each screen, and then leaves the app', async () => {
  await launch(elmStreet());
  await press(/^North 4/, /^Elm Street/, 'Street options', 'Delete street');
  await pressBack();
  await press('Answered, 2');
  await pressBack();
  expect(await see('Unvisited')).toHaveLength(5);
  expect((await stored()).list('streets')).toHaveLength(1);

  expect([await pressBack(), await pressBack()]).toEqual([false, false]);
  await see('Due return visits');
  expect(await pressBack()).toBe(true);
});

test('Back from a form loses nothing that was typed', async () => {
  await launch(elmStreet());
  await press(/^North 4/, /^Elm Street/, 'Answered, 2', 'Log visit with notes');
  await type('Conversation notes', 'Asked about the');
  await pressBack();
  await press('Answered, 2', 'Log visit with notes');
  expect(field('Conversation notes')).toHaveDisplayValue('Asked about the');
});

describe('with a street open beside its territory', () => {
  beforeEach(async () => {
    await setWindow(1024, 600);
    await launch(elmStreet());
    await press(/^North 4/, /^Elm Street/);
    expect(['Streets', 'Unvisited'].map(isShown)).toEqual([true, true]);
  });

  test('Back leaves the territory', async () => {
    await pressBack();
    await see('Due return visits');
  });

  test('after turning to one pane, Back closes a sheet or a form, then shows the streets, then leaves', async () => {
    await setWindow(600, 1024);
    await press('Answered, 2');
    await pressBack();
    await press('Answered, 2', 'Log visit with notes');
    await pressBack();
    expect(['Streets', 'Unvisited'].map(isShown)).toEqual([false, true]);
    await pressBack();
    expect(['Streets', 'Unvisited'].map(isShown)).toEqual([true, false]);
    await pressBack();
    await see('Due return visits');
  });

  test('a sheet that was open during the turn is still the first to close', async () => {
    await press('Answered, 2');
    await setWindow(600, 1024);
    await pressBack();
    expect(['Log visit with notes', 'Unvisited'].map(isShown)).toEqual([false, true]);
  });
});
