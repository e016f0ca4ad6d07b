import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  /** An alert's headline. */
  title?: string;
  message: string;
  tone?: 'good' | 'missing' | 'primary';
  action?: { label: string; onPress: () => void };
}

const BRIEF_MS = 3000;
const LINGERING_MS = 7000;

/** A toast lies under any open sheet, so a sheet shows its own errors beside its button. */
export function showToast(content: ToastContent): void {
  const lingers = content.action !== undefined || content.tone === 'missing';
  Toast.show({
    type: 'kapitaso',
    props: content,
    visibilityTime: lingers ? LINGERING_MS : BRIEF_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}
