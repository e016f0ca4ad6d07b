import { useAccountSync } from '@/hooks/account/useAccount';
import { useSignInResumption } from '@/hooks/account/useSignInGate';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { usePushRegistration } from '@/hooks/alerts/usePushRegistration';

/** A component of its own, so that what these hooks watch redraws no screen. */
export function AccountUpkeep(): null {
  useAccountSync();
  usePushRegistration();
  useSignInResumption();
  useAlerts();
  return null;
}
