import { useQuery } from '@tanstack/react-query';
import { createElement, type ComponentType, type ReactElement } from 'react';

import { AwaitingReply } from '@/components/ui/AwaitingReply';
import { codeQuery } from '@/hooks/launch/codeQuery';

import type * as screens from './screens';

type Screens = typeof screens;

export const deferredScreensQuery = codeQuery<Screens>('screens', () => import('./screens'));

/** A component from `screens.ts`, which the feed does not wait for. */
export function deferred<Name extends keyof Screens>(name: Name): Screens[Name] {
  function Deferred(props: object): ReactElement {
    const query = useQuery(deferredScreensQuery);
    if (!query.data) return <AwaitingReply query={query} />;
    return createElement(query.data[name] as ComponentType<object>, props);
  }
  return Deferred as Screens[Name];
}
