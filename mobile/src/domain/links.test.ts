import { routeForLink } from './links';

test.each([
  ['https://kapitaso.example/d/abc?fbclid=1', '/dogs/abc'],
  ['https://kapitaso.example/app/verify?token=t', '/verify?token=t'],
  ['https://kapitaso.example/app', '/'],
  ['/d/abc', '/dogs/abc'],
  ['https://kapitaso.example/app?fbclid=1', '/?fbclid=1'],
  ['kapitaso://dogs/abc', '/dogs/abc'],
  ['kapitaso:///d/abc', '/dogs/abc'],
  ['kapitaso:///', '/'],
  ['exp://192.168.1.5:8081/--/d/abc', '/dogs/abc'],
  ['exp://192.168.1.5:8081', 'exp://192.168.1.5:8081'],
])('%s opens %s', (link, route) => expect(routeForLink(link)).toBe(route));
