import { routeForLink } from './links';

test.each([
  ['https://kapitaso.example/d/abc?fbclid=1', '/dogs/abc'],
  ['https://kapitaso.example/app/verify?token=t', '/verify?token=t'],
  ['https://kapitaso.example/app', '/'],
  ['/d/abc', '/dogs/abc'],
  ['kapitaso://dogs/abc', 'kapitaso://dogs/abc'],
])('%s opens %s', (link, route) => expect(routeForLink(link)).toBe(route));
