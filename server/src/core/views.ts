import { Eta } from 'eta';
import { join } from 'node:path';

const eta = new Eta({ views: join(import.meta.dirname, '../../views'), cache: true });

/** Renders a template in `server/views`. `<%= %>` escapes its value. */
export function renderView(name: string, data: object): string {
  return eta.render(name, data);
}
