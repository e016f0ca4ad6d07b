import type { OutboxItem } from '@/domain/outbox/items';
import { objectionIn, type Verdict } from '@/domain/outbox/verdict';
import { tellSighter } from '@/hooks/missing/useSightingReceipt';
import { refusalText } from '@/i18n/errorText';
import { i18n } from '@/i18n/setup';
import { showToast } from '@/platform/toast';
import { replies } from '@/services/cache/client';
import { keys } from '@/services/cache/keys';

function tellOwner(name: string, { outcome }: Verdict): void {
  if (outcome === 'sent') showToast({ message: i18n.t('missing.review.published', { name }) });
  // The reason may be an open report that this phone has not heard of.
  if (outcome === 'refused') void replies.invalidateQueries({ queryKey: keys.dogLists });
}

/** Says what became of a post. It goes by the item alone, which may be from an earlier launch. */
export function announceVerdict(
  { id, body, objection: before }: OutboxItem,
  verdict: Verdict,
): void {
  const objection = objectionIn(verdict);
  if (objection && objection.code !== before?.code)
    showToast({ message: refusalText(objection), tone: 'missing' });
  if ('ownerPetId' in body) tellOwner(body.name, verdict);
  // Only a missing pet's sighting says whether the dog is with the sighter.
  if ('withMe' in body) tellSighter(id, verdict);
}
