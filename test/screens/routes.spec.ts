import { readdirSync } from 'node:fs';
import { ROUTE_TABLE } from '@/components/navigation/routeTable';

it('lists every screen of the root stack in the route table', () => {
  const routeNames = readdirSync('app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && path !== '_layout.tsx')
    .map((path) => path.replaceAll('\\', '/').replace(/(?<=\(tabs\)).*|\.tsx$/, ''));

  expect(new Set(routeNames)).toEqual(new Set(Object.keys(ROUTE_TABLE)));
});
