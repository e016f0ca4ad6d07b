import { routeForLink } from '@/domain/links';

export function redirectSystemPath({ path }: { path: string }): string {
  return routeForLink(path);
}
