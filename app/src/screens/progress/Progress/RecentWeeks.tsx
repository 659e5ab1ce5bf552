import {addWeeks, mondayOf} from '@group-fitness/domain/dates';
import {isMet, RECENT_WEEKS, weekIn} from '@group-fitness/domain/streak';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../../components/basics/Icon';
import {IconDisc} from '../../../components/basics/IconDisc';
import {Stack} from '../../../components/basics/Stack';
import {Text} from '../../../components/basics/Text';
import {BarChart} from '../../../components/charts/BarChart';
import {Touchable} from '../../../components/controls/Touchable';
import {ListRow} from '../../../components/layout/ListRow';
import {Rows} from '../../../components/layout/Rows';
import {Sheet} from '../../../components/overlays/Sheet';
import type {MyProgress} from '../../../hooks/useProgress';
import {dotted} from '../../../utils/format';
import {useFirstWeek} from '../../../widgets/progress/useFirstWeek';
import {WeekSheet} from '../../../widgets/progress/WeekSheet';
import {weekName, weekResult} from '../../../widgets/progress/weekWords';

/** Ten bars are too narrow for a thumb each, so the chart opens a list of its weeks. */
export function RecentWeeks({
  progress: {recent, week},
}: {
  progress: MyProgress;
}): ReactElement {
  const {t} = useTranslation('progress');
  const [listing, setListing] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const charted = Array.from({length: RECENT_WEEKS}, (_, back) =>
    weekIn(recent, addWeeks(week.id, -back)),
  );
  const firstWeek = useFirstWeek(recent.entries);
  const weeks = charted.filter(({id}) => id >= firstWeek || id === week.id);
  const met = weeks.filter(isMet).length;
  const title = t('lastWeeks', {count: weeks.length});
  const verdict =
    met > 0 ? t('metWeeks', {met, count: weeks.length}) : t('firstWeek');

  return (
    <>
      <Touchable
        aria-label={dotted(title, verdict)}
        onPress={() => setListing(true)}>
        <Stack aria-hidden gap="xs">
          <BarChart
            scaleTo={week.goal}
            bars={charted
              .map(each => ({
                key: each.id,
                value: each.count,
                muted: !isMet(each) && each.id !== week.id,
                label: weekName(each.id),
              }))
              .reverse()}
          />
          <Text variant="caption" centered>
            {verdict} {met > 0 && <Icon name="chevron-right" size={12} />}
          </Text>
        </Stack>
      </Touchable>
      <Sheet visible={listing} title={title} onClose={() => setListing(false)}>
        <Rows>
          {weeks.map(each => (
            <ListRow
              key={each.id}
              leading={
                isMet(each) ? (
                  <IconDisc icon="fire" tint="warning" />
                ) : (
                  <IconDisc
                    icon={each.id === week.id ? 'timer-sand' : 'minus'}
                    tint="neutral"
                  />
                )
              }
              title={each.id === week.id ? t('week.title') : weekName(each.id)}
              subtitle={weekResult(each)}
              onPress={() => setOpenId(each.id)}
            />
          ))}
        </Rows>
        {!!openId && (
          <WeekSheet
            date={mondayOf(openId)}
            onClose={() => setOpenId(undefined)}
            onLeave={() => {
              setOpenId(undefined);
              setListing(false);
            }}
          />
        )}
      </Sheet>
    </>
  );
}
