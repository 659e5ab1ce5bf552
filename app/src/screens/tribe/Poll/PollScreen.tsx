import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {useTribe} from '../../../hooks/useMe';
import {useRead} from '../../../hooks/useRead';
import {pollQuery} from '../../../services/community.api';
import {SubjectScreen} from '../../../widgets/frame/SubjectScreen';
import {PollBallot} from '../../../widgets/polls/PollBallot';

export function PollScreen({
  route: {params},
}: StaticScreenProps<{tribeId: string; pollId: string}>): ReactElement {
  const {t} = useTranslation('inbox');
  const tribe = useTribe(params.tribeId);
  return (
    <SubjectScreen
      title={t('subjects.poll')}
      query={useRead(pollQuery(params.pollId))}>
      {poll =>
        tribe && (
          <Card>
            <PollBallot poll={poll} tribe={tribe} source={tribe.name} />
          </Card>
        )
      }
    </SubjectScreen>
  );
}
