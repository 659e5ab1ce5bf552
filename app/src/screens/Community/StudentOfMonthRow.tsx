import type {RosterEntry} from '@group-fitness/domain/api/members';
import {useQuery} from '@tanstack/react-query';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../components/IconDisc';
import {ListRow} from '../../components/ListRow';
import {showToast} from '../../components/toast';
import {useConfirmedWrite} from '../../hooks/useConfirmedWrite';
import {
  nameStudentOfMonth,
  studentOfMonthQuery,
} from '../../services/community.api';
import {MemberPicker} from '../Members/MemberPicker';

interface Props {
  tribeId: string;
  readOnly: boolean;
}

export function StudentOfMonthRow({tribeId, readOnly}: Props): ReactElement {
  const {t} = useTranslation('community', {keyPrefix: 'studentOfMonth'});
  const [picking, setPicking] = useState(false);
  const awarded = useQuery(studentOfMonthQuery(tribeId)).data;
  const award = useConfirmedWrite(
    ({id}: RosterEntry) => nameStudentOfMonth(id),
    {
      question: ({name}) => ({
        title: t('question', {name}),
        message:
          awarded?.name && awarded.name !== name
            ? t('replaces', {name: awarded.name})
            : t('hint'),
        confirmLabel: t('confirm'),
        destructive: false,
      }),
      stale: ['GET /tribes/:id/student-of-the-month', 'GET /me/feed'],
      onSuccess: () => showToast(t('announced')),
    },
  );

  return (
    <>
      <ListRow
        leading={<IconDisc icon="star" tint="warning" />}
        title={t('title')}
        subtitle={awarded && (awarded.name ?? t('none'))}
        onPress={readOnly ? undefined : () => setPicking(true)}
      />
      {picking && (
        <MemberPicker
          tribeId={tribeId}
          title={t('title')}
          offers={({role}) => role === 'student'}
          onPick={award.ask}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
