import type {Fee} from '@group-fitness/domain/api/fees';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {ListRow} from '../../components/layout/ListRow';
import {dotted} from '../../utils/format';
import {moneyText} from './feeForm';

const INKS = {paid: 'success', pending: 'warning', overdue: 'danger'} as const;

interface Props {
  fee: Fee;
  title: string;
  tag?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => unknown;
}

export function FeeRow({fee, tag, ...row}: Props): ReactElement {
  const {t} = useTranslation('fees');
  const {status} = fee;

  return (
    <ListRow
      {...row}
      subtitle={
        <>
          <Text variant="tag" color={INKS[status]}>
            {t(`statuses.${status}`)}
          </Text>
          {` · ${dotted(moneyText(fee), tag, fee.note)}`}
        </>
      }
    />
  );
}
