import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { space } from '@/design/tokens';
import { byInitial } from '@/domain/nameIdeas';

interface NameIdeasProps {
  names: string[];
  chosen: string;
  onChoose: (name: string) => void;
}

export function NameIdeas({ names, chosen, onChoose }: NameIdeasProps): ReactElement {
  const { t } = useTranslation();
  if (names.length === 0) return <Text colour="muted">{t('poll.suggest.ownIdea')}</Text>;
  return (
    <Section minor title={t('poll.suggest.ideas')}>
      <Column gap="sm" role="radiogroup" aria-label={t('poll.suggest.ideas')}>
        {byInitial(names).map(([initial, group]) => (
          <Row key={initial} align="flex-start">
            <Text
              aria-hidden
              variant="subheading"
              colour="accentText"
              style={{ minWidth: 20, paddingTop: space.md - 1 }}
            >
              {initial}
            </Text>
            <Row wrap fill style={{ rowGap: 0, columnGap: 6 }}>
              {group.map((name) => (
                <Chip
                  key={name}
                  role="radio"
                  label={name}
                  selected={name === chosen}
                  onPress={() => onChoose(name)}
                />
              ))}
            </Row>
          </Row>
        ))}
      </Column>
    </Section>
  );
}
