import type { Profile } from '@kapitaso/contract/dogs';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CareSheet } from '@/components/activity/CareSheet';
import { ProfileFrame } from '@/components/profile/ProfileFrame';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import type { MaybePending } from '@/domain/outbox/pending';
import { placeName } from '@/i18n/placeWords';

import { FoundDialog } from './found/FoundDialog';
import { HomeAgain } from './found/HomeAgain';
import { LastSeen } from './LastSeen';
import { FinderReports } from './owner/FinderReports';
import { LookAlikes } from './owner/LookAlikes';
import { SearchChecklist } from './owner/SearchChecklist';
import { UpdateSheet } from './owner/UpdateSheet';
import { WithdrawDialog } from './owner/WithdrawDialog';
import { OwnerUpdate } from './OwnerUpdate';
import { PetDescription } from './PetDescription';
import { openSightingSheet } from './sighting/SightingSheets';
import { SpreadTheWord } from './SpreadTheWord';
import { Trail } from './trail/Trail';
import { useMissingMenu } from './useMissingMenu';

export function MissingProfile({ dog }: { dog: MaybePending<Profile> }): ReactElement {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'care' | 'update' | 'found' | 'withdraw' | null>(null);
  const menu = useMissingMenu(dog, setOverlay);
  const host = { dog, onClose: () => setOverlay(null) };
  const name = dog.name ?? '';
  const isMissing = dog.status === 'missing';
  const isSought = isMissing && !dog.pending;
  const leadsSearch = isSought && dog.mine;
  const shareMessage =
    dog.status === 'found'
      ? t('missing.found.title', { name })
      : t('missing.shareMissing', { name, place: placeName(dog) });

  return (
    <>
      <ProfileFrame
        dog={dog}
        shareMessage={shareMessage}
        menu={menu}
        footer={
          isSought && (
            <Row align="stretch">
              <Button
                fill
                look={dog.mine ? 'secondary' : 'missing'}
                icon={dog.mine ? undefined : 'eye'}
                label={t('sighting.action')}
                onPress={openSightingSheet}
              />
              {dog.mine && (
                <Button
                  fill
                  look="good"
                  icon="home"
                  label={t('missing.found.action')}
                  onPress={() => setOverlay('found')}
                />
              )}
            </Row>
          )
        }
      >
        {leadsSearch && <FinderReports dog={dog} />}
        {dog.foundAt && <HomeAgain dog={dog} foundAt={dog.foundAt} />}
        {isMissing && dog.lastSeenAt && <LastSeen at={dog.lastSeenAt} place={placeName(dog)} />}
        <PetDescription pet={dog} />
        {isSought && dog.firstNote && <OwnerUpdate dogId={dog.id} />}
        {isSought && (
          <SpreadTheWord dog={dog} message={shareMessage} onUpdate={() => setOverlay('update')} />
        )}
        {isMissing && dog.mine && <SearchChecklist dog={dog} />}
        <Trail dog={dog} />
        {leadsSearch && <LookAlikes dog={dog} />}
        {dog.pending && (
          <Button
            look="destructive"
            label={t('missing.withdraw.action')}
            onPress={() => setOverlay('withdraw')}
          />
        )}
      </ProfileFrame>
      {overlay === 'care' && <CareSheet {...host} />}
      {overlay === 'update' && <UpdateSheet {...host} />}
      {overlay === 'found' && <FoundDialog {...host} />}
      {overlay === 'withdraw' && (
        <WithdrawDialog {...host} onWithdrawn={() => router.dismissTo('/pets')} />
      )}
    </>
  );
}
