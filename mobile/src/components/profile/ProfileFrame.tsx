import type { Profile } from '@kapitaso/contract/dogs';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Timeline } from '@/components/activity/Timeline';
import { StatusPill } from '@/components/dog/StatusPill';
import { SignalStrip } from '@/components/frame/SignalStrip';
import { TopBand } from '@/components/frame/TopBar';
import { usePageTitle } from '@/components/frame/usePageTitle';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { MenuSheet, type MenuChoice } from '@/components/ui/MenuSheet';
import { Notice } from '@/components/ui/Notice';
import { PinnedBar } from '@/components/ui/PinnedBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { themedStyles } from '@/design/theme';
import { size, space } from '@/design/tokens';
import type { MaybePending } from '@/domain/outbox/pending';
import { useShareDog } from '@/hooks/dogs/useShareDog';
import { useGoBack } from '@/hooks/useGoBack';

import { deathChoice, reportChoice } from './concerns';
import { ProfileHero } from './ProfileHero';

interface ProfileFrameProps {
  dog: MaybePending<Profile>;
  shareMessage: string;
  menu: MenuChoice[];
  /** The main action, pinned at the foot. */
  footer?: ReactNode;
  /** The sections between the photos and Recent activity. */
  children: ReactNode;
}

/** What a stray's profile and a missing pet's have in common. */
export function ProfileFrame({
  dog,
  shareMessage,
  menu,
  footer,
  children,
}: ProfileFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const goBack = useGoBack();
  const share = useShareDog(dog.id, shareMessage);
  const [overPhoto, setOverPhoto] = useState(true);
  const [menuOpen, setMenuOpen] = useState(false);
  const heroHeight = Math.min(window.width, size.column, window.height / 2);
  const look = overPhoto ? 'overPhoto' : 'tinted';
  const name = dog.name ?? t('dog.unnamed');
  usePageTitle(name);

  return (
    <View style={[styles.page, { paddingTop: insets.top }]}>
      <View style={styles.floating}>
        <TopBand clear={overPhoto}>
          <IconButton
            look={overPhoto ? look : 'solid'}
            icon="chevron-back"
            label={t('common.back')}
            onPress={goBack}
          />
          <Row fill style={styles.title}>
            {overPhoto ? (
              <StatusPill status={dog.status} />
            ) : (
              <Text variant="subheading" numberOfLines={1}>
                {name}
              </Text>
            )}
          </Row>
          {!dog.pending && (
            <IconButton look={look} icon="share-social" label={t('common.share')} onPress={share} />
          )}
          {!dog.pending && (
            <IconButton
              look={look}
              icon="ellipsis-horizontal"
              label={t('common.more')}
              onPress={() => setMenuOpen(true)}
            />
          )}
        </TopBand>
      </View>
      <Timeline
        dog={dog}
        onScroll={({ nativeEvent }) =>
          setOverPhoto(nativeEvent.contentOffset.y < heroHeight - 3 * size.topBar)
        }
      >
        <ProfileHero dog={dog} height={heroHeight} />
        <Column gap="lg" pad="lg">
          {dog.pending && <Notice tone="accent" icon="time" text={t('profile.waiting')} />}
          {children}
          {!dog.pending && (
            <RowGroup>
              {dog.kind === 'stray' && (
                <ListRow {...deathChoice(t, dog.id)} subtitle={t('pets.markPassedHint')} />
              )}
              <ListRow {...reportChoice(t, dog.id)} subtitle={t('profile.reportHint')} />
            </RowGroup>
          )}
        </Column>
      </Timeline>
      <SignalStrip />
      {footer ? <PinnedBar>{footer}</PinnedBar> : <View style={{ height: insets.bottom }} />}
      {menuOpen && <MenuSheet title={name} choices={menu} onClose={() => setMenuOpen(false)} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  floating: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  title: { paddingLeft: space.xs, pointerEvents: 'none' },
}));
