import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import type {MyProgress} from '../../../hooks/useProgress';
import {WeekEntries} from '../../../widgets/progress/WeekEntries';

export function ThisWeekCard({
  progress: {recent, week},
}: {
  progress: MyProgress;
}): ReactNode {
  const {t} = useTranslation('progress');
  if (week.count === 0) return null;
  return (
    <Card title={t('week.title')}>
      <WeekEntries
        entries={recent.entries.filter(entry => entry.week === week.id)}
      />
    </Card>
  );
}
