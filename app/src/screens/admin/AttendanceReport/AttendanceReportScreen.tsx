import {REPORT_WEEKS} from '@group-fitness/domain/reports';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/layout/EmptyState';
import {Loaded} from '../../../components/layout/Loaded';
import {Screen} from '../../../components/layout/Screen';
import {useRead} from '../../../hooks/useRead';
import {attendanceReportQuery} from '../../../services/reports.api';
import {useFrame} from '../../../widgets/frame/useFrame';
import {ExportCard} from './ExportCard';
import {NoShowsCard, SlotsCard, WeeksCard} from './reportCards';

export function AttendanceReportScreen({
  route,
}: StaticScreenProps<{tribeId: string}>): ReactElement {
  const {t} = useTranslation('reports');
  const {tribeId} = route.params;
  const query = useRead({...attendanceReportQuery(tribeId), staleTime: 0});

  return (
    <Screen {...useFrame(t('title'))}>
      <Loaded query={query} card>
        {report => (
          <>
            {report.total.classes === 0 ? (
              <Card>
                <EmptyState
                  icon="chart-bar"
                  title={t('empty', {weeks: REPORT_WEEKS})}
                  message={t('emptyHint')}
                />
              </Card>
            ) : (
              <>
                <WeeksCard report={report} />
                <SlotsCard report={report} />
                <NoShowsCard report={report} />
              </>
            )}
            <ExportCard tribeId={tribeId} from={report.from} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
