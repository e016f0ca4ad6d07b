import type { Account, AccountChange } from '@kapitaso/contract/accounts';
import type { Barangay } from '@kapitaso/contract/places';
import type { Language } from '@kapitaso/contract/vocabulary';

interface DeviceChoices {
  language: Language;
  home: Barangay | null;
  homeOf: string | null;
}

interface Agreement {
  home: Barangay | null;
  /** What the server has to be told, if anything. */
  change: AccountChange | null;
}

/** The device's choices win, except that an account which is new to it brings its own barangay. */
export function reconcile(account: Account, device: DeviceChoices): Agreement {
  const { language } = device;
  const home =
    device.homeOf === account.userId
      ? (device.home ?? account.home)
      : (account.home ?? device.home);
  const homeBarangay = home?.code ?? null;
  const agreed = language === account.language && homeBarangay === account.homeBarangay;
  return { home, change: agreed ? null : { language, homeBarangay } };
}
