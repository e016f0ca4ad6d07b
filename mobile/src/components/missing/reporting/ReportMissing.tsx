import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsavedDraft } from '@/components/form/UnsavedDraft';
import { Screen } from '@/components/frame/Screen';
import { OwnReportRow } from '@/components/missing/owner/OwnReportRow';
import { Notice } from '@/components/ui/Notice';
import { draftFromPet, missingFormSchema, type MissingDetails } from '@/domain/forms/missingForms';
import { missingDraftKey } from '@/domain/missingReports';
import type { PrivatePet } from '@/domain/pets';
import { withPlace } from '@/domain/place';
import { useSignInGate } from '@/hooks/account/useSignInGate';
import { publishMissingReport } from '@/hooks/missing/publishing';
import { useOpenReport, useRefusedReport } from '@/hooks/missing/useOwnReports';
import { useDraftForm } from '@/hooks/useDraftForm';
import { refusalText } from '@/i18n/errorText';

import { MissingForm } from './MissingForm';
import { PublicPreview } from './PublicPreview';
import { StepMeter } from './StepMeter';

/** The form, then its review. Publishing opens a report, and an open report takes over. */
export function ReportMissing({ pet }: { pet: PrivatePet }): ReactElement {
  const { t } = useTranslation();
  const open = useOpenReport(pet);
  const refused = useRefusedReport(pet.id);
  const onceSignedIn = useSignInGate();
  const draftKey = missingDraftKey(pet.id);
  const form = useDraftForm(
    draftKey,
    missingFormSchema(),
    refused ? withPlace(refused.body, refused.barangay) : draftFromPet(pet),
  );
  const [reviewed, setReviewed] = useState<MissingDetails | null>(null);
  const topBar = { title: t('pets.reportMissing'), backTo: `/pets/${pet.id}` };

  if (open?.status === 'missing') return <Redirect href={`/dogs/${open.id}`} />;
  if (open) {
    return (
      <Screen {...topBar}>
        <OwnReportRow report={open} />
      </Screen>
    );
  }
  if (reviewed) {
    return (
      <PublicPreview
        details={reviewed}
        onBack={() => setReviewed(null)}
        onPublish={() =>
          onceSignedIn('reportMissing', () => publishMissingReport(pet.id, reviewed))
        }
      />
    );
  }
  return (
    <MissingForm
      {...topBar}
      form={form}
      draftKey={draftKey}
      petName={pet.name}
      submit={{ label: t('missing.form.review') }}
      onValid={setReviewed}
    >
      <StepMeter step={1} />
      {!form.formState.isSubmitted && (
        <UnsavedDraft draftKey={draftKey} onDiscard={() => form.reset(draftFromPet(pet))} />
      )}
      {refused?.objection && (
        <Notice
          tone="missing"
          icon="alert-circle"
          title={t('missing.form.refused')}
          text={refusalText(refused.objection)}
        />
      )}
    </MissingForm>
  );
}
