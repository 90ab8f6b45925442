import { on, theFlat, type Route } from './sample.ts';

export const SERVER_ROUTES: Record<string, Route> = {
  'GET /': ['anyone'],
  'GET /health': ['anyone'],
  'GET /flats/{id}/sync': ['member', on(theFlat)],
};
