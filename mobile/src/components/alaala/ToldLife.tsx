import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { corner, size, space } from '@/design/tokens';
import type { Chapter } from '@/i18n/lifeWords';

import { Passage } from './Passage';

const ICONS: Record<Chapter['kind'], IconName> = {
  tagged: 'paw',
  lost: 'search',
  named: 'ribbon',
  fed: 'bowl',
  vet: 'medkit',
  found: 'home',
  passed: 'moon',
};

export function ToldLife({ chapters }: { chapters: Chapter[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Passage title={t('alaala.life.title')}>
      <Column role="list" style={styles.life}>
        {chapters.map(({ kind, title, caption, quote }) => {
          const last = kind === 'passed';
          return (
            <Row key={kind} role="listitem" gap="md" align="stretch">
              <Column align="center">
                <View style={[styles.bead, last && styles.lastBead]}>
                  <Icon name={ICONS[kind]} size={18} colour={last ? 'onFill' : 'accentText'} />
                </View>
                {!last && <View style={styles.thread} />}
              </Column>
              <Column fill gap="sm" style={!last && styles.spaced}>
                <Column style={styles.words}>
                  <Text variant="strong">{title}</Text>
                  {caption ? (
                    <Text variant="caption" colour="muted">
                      {caption}
                    </Text>
                  ) : null}
                </Column>
                {quote ? (
                  <Column gap="xs" pad="md" style={styles.quote}>
                    <Text variant="overline" colour="muted">
                      {t('profile.firstNote')}
                    </Text>
                    <Text selectable>{`“${quote}”`}</Text>
                  </Column>
                ) : null}
              </Column>
            </Row>
          );
        })}
      </Column>
    </Passage>
  );
}

const useStyles = themedStyles((colours) => ({
  life: { paddingHorizontal: space.xl, paddingBottom: space.sm },
  bead: {
    width: size.circle,
    height: size.circle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colours.accent,
    backgroundColor: colours.accentSoft,
  },
  lastBead: { borderColor: colours.primary, backgroundColor: colours.primary },
  thread: { flex: 1, width: 1, backgroundColor: colours.accent },
  words: { minHeight: size.circle, justifyContent: 'center', gap: 2 },
  spaced: { paddingBottom: space.lg },
  quote: { borderRadius: corner.tile, backgroundColor: colours.well },
}));
