import type {Fee} from '@group-fitness/domain/api/fees';
import {formatAmount} from '@group-fitness/domain/fees';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {ListRow} from '../../components/layout/ListRow';
import {dotted} from '../../utils/format';

const INKS = {paid: 'success', pending: 'warning', overdue: 'danger'} as const;

interface Props {
  fee: Fee;
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function FeeRow({fee, ...row}: Props): ReactElement {
  const {t} = useTranslation('fees');
  const {currency, status} = fee;
  const money = t('money', {
    amount: formatAmount(fee.amountMinor, currency),
    currency,
  });

  return (
    <ListRow
      {...row}
      subtitle={
        <>
          <Text variant="tag" color={INKS[status]}>
            {t(`statuses.${status}`)}
          </Text>
          {` · ${dotted(money, fee.note)}`}
        </>
      }
    />
  );
}
