import {REPORT_WEEKS} from '@group-fitness/domain/reports';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {showToast} from '../../../components/overlays/toast';
import {share} from '../../../device/share';
import {useWrite} from '../../../hooks/useWrite';
import {fetchAttendanceCsv} from '../../../services/reports.api';

interface Props {
  tribeId: string;
  from: string;
}

export function ExportCard({tribeId, from}: Props): ReactElement {
  const {t} = useTranslation('reports');
  const save = useWrite(
    async (since: string | undefined) =>
      share.file({
        name: 'attendance.csv',
        mimeType: 'text/csv',
        bytes: await fetchAttendanceCsv(tribeId, since),
      }),
    {onSuccess: outcome => outcome === 'saved' && showToast(t('saved'))},
  );

  return (
    <Card title={t('export')} subtitle={t('exportHint')}>
      <Button
        icon="download"
        label={t('exportRecent', {weeks: REPORT_WEEKS})}
        busy={save.isPending && save.variables === from}
        onPress={() => save.mutate(from)}
      />
      <Button
        variant="outline"
        label={t('exportAll')}
        busy={save.isPending && save.variables === undefined}
        onPress={() => save.mutate(undefined)}
      />
    </Card>
  );
}
