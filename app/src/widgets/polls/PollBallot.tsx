import type {Poll} from '@group-fitness/domain/api/community';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {isPollOpen} from '@group-fitness/domain/community';
import {planIncludes} from '@group-fitness/domain/plans';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconDisc} from '../../components/basics/IconDisc';
import {Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {times} from '../../components/basics/times';
import {ProgressBar} from '../../components/charts/ProgressBar';
import {OptionRow} from '../../components/controls/OptionRow';
import {ListRow} from '../../components/layout/ListRow';
import {useNow} from '../../hooks/useNow';
import {useWrite} from '../../hooks/useWrite';
import {vote} from '../../services/community.api';
import {dotted} from '../../utils/format';
import {space} from '../../utils/sizes';

interface Props {
  poll: Poll;
  tribe: MyTribe;
  /** The tribe's name, in a list that mixes tribes. */
  source?: string;
}

export function PollBallot({
  poll: {id, question, options, closesAt, myVote, votes},
  tribe,
  source,
}: Props): ReactElement {
  const {t} = useTranslation('community');
  const open = isPollOpen(Date.parse(closesAt), useNow());
  const takesVotes = open && planIncludes(tribe.plan, 'polls');
  const cast = useWrite((index: number) => vote(id, index));
  const chosen = cast.isPending ? cast.variables : myVote;
  const total = votes?.reduce((sum, count) => sum + count, 0) ?? 0;

  return (
    <Stack gap="sm">
      <ListRow
        leading={<IconDisc icon="poll" />}
        title={question}
        subtitle={dotted(
          source,
          t(open ? 'polls.closes' : 'polls.closed', {
            when: times.dayAndTime(closesAt, tribe.timezone),
          }),
        )}
      />
      <View role={takesVotes ? 'radiogroup' : 'group'} aria-label={question}>
        {options.map((option, index) => {
          const count = votes?.[index];
          const detail =
            count === undefined ? undefined : t('polls.votes', {count});
          return (
            <View key={option}>
              {takesVotes ? (
                <OptionRow
                  label={option}
                  detail={detail}
                  selected={chosen === index}
                  onPress={() => cast.mutate(index)}
                />
              ) : (
                <ListRow
                  title={option}
                  subtitle={detail}
                  titleColor={chosen === index ? 'action' : 'text'}
                />
              )}
              {count !== undefined && (
                <View style={styles.bar}>
                  <ProgressBar label={option} progress={count / total} />
                </View>
              )}
            </View>
          );
        })}
      </View>
      {takesVotes && (!votes || myVote !== null) && (
        <Text variant="caption">
          {t(votes ? 'polls.canChange' : 'polls.voteToSee')}
        </Text>
      )}
    </Stack>
  );
}

// Closer to its own option than to the next.
const styles = StyleSheet.create({
  bar: {marginTop: -space.sm, marginBottom: space.sm},
});
