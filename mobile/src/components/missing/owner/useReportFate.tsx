import type { Dog } from '@kapitaso/contract/dogs';
import { useState, type ReactElement } from 'react';

import type { PrivatePet } from '@/domain/pets';
import { useOpenReport } from '@/hooks/missing/useOwnReports';

import { ReportFateDialog } from './ReportFateDialog';

interface ReportFate {
  /** Runs `proceed` at once, or after the owner has said what becomes of the pet's open report. */
  settle: (proceed: () => void) => void;
  question: ReactElement | null;
}

export function useReportFate(pet: PrivatePet): ReportFate {
  const open = useOpenReport(pet);
  const [asked, setAsked] = useState<{ report: Dog; proceed: () => void } | null>(null);
  return {
    settle: (proceed) => (open ? setAsked({ report: open, proceed }) : proceed()),
    question: asked && (
      <ReportFateDialog
        report={open ?? asked.report}
        onSettled={() => {
          setAsked(null);
          asked.proceed();
        }}
        onClose={() => setAsked(null)}
      />
    ),
  };
}
