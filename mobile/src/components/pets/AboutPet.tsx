import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { PrivatePet } from '@/domain/pets';

export function AboutPet({ pet }: { pet: PrivatePet }): ReactElement | null {
  const { t } = useTranslation();
  const facts = [
    { icon: 'ribbon', label: t('pets.breed'), text: pet.breed },
    { icon: 'finger-print', label: t('dog.fields.marks'), text: pet.marks },
    { icon: 'lock-closed', label: t('pets.notes'), text: pet.notes },
  ] as const;
  const known = facts.filter(({ text }) => text);
  if (known.length === 0) return null;

  return (
    <Section title={t('pets.about', { name: pet.name })}>
      <RowGroup>
        {known.map(({ icon, label, text }) => (
          <Row key={icon} gap="md" pad="md" align="flex-start">
            <IconTile icon={icon} />
            <Column fill>
              <Text variant="caption" colour="muted">
                {label}
              </Text>
              <Text selectable>{text}</Text>
            </Column>
          </Row>
        ))}
      </RowGroup>
    </Section>
  );
}
