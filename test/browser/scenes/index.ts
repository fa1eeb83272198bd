import { addresses } from './addresses';
import { doors } from './doors';
import { forms } from './forms';
import { importing } from './importing';
import { launch } from './launch';
import { map } from './map';
import { privacy } from './privacy';
import { returnVisits } from './returnVisits';
import { search } from './search';
import { sharing } from './sharing';
import { territories } from './territories';

/** Every screen, sheet and dialog, and how to reach it. */
export const SCENES = {
  doors,
  forms,
  territories,
  sharing,
  addresses,
  returnVisits,
  search,
  map,
  privacy,
  importing,
  launch,
};
