import { useAccountSync } from '@/hooks/useAccount';
import { useAlerts } from '@/hooks/useAlerts';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useSignInResumption } from '@/hooks/useSignInGate';

/** A component of its own, so that what these hooks watch redraws no screen. */
export function AccountUpkeep(): null {
  useAccountSync();
  usePushRegistration();
  useSignInResumption();
  useAlerts();
  return null;
}
