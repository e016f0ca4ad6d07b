import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { useIsSignedIn } from '@/stores/session';

import { DeletionSheet } from './DeletionSheet';
import { SignOutDialog } from './SignOutDialog';

export function LeavingRows(): ReactElement {
  const { t } = useTranslation();
  const signedIn = useIsSignedIn();
  const [asking, setAsking] = useState<'signOut' | 'deletion' | null>(null);
  const close = (): void => setAsking(null);
  return (
    <>
      <RowGroup>
        {signedIn && (
          <ListRow
            icon="log-out"
            tone="neutral"
            title={t('account.signOut.title')}
            onPress={() => setAsking('signOut')}
          />
        )}
        <ListRow
          icon="trash"
          tone="missing"
          title={t('account.deletion.title')}
          onPress={() => setAsking('deletion')}
        />
      </RowGroup>
      {asking === 'signOut' && <SignOutDialog onClose={close} />}
      {asking === 'deletion' && <DeletionSheet onClose={close} />}
    </>
  );
}
