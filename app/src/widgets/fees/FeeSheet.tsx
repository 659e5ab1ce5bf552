import type {Fee, FeeInput} from '@group-fitness/domain/api/fees';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {monthOf} from '@group-fitness/domain/dates';
import {FEE_STATUSES} from '@group-fitness/domain/fees';
import {localDate} from '@group-fitness/domain/time';
import {Formik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChoiceField} from '../../components/form/ChoiceField';
import {FieldPair} from '../../components/form/FieldPair';
import {FormSheet} from '../../components/form/FormSheet';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {Loaded} from '../../components/layout/Loaded';
import {confirm} from '../../components/overlays/confirm';
import {showToast} from '../../components/overlays/toast';
import {serverNow} from '../../core/serverClock';
import {submitWith} from '../../hooks/submitWith';
import {useOnce} from '../../hooks/useOnce';
import {useRead} from '../../hooks/useRead';
import {changeFee, recordFee, recordFeeForAll} from '../../services/fees.api';
import {rosterQuery} from '../../services/members.api';
import {dateLabel} from '../../utils/format';
import {DeleteFeeButton} from './feeButtons';
import {feeSchema, inputOf, monthsAround} from './feeForm';

const EVERYONE = 'everyone';

interface Props {
  tribe: MyTribe;
  /** Without one, a new fee is recorded. */
  fee?: Fee;
  /** A new fee starts with this one's amount and currency. */
  like?: Fee;
  /** The membership that a new fee is for, if that is known. */
  payer?: string;
  onClose: () => void;
}

export function FeeSheet({
  tribe,
  fee,
  like,
  payer,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['fees', 'common']);
  const thisMonth = monthOf(localDate(serverNow(), tribe.timezone));
  const [initialValues] = useState(() =>
    fee
      ? {...inputOf(fee), membershipId: fee.membershipId}
      : {
          amount: '',
          currency: '',
          ...(like && inputOf(like)),
          membershipId: payer ?? '',
          period: thisMonth,
          status: 'pending' as const,
          note: '',
        },
  );
  const months = new Set([...monthsAround(thisMonth), initialValues.period]);
  const once = useOnce();
  const save = async ({
    membershipId,
    ...input
  }: FeeInput & {membershipId: string}): Promise<string> => {
    if (membershipId === EVERYONE) {
      const {recorded: count} = await once(id =>
        recordFeeForAll(tribe.id, id, input),
      );
      return count > 0 ? t('recorded', {count}) : t('noneRecorded');
    }
    await (fee
      ? changeFee(fee.id, input)
      : once(id => recordFee(membershipId, id, input)));
    return t('saved');
  };

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={feeSchema}
      onSubmit={async (values, form) => {
        const agreed =
          values.membershipId !== EVERYONE ||
          (await confirm({
            title: t('everyoneQuestion', {
              month: dateLabel(values.period, 'month'),
            }),
            message: t('everyoneHint'),
            confirmLabel: t('everyoneConfirm'),
          }));
        if (agreed)
          await submitWith(save, {
            onSuccess(outcome) {
              onClose();
              showToast(outcome);
            },
          })(values, form);
      }}>
      <FormSheet
        title={t(fee ? 'edit' : 'record')}
        subtitle={fee?.name}
        submitLabel={t('common:save')}
        footer={fee && <DeleteFeeButton fee={fee} onDeleted={onClose} />}
        onClose={onClose}>
        {!fee && !payer && <MemberField tribeId={tribe.id} />}
        <FieldPair>
          <TextField name="amount" label={t('amount')} kind="decimal" />
          <TextField
            name="currency"
            label={t('currency')}
            kind="code"
            placeholder={t('currencyExample')}
          />
        </FieldPair>
        <SelectField
          name="period"
          label={t('period')}
          options={[...months].map(value => ({
            value,
            label: dateLabel(value, 'month'),
          }))}
        />
        <ChoiceField
          name="status"
          label={t('status')}
          hint={t('statusHint')}
          options={FEE_STATUSES.map(value => ({
            value,
            label: t(`statuses.${value}`),
          }))}
        />
        <TextField name="note" label={t('note')} hint={t('noteHint')} />
      </FormSheet>
    </Formik>
  );
}

function MemberField({tribeId}: {tribeId: string}): ReactElement {
  const {t} = useTranslation('fees');
  return (
    <Loaded query={useRead(rosterQuery(tribeId))} rows={1}>
      {({items}) => (
        <SelectField
          name="membershipId"
          label={t('member')}
          options={[
            {value: EVERYONE, label: t('everyone'), detail: t('everyoneHint')},
            ...items.map(({id, name}) => ({value: id, label: name})),
          ]}
        />
      )}
    </Loaded>
  );
}
