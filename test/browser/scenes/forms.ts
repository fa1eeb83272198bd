import type { Scenes } from './stage';

export const forms: Scenes = ({ person, territory, street, house, flagged }) => ({
  'delete dialog': { path: `${territory}/edit`, taps: ['Delete territory'] },
  'street order': { path: `${territory}/order` },
  'street form': { path: `${street}/edit` },
  'failed save': { path: street, switches: { failWrites: true }, taps: ['Not at home, 1'] },
  'add range': { path: `${street}/add-houses`, taps: ['Add houses'] },
  'add list': { path: `${street}/add-houses?method=list` },
  'add flats': { path: `${street}/add-houses?method=flats`, taps: ['By floors'] },
  house: { path: house },
  timeline: {
    path: house,
    act: async ({ page }) => {
      await page.mouse.move(160, 300);
      await page.mouse.wheel(0, 5000);
    },
  },
  'house empty': { path: '/house/h1' },
  'house menu': { path: house, taps: ['House options'] },
  'house form': { path: `${house}/edit` },
  'do not call dialog': { path: house, taps: ['Do not call'] },
  'do not call house': { path: flagged },
  'do not call date': { path: flagged, taps: [/^Do not call since/] },
  'visit form': { path: `/visit/new?houseId=${person.houseId}`, taps: ['Conversation'] },
  'visit form with drafts': { path: '/visit/old' },
});
