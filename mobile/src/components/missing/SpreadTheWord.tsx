import type { Profile } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowButton } from '@/components/following/FollowButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useShareDog } from '@/hooks/dogs/useShareDog';
import { usePublicPage } from '@/hooks/usePublicPage';

interface SpreadTheWordProps {
  dog: Profile;
  message: string;
  onUpdate: () => void;
}

const LOOK = { stacked: true, look: 'secondary' } as const;

export function SpreadTheWord({ dog, message, onUpdate }: SpreadTheWordProps): ReactElement {
  const { t } = useTranslation();
  const share = useShareDog(dog.id, message);
  const openPage = usePublicPage();
  const openPoster = (): Promise<void> => openPage(`d/${dog.id}/poster.pdf`);
  return (
    <Row align="stretch">
      <Button {...LOOK} icon="share-social" label={t('missing.shareLink')} onPress={share} />
      <Button {...LOOK} icon="print" label={t('missing.poster')} onPress={openPoster} />
      {dog.mine ? (
        <Button {...LOOK} icon="megaphone" label={t('missing.update.post')} onPress={onUpdate} />
      ) : (
        <FollowButton dog={dog} />
      )}
    </Row>
  );
}
