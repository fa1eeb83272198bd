import { testFile } from '@/test/support/fixtures';

import type { Scene, Scenes } from './stage';

const MESSAGE = `Hi, here is territory 12
Oak Rd 1-19 odd
Ash Close 2–5
Mill Lane 2 to 8
DNC: 7 Oak Rd
DNC the blue house on the corner
Thanks!`;

function picking(name: string, shows: string | RegExp, ...taps: (string | RegExp)[]): Scene {
  return {
    path: '/settings',
    shows,
    act: async (app) => {
      await app.pick(testFile('cases', 'addresses', name), name);
      await app.tap(...taps);
    },
  };
}

function pasting(path: string, text: string, shows: string | RegExp): Scene {
  return { path, shows, act: (app) => app.fill({ Addresses: text }) };
}

/** For a part of the preview that lies below the fold. */
function scrolledTo(scene: Scene): Scene {
  return {
    ...scene,
    act: async (app) => {
      await scene.act?.(app);
      await app.text(scene.shows).evaluate((part) => part.scrollIntoView());
    },
  };
}

export const addresses: Scenes = () => ({
  'list of territories': picking('direcciones.xlsx', 'direcciones.xlsx'),
  'list with a question': picking('scheduler.csv', 'Answer this first', 'Import records'),
  'list columns': scrolledTo(picking('walk-list.csv', 'Columns')),
  'list statuses': scrolledTo(picking('gebiet-7.csv', 'What each status means')),
  'list sheets': scrolledTo(picking('enderecos.xlsx', 'Sheets')),
  'rows left out': picking('direcciones.xlsx', /^Row 5 · /, /^2 rows left out/),
  'column job': picking('walk-list.csv', 'What is in “City”?', 'Show all columns', /^Town/),
  'doors of a listed territory': picking('direcciones.xlsx', 'Cedar Dr', 'Doors of No. 12'),
  'list refused': picking('windows-1252.csv', /not UTF-8/),
  'paste empty': { path: '/paste', shows: /^A message, a partner’s reply/ },
  'pasted message': scrolledTo(pasting('/paste', MESSAGE, '1 do-not-call could not be placed')),
  'pasted doors': scrolledTo(pasting('/paste', MESSAGE, 'Doors')),
  'pasted reply': scrolledTo(
    pasting('/paste?territoryId=north', 'Elm Street\nNH 1 3 5\nSpoke: 7', '4 visits to log'),
  ),
  'typed list': scrolledTo({
    path: '/street/elm/add-houses?method=list',
    shows: '7-15',
    act: (app) => app.fill({ 'House numbers': '2 4 6 8, 7-15, Blue farmhouse' }),
  }),
});
