import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/frame/Screen';
import { ReportStanding } from '@/components/missing/owner/ReportStanding';
import { Agenda } from '@/components/reminders/Agenda';
import { AddRow } from '@/components/ui/AddRow';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import type { PrivatePet } from '@/domain/pets';
import { useOpenReport } from '@/hooks/missing/useOwnReports';

import { AboutPet } from './AboutPet';
import { BirthdayTiles } from './BirthdayTiles';
import { DeletePetDialog } from './DeletePetDialog';
import { PetPortrait } from './PetPortrait';

export function OwnPetScreen({ pet }: { pet: PrivatePet }): ReactElement {
  const { t } = useTranslation();
  const [deleting, setDeleting] = useState(false);
  const report = useOpenReport(pet);
  const edit = (): void => router.navigate(`/pets/${pet.id}/edit`);

  return (
    <Screen
      title={t('pets.profileTitle')}
      backTo="/pets"
      action={<IconButton look="tinted" icon="pencil" label={t('pets.editTitle')} onPress={edit} />}
      footer={
        <Button
          look={report ? 'missing' : 'destructive'}
          icon="megaphone"
          label={t(report ? 'missing.own.view' : 'pets.reportMissing')}
          onPress={() =>
            router.navigate(
              report?.status === 'missing' ? `/dogs/${report.id}` : `/pets/${pet.id}/missing`,
            )
          }
        />
      }
    >
      <ReportStanding rounded pet={pet} />
      <PetPortrait pet={pet} onAddPhoto={edit} />
      {pet.birthday ? (
        <BirthdayTiles name={pet.name} birthday={pet.birthday} />
      ) : (
        <AddRow small icon="gift" label={t('pets.addBirthday')} onPress={edit} />
      )}
      <Agenda petId={pet.id} />
      <AboutPet pet={pet} />
      <RowGroup>
        <ListRow
          icon="flame"
          tone="neutral"
          title={t('pets.markPassed')}
          subtitle={t('pets.markPassedHint')}
          onPress={() => router.navigate(`/pets/${pet.id}/farewell`)}
        />
        <ListRow
          icon="trash"
          tone="missing"
          title={t('pets.delete')}
          onPress={() => setDeleting(true)}
        />
      </RowGroup>
      {deleting && <DeletePetDialog pet={pet} onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
