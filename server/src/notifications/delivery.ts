import { DAY_MS } from '@kapitaso/contract/limits';
import type { Language } from '@kapitaso/contract/vocabulary';

import { shift } from '../clock';
import type { Context } from '../context';
import { attempt, LEASE_MS } from '../jobs/retries';
import { composeLetter } from '../mail/letter';
import { claimDeliveries, settleDelivery, type Channel, type Delivery } from './queries';

// After this an alert is stale news, and stays in the inbox only.
const GIVE_UP_AFTER_MS = 3 * DAY_MS;

const MAIL_WORDS: Record<Language, { action: string; footnote: string }> = {
  en: {
    action: 'Open the report',
    footnote:
      'Nobody on Kapitaso can see your address. You can turn these e-mails off under Account.',
  },
  fil: {
    action: 'Buksan ang report',
    footnote:
      'Walang nakakakita ng e-mail mo sa Kapitaso. Puwede mong i-off ang mga e-mail na ito sa Account.',
  },
};

const SENDERS: Record<Channel, (ctx: Context, delivery: Delivery) => Promise<void>> = {
  async push({ push }, { userId, title, body, dogId }) {
    await push?.send(userId, title, body, { dogId });
  },
  async mail({ mailer, site }, { email, language, title, body, dogId }) {
    if (!email) return;
    const { action, footnote } = MAIL_WORDS[language];
    const letter = composeLetter({
      language,
      subject: title,
      heading: title,
      lead: body,
      action: { label: action, url: `${site.publicUrl}/app/dogs/${dogId}` },
      footnotes: [footnote],
    });
    await mailer.send({ to: email, ...letter });
  },
};

/** Sends a batch of due alerts by one channel, so that a channel that is down holds up no other. */
export async function deliverAlerts(ctx: Context, channel: Channel): Promise<boolean> {
  const now = ctx.clock.now();
  const deliveries = await claimDeliveries(ctx.db, channel, now, shift(now, LEASE_MS));
  await Promise.all(
    deliveries.map(async (delivery) => {
      const retryAt = await attempt(ctx, delivery.attempts, () => SENDERS[channel](ctx, delivery));
      const isStale = now.getTime() - Date.parse(delivery.at) > GIVE_UP_AFTER_MS;
      await settleDelivery(ctx.db, delivery.id, isStale ? null : retryAt);
    }),
  );
  return deliveries.length > 0;
}
