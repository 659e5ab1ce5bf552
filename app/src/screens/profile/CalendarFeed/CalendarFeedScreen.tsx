import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/layout/EmptyState';
import {Loaded} from '../../../components/layout/Loaded';
import {Screen} from '../../../components/layout/Screen';
import type {Question} from '../../../components/overlays/ConfirmDialog';
import {showToast} from '../../../components/overlays/toast';
import {openLink} from '../../../hooks/openLink';
import {copyLink} from '../../../hooks/shareLink';
import {useConfirmedWrite} from '../../../hooks/useConfirmedWrite';
import {useRead} from '../../../hooks/useRead';
import {useWrite} from '../../../hooks/useWrite';
import {
  calendarFeedQuery,
  replaceCalendarFeed,
  stopCalendarFeed,
} from '../../../services/calendar.api';
import {themedStyles} from '../../../utils/colors';
import {radius, space} from '../../../utils/sizes';
import {useFrame} from '../../../widgets/frame/useFrame';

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
    openLink(url.replace(/^https?/, 'webcal'), t('noCalendar'));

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
