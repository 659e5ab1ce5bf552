import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import type {Question} from '../../components/ConfirmDialog';
import {EmptyState} from '../../components/EmptyState';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {showToast} from '../../components/toast';
import {copyLink} from '../../hooks/shareLink';
import {useConfirmedWrite} from '../../hooks/useConfirmedWrite';
import {useRead} from '../../hooks/useRead';
import {useWrite} from '../../hooks/useWrite';
import {
  calendarFeedQuery,
  replaceCalendarFeed,
  stopCalendarFeed,
} from '../../services/calendar.api';
import {themedStyles} from '../../utils/colors';
import {radius, space} from '../../utils/sizes';
import {useFrame} from '../frame/useFrame';

function LinkCard({url}: {url: string}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('calendar');
  const question = (action: 'replace' | 'turnOff'): Question => ({
    title: t(`${action}Question`),
    message: t('consequence'),
    confirmLabel: t(action),
  });
  const replace = useConfirmedWrite(replaceCalendarFeed, {
    question: question('replace'),
    onSuccess: () => showToast(t('replaced')),
  });
  const stop = useConfirmedWrite(stopCalendarFeed, {
    question: question('turnOff'),
  });

  return (
    <Card title={t('link')} subtitle={t('linkHint')}>
      <Text variant="caption" color="text" selectable style={styles.link}>
        {url}
      </Text>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('copy')}
          onPress={() => copyLink(url)}
        />
        <Button
          variant="outline"
          label={t('replace')}
          busy={replace.isPending}
          onPress={() => replace.ask()}
        />
      </ButtonRow>
      <Button
        variant="dangerText"
        label={t('turnOff')}
        busy={stop.isPending}
        onPress={() => stop.ask()}
      />
    </Card>
  );
}

export function CalendarFeedScreen(): ReactElement {
  const {t} = useTranslation('calendar');
  const feed = useRead(calendarFeedQuery);
  const start = useWrite(replaceCalendarFeed);
  const subscribe = (url: string): Promise<void> =>
    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(() =>
      showToast(t('noCalendar'), {kind: 'error'}),
    );

  return (
    <Screen {...useFrame(t('title'))}>
      <Loaded card query={feed} rows={2}>
        {({url}) => (
          <>
            <Card>
              <EmptyState
                icon="calendar-sync"
                title={t('heading')}
                message={t('hint')}
                action={
                  url
                    ? {label: t('subscribe'), onPress: () => subscribe(url)}
                    : {
                        label: t('turnOn'),
                        busy: start.isPending,
                        onPress: () => start.mutate(),
                      }
                }
              />
            </Card>
            {!!url && <LinkCard url={url} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const useStyles = themedStyles(colors => ({
  link: {
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
}));
