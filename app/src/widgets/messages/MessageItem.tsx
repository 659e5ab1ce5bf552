import type {MemberRequest, Message} from '@group-fitness/domain/api/community';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Avatar} from '../../components/basics/Avatar';
import {Badge} from '../../components/basics/Badge';
import {Stack} from '../../components/basics/Stack';
import {Text} from '../../components/basics/Text';
import {times} from '../../components/basics/times';
import {Button} from '../../components/controls/Button';
import {ListRow} from '../../components/layout/ListRow';
import {useMe, useTribe} from '../../hooks/useMe';
import {dotted} from '../../utils/format';
import {Quote} from './Quote';
import {ReportAndBlock} from './ReportAndBlock';

export function MessageItem({
  message,
  answerable,
}: {
  message: Message & Partial<MemberRequest>;
  answerable?: boolean;
}): ReactElement {
  const {
    id,
    tribeId,
    fromUserId,
    fromName,
    toName,
    body,
    sentAt,
    status,
    inAnswerTo,
    answers,
  } = message;
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const me = useMe();
  const tribe = useTribe(tribeId);
  const mine = fromUserId === me.id;
  const addressee = toName
    ? t('messages.to', {name: toName})
    : t('messages.myRequest');
  const badge = status && (
    <Badge
      label={t(`messages.${status}`)}
      tint={status === 'open' ? 'warning' : 'success'}
    />
  );

  return (
    <Stack gap="sm">
      <ListRow
        leading={<Avatar name={(mine && toName) || fromName} />}
        title={mine ? addressee : fromName}
        subtitle={
          tribe &&
          dotted(
            me.tribes.length > 1 && tribe.name,
            times.dayAndTime(sentAt, tribe.timezone),
          )
        }
        trailing={mine ? badge : <ReportAndBlock message={message} />}
      />
      {inAnswerTo !== null && (
        <Quote text={t('messages.inAnswerTo', {text: inAnswerTo})} lines={3} />
      )}
      <Text selectable>{body}</Text>
      {answers?.map(answer => (
        <Quote
          key={answer.id}
          text={t('messages.answeredBy', {
            name: answer.fromName,
            text: answer.body,
          })}
        />
      ))}
      {!mine && badge && (
        <Stack row style={styles.foot}>
          {badge}
          {answerable && (
            <Button
              size="small"
              variant={status === 'open' ? 'primary' : 'outline'}
              label={t('messages.answer')}
              aria-label={t('messages.answerTo', {name: fromName})}
              onPress={() =>
                navigation.navigate('Compose', {
                  kind: 'answer',
                  id,
                  to: fromName,
                  tribeId,
                })
              }
            />
          )}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({foot: {justifyContent: 'space-between'}});
