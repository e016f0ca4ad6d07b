import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/design/tokens';
import type { ReminderType } from '@/domain/reminders/reminder';

export const REMINDER_LOOKS: Record<ReminderType, { icon: IconName; tone: Tone }> = {
  vet: { icon: 'medkit', tone: 'primary' },
  medication: { icon: 'eyedrop', tone: 'accent' },
  walk: { icon: 'walk', tone: 'good' },
  other: { icon: 'alarm', tone: 'neutral' },
};
