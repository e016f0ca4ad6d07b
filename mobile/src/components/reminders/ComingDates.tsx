import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/design/theme';
import { corner, space } from '@/design/tokens';
import { meetsShortMonths, occurrencesAfter, type Timing } from '@/domain/reminders/calendar';
import { useNow, useTimeWords } from '@/hooks/useTimeWords';

const DATES_SHOWN = 4;

/** What a repeat will do, as a row of calendar leaves. */
export function ComingDates(timing: Timing): ReactElement {
  const { t } = useTranslation();
  const { monthAndDay, clock } = useTimeWords();
  const dates = occurrencesAfter(timing, useNow(), DATES_SHOWN);
  const leaf = {
    backgroundColor: usePalette().well,
    borderRadius: corner.tile,
    paddingVertical: space.sm,
  };

  return (
    <Field
      label={t('reminders.comingUp', { time: clock(timing.firstAt) })}
      hint={meetsShortMonths(timing) ? t('reminders.shortMonths') : undefined}
    >
      <Row role="list" align="stretch">
        {dates.map((date) => (
          <Column key={+date} role="listitem" accessible fill align="center" style={leaf}>
            <Text variant="overline" colour="primary">
              {t('reminders.weekdays').split(' ')[date.getDay()]}
            </Text>
            <Text variant="strong" centred>
              {monthAndDay(date)}
            </Text>
            <Text variant="caption" colour="muted">
              {date.getFullYear()}
            </Text>
          </Column>
        ))}
      </Row>
    </Field>
  );
}
