/** What a notification is about. It is all that a tap has to go on. */
export interface Subject {
  dogId?: string | null;
  petId?: string;
}

export interface Banner {
  title: string;
  body: string;
  subject: Subject;
}

export function routeForSubject({ dogId, petId }: Subject): string {
  if (dogId) return `/dogs/${encodeURIComponent(dogId)}`;
  return petId ? `/pets/${encodeURIComponent(petId)}` : '/inbox';
}

export type AlertCarrier = 'socket' | 'push';

/**
 * An alert may come by both carriers, in either order, and a push has no id. So copies are paired
 * by their words: one is news only if it puts its carrier ahead of the other.
 */
export function createEchoFilter(): (banner: Banner, carrier: AlertCarrier) => boolean {
  const socketLeads = new Map<string, number>();
  return ({ title, body, subject }, carrier) => {
    const words = JSON.stringify([subject.dogId, title, body]);
    const step = carrier === 'socket' ? 1 : -1;
    const lead = (socketLeads.get(words) ?? 0) + step;
    socketLeads.set(words, lead);
    return Math.sign(lead) === step;
  };
}
