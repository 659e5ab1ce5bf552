import type {Fee} from '@group-fitness/domain/api/fees';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {showToast} from '../../components/overlays/toast';
import {useConfirmedWrite} from '../../hooks/useConfirmedWrite';
import {useWrite} from '../../hooks/useWrite';
import {followWrite} from '../../hooks/writeOutcome';
import {changeFee, deleteFee} from '../../services/fees.api';
import {dateLabel} from '../../utils/format';
import {payerName} from './feeForm';

const naming = (fee: Fee): {name: string; month: string} => ({
  name: payerName(fee),
  month: dateLabel(fee.period, 'month'),
});

export function MarkPaidButton({fee}: {fee: Fee}): ReactElement {
  const {t} = useTranslation('fees');
  const onUndo = (): Promise<void> =>
    followWrite(changeFee(fee.id, {status: fee.recordedStatus}), {
      onSuccess: () => showToast(t('markedUnpaid', naming(fee))),
    });
  const mark = useWrite(() => changeFee(fee.id, {status: 'paid'}), {
    onSuccess: () => showToast(t('markedPaid', naming(fee)), {onUndo}),
  });
  return (
    <Button
      size="small"
      variant="outline"
      label={t('markPaid')}
      aria-label={t('markPaidFor', naming(fee))}
      busy={mark.isPending}
      onPress={() => mark.mutate()}
    />
  );
}

interface DeleteProps {
  fee: Fee;
  size?: 'small';
  onDeleted?: () => void;
}

export function DeleteFeeButton({
  fee,
  size,
  onDeleted,
}: DeleteProps): ReactElement {
  const {t} = useTranslation('fees');
  const remove = useConfirmedWrite(deleteFee, {
    question: {
      title: t('deleteQuestion', naming(fee)),
      confirmLabel: t('delete'),
    },
    onSuccess() {
      onDeleted?.();
      showToast(t('deleted'));
    },
  });
  return (
    <Button
      size={size}
      variant="dangerText"
      label={t('delete')}
      aria-label={t('deleteFor', naming(fee))}
      busy={remove.isPending}
      onPress={() => remove.ask(fee.id)}
    />
  );
}
