import type { Profile } from '@kapitaso/contract/dogs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useFollowing } from '@/hooks/dogs/useFollowing';

export function FollowButton({ dog }: { dog: Profile }): ReactElement {
  const { t } = useTranslation();
  const { busy, toggle } = useFollowing(dog);
  return (
    <Button
      stacked
      look={dog.following ? 'good' : 'secondary'}
      icon={dog.following ? 'checkmark' : 'notifications'}
      label={t(dog.following ? 'following.following' : 'following.follow')}
      busy={busy}
      onPress={toggle}
    />
  );
}
