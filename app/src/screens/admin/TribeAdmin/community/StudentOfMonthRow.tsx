import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../../components/basics/IconDisc';
import {ListRow} from '../../../../components/layout/ListRow';
import {showToast} from '../../../../components/overlays/toast';
import {useConfirmedWrite} from '../../../../hooks/useConfirmedWrite';
import {useRead} from '../../../../hooks/useRead';
import {
  nameStudentOfMonth,
  studentOfMonthQuery,
} from '../../../../services/community.api';
import {
  MemberPicker,
  type PickedMember,
} from '../../../../widgets/members/MemberPicker';

interface Props {
  tribeId: string;
  readOnly: boolean;
}

export function StudentOfMonthRow({tribeId, readOnly}: Props): ReactElement {
  const {t} = useTranslation('community', {keyPrefix: 'studentOfMonth'});
  const [picking, setPicking] = useState(false);
  const awarded = useRead(studentOfMonthQuery(tribeId)).data;
  const award = useConfirmedWrite(
    ({id}: PickedMember) => nameStudentOfMonth(id),
    {
      question: ({name, label}) => ({
        title: t('question', {name: label}),
        message:
          awarded?.name && awarded.name !== name
            ? t('replaces', {name: awarded.name})
            : t('hint'),
        confirmLabel: t('confirm'),
        destructive: false,
      }),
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
