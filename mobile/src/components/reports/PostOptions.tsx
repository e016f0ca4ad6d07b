import type { Dog } from '@kapitaso/contract/dogs';
import type { PostReference } from '@kapitaso/contract/moderation';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { FailureNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { useMuteAuthor } from '@/hooks/moderation/useReporting';

interface PostOptionsProps {
  dog: Pick<Dog, 'id' | 'kind'>;
  post: PostReference;
  onClose: () => void;
  /** Further rows, shown first. */
  children?: ReactNode;
}

/** What a reader can do about somebody else's post. */
export function PostOptions({ dog, post, onClose, children }: PostOptionsProps): ReactElement {
  const { t } = useTranslation();
  const mute = useMuteAuthor(dog.id);

  function report(): void {
    onClose();
    router.push({
      pathname: `/dogs/${dog.id}/report`,
      params: { ...post, story: post.story ? 'true' : undefined },
    });
  }

  return (
    <Sheet title={t('reports.postOptions')} onClose={onClose}>
      <RowGroup>
        {children}
        {/* On a missing pet no sighting may go unseen, whoever sent it. */}
        {dog.kind === 'stray' && (
          <ListRow
            icon="eye-off-outline"
            title={t('reports.mute')}
            subtitle={t('reports.muteHint')}
            trailing={mute.isPending && <Spinner />}
            onPress={() => mute.mutate(post, { onSuccess: onClose })}
          />
        )}
        <ListRow icon="flag-outline" tone="missing" title={t('reports.title')} onPress={report} />
      </RowGroup>
      <FailureNotice error={mute.error} />
    </Sheet>
  );
}
