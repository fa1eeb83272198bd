import { CASES_TEXT } from '@/test/support/fixtures';

import type { Scenes } from './stage';

export const importing: Scenes = () => ({
  'import preview': {
    path: '/settings',
    act: async (app) => {
      await app.pick(CASES_TEXT);
      await app.control('Import records').waitFor();
    },
  },
  'import refused': {
    path: '/settings',
    act: async (app) => {
      await app.pick('{}');
      await app.dialog.waitFor();
    },
  },
});
