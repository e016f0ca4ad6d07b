import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportStanding } from '@/components/missing/owner/ReportStanding';
import { NextReminder } from '@/components/reminders/NextReminder';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/design/tokens';
import { ageOn, daysToBirthday, type PrivatePet } from '@/domain/pets';
import { useNow, useTimeWords } from '@/hooks/useTimeWords';

import { PetAvatar } from './PetAvatar';

const SEX_ICONS = { m: 'male', f: 'female' } as const;

function BirthdayFacts({ birthday }: { birthday: string }): ReactElement {
  const { t } = useTranslation();
  const { monthAndDay } = useTimeWords();
  const now = useNow();
  const { unit, count } = ageOn(birthday, now);
  return (
    <>
      <Fact icon="paw-outline" text={t(`pets.span.${unit}`, { count })} />
      {daysToBirthday(birthday, now) === 0 ? (
        <Fact icon="gift" colour="accentText" text={t('pets.birthdayToday')} />
      ) : (
        <Fact icon="gift-outline" text={monthAndDay(birthday)} />
      )}
    </>
  );
}

export function OwnPetCard({ pet }: { pet: PrivatePet }): ReactElement {
  const { t } = useTranslation();
  const looks = pet.breed || pet.colours.map((colour) => t(`dog.colours.${colour}`)).join(', ');
  return (
    <Card role="article">
      <Touchable onPress={() => router.navigate(`/pets/${pet.id}`)}>
        <Row gap="md" pad="md">
          <PetAvatar photo={pet.photo} side={size.thumbnail} />
          <Column fill gap="xs">
            <Row>
              <Column fill>
                <Text variant="heading" numberOfLines={2}>
                  {pet.name}
                </Text>
                {looks ? (
                  <Text colour="muted" numberOfLines={1}>
                    {looks}
                  </Text>
                ) : null}
              </Column>
              <Icon name="chevron-forward" size={18} colour="muted" />
            </Row>
            <Row wrap gap="md" style={{ rowGap: space.xs }}>
              {pet.sex !== 'unknown' && (
                <Fact icon={SEX_ICONS[pet.sex]} text={t(`dog.sex.${pet.sex}`)} />
              )}
              {pet.birthday ? <BirthdayFacts birthday={pet.birthday} /> : null}
            </Row>
          </Column>
        </Row>
        <ReportStanding pet={pet} />
        <NextReminder petId={pet.id} />
      </Touchable>
    </Card>
  );
}
