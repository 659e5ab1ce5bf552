import type {AttendanceReport} from '@group-fitness/domain/api/reports';
import {mondayOf} from '@group-fitness/domain/dates';
import {formatDate} from '@group-fitness/domain/time';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/basics/Avatar';
import {Badge} from '../../../components/basics/Badge';
import {Stack} from '../../../components/basics/Stack';
import {Text} from '../../../components/basics/Text';
import {times} from '../../../components/basics/times';
import {BarChart} from '../../../components/charts/BarChart';
import {FigurePair} from '../../../components/charts/FigurePair';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {Rows} from '../../../components/layout/Rows';
import {dateLabel, dotted} from '../../../utils/format';

interface Props {
  report: AttendanceReport;
}

const average = (sum: number, count: number): number =>
  Math.round((10 * sum) / count) / 10;

export function WeeksCard({report}: Props): ReactElement {
  const {t} = useTranslation('reports');
  const {classes, checkIns, places} = report.total;
  const bars = report.weeks.map(week => {
    const monday = mondayOf(week.id);
    const startsMonth = Number(monday.slice(8)) <= 7;
    return {
      key: week.id,
      value: week.checkIns,
      caption: startsMonth ? formatDate(monday, 'MMM') : ' ',
      label: t('week', {
        date: dateLabel(monday, 'date'),
        checkIns: t('checkIns', {count: week.checkIns}),
      }),
    };
  });

  return (
    <Card
      title={t('byWeek')}
      subtitle={t('since', {date: dateLabel(report.from, 'date')})}>
      <FigurePair
        left={{label: t('perClass'), value: average(checkIns, classes)}}
        right={{
          label: t('filled'),
          value: t('percent', {value: Math.round((100 * checkIns) / places)}),
        }}
      />
      <BarChart bars={bars} height={110} showValues />
    </Card>
  );
}

export function SlotsCard({report}: Props): ReactElement {
  const {t} = useTranslation('reports');
  return (
    <Card title={t('byClass')} subtitle={t('byClassHint')}>
      {report.slots.map(slot => {
        const title = t('slot', {
          discipline: slot.discipline,
          day: dateLabel(slot.localStart.slice(0, 10), 'weekday'),
          time: times.clock(`${slot.localStart}Z`, 'UTC'),
        });
        return (
          <Stack key={title} gap="xs">
            <Text variant="label">{title}</Text>
            <ProgressBar label={title} progress={slot.checkIns / slot.places} />
            <Text variant="caption">
              {dotted(
                t('average', {
                  checkIns: average(slot.checkIns, slot.classes),
                  places: Math.round(slot.places / slot.classes),
                }),
                t('classes', {count: slot.classes}),
                slot.noShows > 0 && t('noShowCount', {count: slot.noShows}),
              )}
            </Text>
          </Stack>
        );
      })}
    </Card>
  );
}

export function NoShowsCard({report}: Props): ReactElement {
  const {t} = useTranslation('reports');
  return (
    <Card title={t('noShows')} subtitle={t('noShowsHint')}>
      {report.noShows.length === 0 ? (
        <Text color="muted">{t('nobodyMissed')}</Text>
      ) : (
        <Rows>
          {report.noShows.map(({userId, name, count}) => (
            <ListRow
              key={userId}
              leading={<Avatar name={name} />}
              title={name}
              trailing={
                <Badge tint="warning" label={t('noShowCount', {count})} />
              }
            />
          ))}
        </Rows>
      )}
    </Card>
  );
}
