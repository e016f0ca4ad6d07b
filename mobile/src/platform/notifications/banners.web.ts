import type { Subject } from '@/domain/alerts';

import type * as native from './banners';

const tapListeners = new Set<(subject: Subject) => void>();

/** Rejects in Chrome on Android, where a page may not make one: show a toast as well. */
export const showBanner: typeof native.showBanner = async ({ title, body, subject }) => {
  // The tag makes one notification of the copies from several tabs.
  const notification = new Notification(title, { body, tag: `${title} ${body}` });
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapListeners.forEach((listener) => listener(subject));
  };
};

export const onBannerTap: typeof native.onBannerTap = (listener) => {
  tapListeners.add(listener);
  return () => tapListeners.delete(listener);
};
