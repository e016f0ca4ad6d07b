import { CONTACT_MASK } from '@kapitaso/contract/contactMask';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from '@/components/dog/StatusPill';
import { Screen } from '@/components/frame/Screen';
import { LastSeen } from '@/components/missing/LastSeen';
import { PetDescription } from '@/components/missing/PetDescription';
import { DogMap } from '@/components/place/DogMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Notice } from '@/components/ui/Notice';
import { Photo } from '@/components/ui/Photo';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { corner } from '@/design/tokens';
import type { MissingDetails } from '@/domain/forms/missingForms';
import { areaOfTrail } from '@/domain/trail';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { placeName } from '@/i18n/placeWords';
import { useIsSignedIn } from '@/stores/session';

import { StepMeter } from './StepMeter';

interface PublicPreviewProps {
  details: MissingDetails;
  onBack: () => void;
  onPublish: () => void;
}

export function PublicPreview({ details, onBack, onPublish }: PublicPreviewProps): ReactElement {
  const { t } = useTranslation();
  const signedIn = useIsSignedIn();
  useHardwareBack(onBack);
  const { name, sex, colours, marks, description, photoKeys, place } = details;
  const [cover, ...morePhotos] = photoKeys;
  const where = placeName({ barangay: place.barangay.name, city: place.barangay.city });
  const wasMasked = [name, marks, description].some((text) => text?.includes(CONTACT_MASK));
  const photoLabel = (number: number): string =>
    t('photos.numbered', { number, total: photoKeys.length });

  return (
    <Screen
      title={t('missing.form.review')}
      onBack={onBack}
      footer={
        <>
          {!signedIn && (
            <Text variant="caption" colour="muted" centred>
              {t('missing.review.signInNext')}
            </Text>
          )}
          <Button
            look="missing"
            icon="megaphone"
            label={t('missing.review.publish')}
            onPress={onPublish}
          />
        </>
      }
    >
      <StepMeter step={2} />
      <Row>
        <Text role="heading" variant="subheading" fill>
          {t('missing.review.heading')}
        </Text>
        <Button small look="secondary" label={t('common.edit')} onPress={onBack} />
      </Row>
      <Card role="article">
        <Column gap="md" pad="md">
          <Row gap="md">
            <Photo photo={cover} size="card" label={photoLabel(1)} style={styles.cover} />
            <Column fill gap="xs" align="flex-start">
              <StatusPill status="missing" />
              <Text variant="heading">{name}</Text>
              <Row wrap gap="xs" style={styles.traits}>
                {sex !== 'unknown' && <Pill tone="primary" label={t(`dog.sex.${sex}`)} />}
                {colours.map((colour) => (
                  <Pill key={colour} tone="primary" label={t(`dog.colours.${colour}`)} />
                ))}
              </Row>
            </Column>
          </Row>
          {morePhotos.length > 0 && (
            <Row>
              {morePhotos.map((photo, index) => (
                <Photo
                  key={photo}
                  photo={photo}
                  size="thumb"
                  label={photoLabel(index + 2)}
                  style={styles.photo}
                />
              ))}
            </Row>
          )}
          <PetDescription pet={details} />
          {wasMasked && (
            <Fact icon="shield-checkmark" colour="primary" text={t('missing.review.masked')} />
          )}
          <LastSeen at={details.lastSeenAt} place={where} />
        </Column>
        <View style={styles.map}>
          <DogMap
            still
            label={where}
            initialArea={areaOfTrail([place])}
            markers={[{ ...place, id: 'pin', label: where, look: { kind: 'missing' } }]}
          />
        </View>
      </Card>
      <Notice
        tone="good"
        icon="lock-closed"
        title={t('missing.review.privateTitle')}
        text={t('missing.review.privateBody', { name })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { width: 112, height: 112, borderRadius: corner.tile },
  photo: { width: 64, height: 64, borderRadius: corner.tile },
  traits: { alignSelf: 'stretch' },
  map: { height: 140 },
});
