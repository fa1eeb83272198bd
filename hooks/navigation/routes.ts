type None = Record<never, never>;

interface OfRecord {
  id: string;
}

/** Each route in app/, with its parameters. */
export interface RouteParams {
  '/': None;
  '/return-visits': None;
  '/map': None;
  '/settings': None;
  '/import': None;
  '/import-addresses': None;
  '/paste': { territoryId?: string };
  '/history': None;
  '/plan': { day: string };
  '/backup-code': None;
  '/locked-backup': None;
  '/territory/new': None;
  '/territory/archived': None;
  '/territory/[id]': OfRecord & { resumeAt?: string; streetId?: string };
  '/territory/[id]/edit': OfRecord;
  '/territory/[id]/not-at-home': OfRecord;
  '/territory/[id]/order': OfRecord;
  '/territory/[id]/partner': OfRecord;
  '/street/new': { territoryId: string };
  '/street/[id]': OfRecord & { resumeAt?: string };
  '/street/[id]/add-houses': OfRecord & { method?: string };
  '/street/[id]/building': OfRecord & { number: string; resumeAt?: string };
  '/street/[id]/edit': OfRecord & { focus?: 'notes' };
  '/street/[id]/order': OfRecord;
  '/street/[id]/rename-building': OfRecord & { number: string };
  '/house/[id]': OfRecord;
  '/house/[id]/add-return-visit': OfRecord;
  '/house/[id]/edit': OfRecord & { focus?: 'notes' };
  '/visit/new': { houseId: string };
  '/visit/[id]': OfRecord;
  '/return-visit/new': None;
  '/return-visit/[id]': OfRecord;
  '/return-visit/[id]/call': OfRecord;
  '/return-visit/[id]/edit': OfRecord;
}

export type Route = keyof RouteParams;

/** A route, followed by its parameters where it needs any. */
export type Destination = {
  [R in Route]: None extends RouteParams[R]
    ? [route: R, params?: RouteParams[R]]
    : [route: R, params: RouteParams[R]];
}[Route];
