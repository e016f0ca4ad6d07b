import type { Profile } from '@kapitaso/contract/dogs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { farewellDraftKey, farewellStep } from '@/domain/memorials';
import { useDeathReport } from '@/hooks/alaala/useDeath';
import { useGoBack } from '@/hooks/useGoBack';
import { readDraft } from '@/stores/drafts';

import { DeathStanding } from './DeathStanding';
import { FarewellForm } from './FarewellForm';
import { ReturnTo } from './ReturnTo';

export function DogFarewell({ dog }: { dog: Profile }): ReactElement {
  const { t } = useTranslation();
  const { id, name, photoKeys, status } = dog;
  const { confirmations } = dog.deathReports;
  const profile = `/dogs/${id}` as const;
  const goBack = useGoBack(profile);
  const report = useDeathReport(id);
  // A report that the server does not count, such as an overruled person's, is thanked as well.
  const [sent, setSent] = useState(false);
  const step = farewellStep(dog, Boolean(readDraft(farewellDraftKey(id))?.story));
  const standing = <DeathStanding confirmations={confirmations} />;

  if (step === 'memorial') return <ReturnTo href={profile} />;
  if (step !== 'write' || sent) {
    const message = step === 'ownerOnly' ? step : 'thanks';
    return (
      <Screen
        title={t('farewell.title')}
        backTo={profile}
        footer={<Button label={t('farewell.toProfile')} onPress={goBack} />}
      >
        <Column style={{ marginVertical: 'auto' }}>
          <EmptyState
            picture="remembrance"
            title={t(`farewell.${message}`)}
            body={t(`farewell.${message}Body`)}
          />
          {message === 'thanks' && standing}
        </Column>
      </Screen>
    );
  }

  const notice = status === 'deceased' ? 'meanwhile' : dog.mine && 'byCreator';
  return (
    <FarewellForm
      departed={{ id, name, photo: photoKeys[0] }}
      backTo={profile}
      submitLabel={t(notice === 'byCreator' ? 'farewell.create' : 'farewell.confirm')}
      hint={t(confirmations > 0 ? 'farewell.joins' : 'alaala.remembrances.hint')}
      save={(story) => report(story).then(() => setSent(true))}
    >
      {notice ? <Notice text={t(`farewell.${notice}`)} /> : standing}
    </FarewellForm>
  );
}
