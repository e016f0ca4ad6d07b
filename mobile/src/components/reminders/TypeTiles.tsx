import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { themedStyles } from '@/design/theme';
import { corner, space, tones } from '@/design/tokens';
import { REMINDER_TYPES, type ReminderType } from '@/domain/reminders/reminder';

import { REMINDER_LOOKS } from './looks';

interface TypeTilesProps {
  chosen: ReminderType;
  onChoose: (type: ReminderType) => void;
}

export function TypeTiles({ chosen, onChoose }: TypeTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('reminders.fields.type');
  return (
    <Field label={label}>
      <Row wrap role="radiogroup" aria-label={label}>
        {REMINDER_TYPES.map((type) => {
          const { icon, tone } = REMINDER_LOOKS[type];
          const selected = type === chosen;
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={selected}
              onPress={() => onChoose(type)}
              style={[styles.tile, selected && styles.selected]}
            >
              <Icon name={icon} colour={selected ? 'onFill' : tones[tone].ink} />
              <Text variant="badge" colour={selected ? 'onFill' : 'text'}>
                {t(`reminders.types.${type}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  // Four in a row, until large text needs a second.
  tile: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm + 2,
    paddingHorizontal: space.xs,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  selected: { borderColor: colours.primary, backgroundColor: colours.primary },
}));
