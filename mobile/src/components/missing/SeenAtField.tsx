import { subMinutes } from 'date-fns/subMinutes';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, type Bound } from '@/components/form/Field';
import { MomentField } from '@/components/form/MomentField';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Stack';
import { NOW } from '@/domain/forms/missingForms';
import { useNow } from '@/hooks/useTimeWords';

const MINUTES_AGO = { now: 0, halfHour: 30, hour: 60, threeHours: 180, day: 24 * 60, other: 0 };
type Choice = keyof typeof MINUTES_AGO;
const CHOICES = Object.keys(MINUTES_AGO) as Choice[];

/** A time in the recent past, in one tap. Any choice but "Just now" can then be adjusted. */
export function SeenAtField<Values extends FieldValues, Output>({
  label,
  ...bound
}: Bound<Values, Output> & { label: string }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { value, onChange } = useController(bound).field;
  const [tapped, setTapped] = useState<{ choice: Choice; at: string }>({ choice: 'now', at: NOW });
  const chosen = value === tapped.at ? tapped.choice : 'other';

  function choose(choice: Choice): void {
    if (choice === chosen) return;
    const at = choice === 'now' ? NOW : subMinutes(new Date(), MINUTES_AGO[choice]).toISOString();
    setTapped({ choice, at });
    onChange(at);
  }

  return (
    <Column gap="sm">
      <Field label={label}>
        <Row wrap role="radiogroup" aria-label={label} style={{ rowGap: 0, columnGap: 6 }}>
          {CHOICES.map((choice) => (
            <Chip
              key={choice}
              role="radio"
              label={t(`sighting.times.${choice}`)}
              selected={choice === chosen}
              onPress={() => choose(choice)}
            />
          ))}
        </Row>
      </Field>
      {value !== NOW && (
        <MomentField {...bound} mode="datetime" latest={now} label={t('sighting.exactTime')} />
      )}
    </Column>
  );
}
