import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deferred } from '@/components/deferred/deferred';
import { WithDog } from '@/components/profile/WithDog';

const NamingPoll = deferred('NamingPoll');

export default function PollRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithDog title={t('poll.title')}>{(dog) => <NamingPoll key={dog.id} dog={dog} />}</WithDog>
  );
}
