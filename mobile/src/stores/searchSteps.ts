import { createDeviceStore } from './deviceStore';

/** What the owner has ticked on each report's checklist, by the report's id. */
export const useSearchSteps = createDeviceStore<{ done: Record<string, string[] | undefined> }>({
  name: 'searchSteps',
  version: 1,
  initial: { done: {} },
});

export function toggleSearchStep(dogId: string, step: string): void {
  useSearchSteps.setState(({ done }) => {
    const steps = new Set(done[dogId]);
    if (!steps.delete(step)) steps.add(step);
    return { done: { ...done, [dogId]: [...steps] } };
  });
}
