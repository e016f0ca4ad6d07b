import type { Profile } from '@kapitaso/contract/dogs';
import type { FullMemorial } from '@kapitaso/contract/memorials';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/frame/Screen';
import { reportChoice } from '@/components/profile/concerns';
import { PostOptions } from '@/components/reports/PostOptions';
import { AwaitingReply } from '@/components/ui/AwaitingReply';
import { Dialog } from '@/components/ui/Dialog';
import type { MenuChoice } from '@/components/ui/MenuSheet';
import { useDeathUndo } from '@/hooks/alaala/useDeath';
import { useLifeWords } from '@/hooks/alaala/useLifeWords';
import { retellStory, useMemorial } from '@/hooks/alaala/useMemorial';
import { useShareDog } from '@/hooks/dogs/useShareDog';
import { placeName } from '@/i18n/placeWords';

import { CandleShrine } from './CandleShrine';
import { Gallery } from './Gallery';
import { Remembrances } from './Remembrances';
import { ShrineFrame } from './ShrineFrame';
import { StorySheet } from './StorySheet';
import { ToldLife } from './ToldLife';
import { ToldStory } from './ToldStory';

function UndoDialog({
  memorial,
  onClose,
}: {
  memorial: FullMemorial;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const undo = useDeathUndo(memorial);
  return (
    <Dialog
      title={t('alaala.undo.title')}
      body={t('alaala.undo.dog')}
      actions={[{ label: t('alaala.undo.confirm'), busy: undo.isPending, onPress: undo.mutate }]}
      error={undo.error}
      onClose={onClose}
    />
  );
}

export function DogMemorial({ dog }: { dog: Profile }): ReactElement {
  const { t } = useTranslation();
  const { chapters } = useLifeWords();
  const { id, name } = dog;
  const { memorial, query } = useMemorial(id);
  const [open, setOpen] = useState<'edit' | 'options' | 'undo' | null>(null);
  const close = (): void => setOpen(null);
  const place = placeName(dog);
  const share = useShareDog(
    id,
    name ? t('alaala.share', { name, place }) : t('alaala.shareUnnamed', { place }),
  );

  if (!memorial)
    return (
      <Screen bare title={t('common.tabs.alaala')} backTo="/alaala">
        <AwaitingReply query={query} withPhoto />
      </Screen>
    );

  const { story, passedOn } = memorial;
  const teller = memorial.canEdit
    ? { onEdit: () => setOpen('edit') }
    : { by: memorial.storyBy, onOptions: () => setOpen('options') };
  const menu: MenuChoice[] = [
    memorial.canUndo
      ? { icon: 'arrow-undo', title: t('alaala.undo.choice'), onPress: () => setOpen('undo') }
      : {
          icon: 'paw',
          title: t('alaala.alive'),
          subtitle: t('alaala.aliveHint'),
          onPress: () => router.push(`/dogs/${id}/report?alive=true`),
        },
    reportChoice(t, id),
  ];

  return (
    <>
      <ShrineFrame name={name ?? t('alaala.nameless')} menu={menu} onShare={share}>
        {(onScroll) => (
          <Remembrances dog={dog} onScroll={onScroll}>
            <CandleShrine memorial={memorial} />
            {story ? <ToldStory story={story} {...teller} /> : null}
            <ToldLife chapters={chapters(memorial)} />
            <Gallery dogId={id} />
          </Remembrances>
        )}
      </ShrineFrame>
      {open === 'edit' && (
        <StorySheet
          id={id}
          told={{ story: story ?? '', passedOn }}
          save={(edited) => retellStory(id, edited)}
          onClose={close}
        />
      )}
      {open === 'options' && <PostOptions dog={dog} post={{ story: true }} onClose={close} />}
      {open === 'undo' && <UndoDialog memorial={memorial} onClose={close} />}
    </>
  );
}
