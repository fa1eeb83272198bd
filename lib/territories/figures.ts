/** The counts of a territory's progress that add up to its houses, as its screen and its page show them. */
export const FIGURES = [
  { count: 'answered', words: 'answered', tone: 'success' },
  { count: 'notAtHome', words: 'not at home', tone: 'warning' },
  { count: 'unvisited', words: 'unvisited', tone: 'neutral' },
  { count: 'doNotCall', words: 'do not call', tone: 'danger' },
] as const;
