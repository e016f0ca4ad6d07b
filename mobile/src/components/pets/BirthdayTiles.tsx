import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { StatTiles, type Stat } from '@/components/ui/StatTiles';
import { ageOn, daysToBirthday } from '@/domain/pets';
import { useNow, useTimeWords } from '@/hooks/useTimeWords';

export function BirthdayTiles({
  name,
  birthday,
}: {
  name: string;
  birthday: string;
}): ReactElement {
  const { t } = useTranslation();
  const { monthAndDay } = useTimeWords();
  const now = useNow();
  const { unit, count } = ageOn(birthday, now);
  const days = daysToBirthday(birthday, now);
  const facts: Stat[] = [
    { icon: 'paw', value: t(`pets.span.${unit}`, { count }), label: t('pets.age') },
    { icon: 'gift', tone: 'accent', value: monthAndDay(birthday), label: t('pets.birthday') },
  ];
  const countdown: Stat = {
    icon: 'hourglass',
    tone: 'good',
    value: t('pets.span.days', { count: days }),
    label: t('pets.nextBirthday'),
  };

  if (days > 0) return <StatTiles stats={[...facts, countdown]} />;
  return (
    <>
      <Notice tone="accent" icon="balloon" text={t('pets.happyBirthday', { name })} />
      <StatTiles stats={facts} />
    </>
  );
}
