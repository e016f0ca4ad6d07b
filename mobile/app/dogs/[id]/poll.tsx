import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NamingPoll } from '@/components/polls/NamingPoll';
import { WithDog } from '@/components/profile/WithDog';

export default function PollRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <WithDog title={t('poll.title')}>{(dog) => <NamingPoll key={dog.id} dog={dog} />}</WithDog>
  );
}
