import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {Loaded} from '../../../components/layout/Loaded';
import {Rows} from '../../../components/layout/Rows';
import {usePagedRead} from '../../../hooks/useRead';
import {feesQuery} from '../../../services/fees.api';
import {itemsOf} from '../../../services/reads';
import {dateLabel} from '../../../utils/format';
import {MarkPaidButton} from '../../../widgets/fees/feeButtons';
import {FeeRow} from '../../../widgets/fees/FeeRow';
import {NewFeeSheet} from '../../../widgets/fees/NewFeeSheet';

const LATEST_SHOWN = 3;

interface Props {
  tribe: MyTribe;
  membershipId: string;
}

/** The latest fees, and any older one that is not paid. */
export function MemberFeesCard({tribe, membershipId}: Props): ReactElement {
  const {t} = useTranslation('fees');
  const [recording, setRecording] = useState(false);
  const query = usePagedRead(feesQuery(tribe.id, {membershipId}));
  const fees =
    itemsOf(query.data)?.filter(
      (fee, index) => index < LATEST_SHOWN || fee.status !== 'paid',
    ) ?? [];

  return (
    <Card
      title={t('title')}
      action={
        <Button
          size="small"
          variant="text"
          label={t('record')}
          onPress={() => setRecording(true)}
        />
      }>
      <Loaded query={query} rows={1}>
        {() =>
          fees.length === 0 ? (
            <Text color="muted">{t('empty.all')}</Text>
          ) : (
            <Rows>
              {fees.map(fee => (
                <FeeRow
                  key={fee.id}
                  fee={fee}
                  title={dateLabel(fee.period, 'month')}
                  trailing={
                    fee.status !== 'paid' && <MarkPaidButton fee={fee} />
                  }
                />
              ))}
            </Rows>
          )
        }
      </Loaded>
      {recording && (
        <NewFeeSheet
          tribe={tribe}
          payer={membershipId}
          like={fees[0]}
          onClose={() => setRecording(false)}
        />
      )}
    </Card>
  );
}
