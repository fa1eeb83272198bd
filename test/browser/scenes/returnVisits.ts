import type { Scenes } from './stage';

export const returnVisits: Scenes = ({ records, returnVisit }) => ({
  home: { path: '/' },
  'return visits empty': { path: '/return-visits', empty: true },
  'return visits': { path: '/return-visits', switches: { denyReminders: true }, taps: ['Upcoming'] },
  'return visit': { path: returnVisit },
  'return visit menu': { path: returnVisit, taps: ['Return visit options'] },
  'delete return visit': { path: returnVisit, taps: ['Return visit options', 'Delete return visit'] },
  'next date': { path: `/return-visit/${records.returnVisits[1].id}/call`, taps: ['Conversation', 'Save'] },
  'pick a date': { path: returnVisit, taps: ['Reschedule', 'Pick a date'] },
  'return visit form': { path: `${returnVisit}/edit` },
  'return visit from its tab': { path: '/return-visit/new', taps: ['Save'] },
});
