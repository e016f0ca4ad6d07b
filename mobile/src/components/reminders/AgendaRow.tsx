import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Fact } from '@/components/ui/Fact';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/design/tokens';
import type { AgendaItem } from '@/domain/reminders/reminder';
import { toggleTick } from '@/hooks/reminders/reminderActions';
import { useTimeWords } from '@/hooks/useTimeWords';

import { REMINDER_LOOKS } from './looks';

const BOXES = {
  overdue: { name: 'ellipse-outline', colour: 'missing' },
  upcoming: { name: 'ellipse-outline', colour: 'outline' },
  done: { name: 'checkmark-circle', colour: 'good' },
} as const;

export function AgendaRow({ item }: { item: AgendaItem }): ReactElement {
  const { t } = useTranslation();
  const { dayAndClock } = useTimeWords();
  const { reminder, standing, dueAt, nextAt } = item;
  const done = standing === 'done';
  const when =
    done && nextAt ? t('reminders.next', { when: dayAndClock(nextAt) }) : dayAndClock(dueAt);

  return (
    <Row align="stretch" style={{ gap: 0 }}>
      <Touchable
        role="checkbox"
        aria-checked={done}
        aria-label={reminder.title}
        onPress={() => toggleTick(item)}
        style={styles.box}
      >
        <Icon size={28} {...BOXES[standing]} />
      </Touchable>
      <Touchable
        accessibilityHint={t('reminders.editTitle')}
        onPress={() =>
          router.navigate(`/pets/${reminder.petId}/reminder?reminderId=${reminder.id}`)
        }
        style={styles.body}
      >
        <Column fill style={{ gap: 2 }}>
          <Text variant="strong" colour={done ? 'muted' : 'text'} style={done && styles.struck}>
            {reminder.title}
          </Text>
          <Row wrap style={{ rowGap: 2 }}>
            <Text
              variant={standing === 'overdue' ? 'badge' : 'caption'}
              colour={standing === 'overdue' ? 'missing' : 'muted'}
            >
              {when}
            </Text>
            {reminder.repeat !== 'none' && (
              <Fact icon="repeat" text={t(`reminders.repeats.${reminder.repeat}`)} />
            )}
          </Row>
        </Column>
        <IconTile {...REMINDER_LOOKS[reminder.type]} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', paddingHorizontal: space.md },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingLeft: 0,
  },
  struck: { textDecorationLine: 'line-through' },
});
