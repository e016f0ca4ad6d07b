import type { Write } from '@/domain/outbox/items';
import { i18n } from '@/i18n/setup';
import { confirmByTouch } from '@/platform/haptics';
import { showToast, type ToastContent } from '@/platform/toast';
import { post } from '@/services/outbox/sender';
import { useConnection } from '@/stores/connection';

/** Puts a write in the outbox and thanks the user, or says that it will go later. */
export function postWithThanks(write: Write, thanks: ToastContent): void {
  post(write);
  confirmByTouch();
  const { online } = useConnection.getState();
  showToast(
    online ? thanks : { ...thanks, message: i18n.t('outbox.savedOffline'), tone: 'primary' },
  );
}
