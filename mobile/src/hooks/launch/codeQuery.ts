import { reloadIfOutdated } from '@/platform/offlineCopy';
import { exchange } from '@/services/http';

export interface CodeQuery<Code> {
  queryKey: string[];
  queryFn: () => Promise<Code>;
  staleTime: 'static';
  structuralSharing: false;
  meta: { unsaved: true };
}

/** A failed import does not say why. The usual causes are no signal, and a new release. */
async function explainFailure(error: unknown): Promise<never> {
  await exchange({ url: '/health' });
  await reloadIfOutdated();
  throw error;
}

/** A part of the app that loads on demand. As a query, it is tried again like any other request. */
export function codeQuery<Code>(name: string, load: () => Promise<Code>): CodeQuery<Code> {
  return {
    queryKey: ['code', name],
    queryFn: () => load().catch(explainFailure),
    staleTime: 'static',
    structuralSharing: false,
    meta: { unsaved: true },
  };
}
