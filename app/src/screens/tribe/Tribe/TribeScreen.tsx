import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/layout/EmptyState';
import {ListScreen} from '../../../components/layout/ListScreen';
import {Screen} from '../../../components/layout/Screen';
import {useMe, useSelectedTribe} from '../../../hooks/useMe';
import {usePagedRead} from '../../../hooks/useRead';
import {feedQuery} from '../../../services/community.api';
import {itemsOf} from '../../../services/reads';
import {homeFrame} from '../../../widgets/frame/useFrame';
import {NoTribeCard} from '../../../widgets/tribes/NoTribeCard';
import {FeedCard} from './FeedCard';
import {feedCards} from './feedCards';
import {PhotoFeed} from './PhotoFeed';
import {TribeCard} from './TribeCard';

export function TribeScreen(): ReactElement {
  const {t} = useTranslation('community');
  const {tribes} = useMe();
  const selected = useSelectedTribe();
  const feed = usePagedRead(feedQuery(selected?.id));
  const posts = itemsOf(feed.data);

  if (tribes.length === 0)
    return (
      <Screen {...homeFrame}>
        <NoTribeCard />
      </Screen>
    );
  return (
    <ListScreen
      {...homeFrame}
      separateCards
      query={feed}
      items={posts && feedCards(posts)}
      keyOf={([first]) => first.id}
      renderItem={card => <FeedCard posts={card} />}
      above={
        <>
          <TribeCard tribes={selected ? [selected] : tribes} />
          <PhotoFeed tribeId={selected?.id} />
        </>
      }
      empty={
        <EmptyState
          icon="party-popper"
          title={t('feed.empty')}
          message={t('feed.emptyHint')}
        />
      }
    />
  );
}
