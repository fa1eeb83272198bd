import type { Scenes } from './stage';

export const doors: Scenes = ({ person, territory, street }) => ({
  'territory empty': { path: '/territory/bare' },
  territory: { path: territory },
  'territory with a street': { path: territory, taps: [/^Elm Street/] },
  'not-at-homes': { path: `${territory}/not-at-home` },
  'not-at-homes empty': { path: '/territory/bare/not-at-home' },
  'street empty': { path: '/street/unbuilt' },
  'street filtered to nothing': { path: '/street/elm', taps: ['Not at home'] },
  'street after a tap': { path: street, taps: ['Answered, 1', 'Conversation'] },
  'street menu': { path: street, taps: ['Street options'] },
  'walking order': { path: street, taps: [/^Walking order/] },
  answered: { path: `${street}?resumeAt=${person.houseId}`, taps: ['Answered, 3'] },
});
