import type {Post} from '@group-fitness/domain/api/community';
import {localDate} from '@group-fitness/domain/time';
import type {ReactElement, ReactNode} from 'react';
import {Card} from '../../../components/layout/Card';
import {Rows} from '../../../components/layout/Rows';
import {useSelectedTribe, useTribe} from '../../../hooks/useMe';
import {dateLabel, dotted} from '../../../utils/format';
import {Playlist} from '../../../widgets/mixes/Playlist';
import {PollBallot} from '../../../widgets/polls/PollBallot';
import {CelebrationRow} from './CelebrationRow';
import {StudentOfMonth} from './StudentOfMonth';

function FeedPost({
  post: {tribeId, shownAt, celebration, poll, mix},
}: {
  post: Post;
}): ReactNode {
  const tribe = useTribe(tribeId);
  const merged = useSelectedTribe() === undefined;
  if (!tribe) return null;
  const source = merged ? tribe.name : undefined;

  if (poll) return <PollBallot poll={poll} tribe={tribe} source={source} />;
  if (mix) return <Playlist mix={mix} source={source} />;
  if (!celebration) return null;
  const {kind, name, facts} = celebration;
  if (kind === 'studentOfMonth')
    return (
      <StudentOfMonth name={name} month={facts.month ?? ''} source={source} />
    );
  const day = dateLabel(localDate(Date.parse(shownAt), tribe.timezone));
  return (
    <CelebrationRow
      {...celebration}
      kind={kind}
      caption={dotted(source, day)}
    />
  );
}

export function FeedCard({posts}: {posts: Post[]}): ReactElement {
  return (
    <Card>
      <Rows>
        {posts.map(post => (
          <FeedPost key={post.id} post={post} />
        ))}
      </Rows>
    </Card>
  );
}
