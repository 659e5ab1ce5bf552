import type {Fee, FeeInput} from '@group-fitness/domain/api/fees';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {monthOf} from '@group-fitness/domain/dates';
import {inputOfFee} from '@group-fitness/domain/fees';
import {localDate} from '@group-fitness/domain/time';
import {Formik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../components/form/FormSheet';
import {SelectField} from '../../components/form/SelectField';
import {Loaded} from '../../components/layout/Loaded';
import {confirm} from '../../components/overlays/confirm';
import {showToast} from '../../components/overlays/toast';
import {serverNow} from '../../core/serverClock';
import {submitWith} from '../../hooks/submitWith';
import {useOnce} from '../../hooks/useOnce';
import {useRead} from '../../hooks/useRead';
import {feesOfMonth, recordFee, recordFeeForAll} from '../../services/fees.api';
import {rosterQuery} from '../../services/members.api';
import {dateLabel, dotted} from '../../utils/format';
import {memberOptions} from '../members/memberOptions';
import {FeeFields} from './FeeFields';
import {moneyText, newFeeSchema} from './feeForm';

const EVERYONE = 'everyone';

type Values = FeeInput & {membershipId: string};

interface Props {
  tribe: MyTribe;
  /** It starts with this one's amount and currency. */
  like?: Fee;
  /** The membership that it is for, if that is known. */
  payer?: string;
  onClose: () => void;
}

export function NewFeeSheet({
  tribe,
  like,
  payer,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation(['fees', 'common']);
  const [opened] = useState<Values>(() => ({
    amount: '',
    currency: '',
    ...(like && inputOfFee(like)),
    membershipId: payer ?? '',
    period: monthOf(localDate(serverNow(), tribe.timezone)),
    status: 'pending',
    note: '',
  }));
  const once = useOnce();

  // Both give the words for what was saved, or null if the person thought better of it.
  async function recordForAll(
    id: string,
    input: FeeInput,
  ): Promise<string | null> {
    const agreed = await confirm({
      title: t('everyoneQuestion', {month: dateLabel(input.period, 'month')}),
      message: t('everyoneHint'),
      confirmLabel: t('everyoneConfirm'),
    });
    if (!agreed) return null;
    const {recorded: count} = await recordFeeForAll(tribe.id, id, input);
    return count > 0 ? t('recorded', {count}) : t('noneRecorded');
  }

  async function recordForOne(
    id: string,
    membershipId: string,
    input: FeeInput,
  ): Promise<string | null> {
    const {items} = await feesOfMonth(tribe.id, {
      membershipId,
      period: input.period,
    });
    // After a lost reply, this very fee is among them.
    const [earlier] = items.some(fee => fee.id === id) ? [] : items;
    const agreed =
      !earlier ||
      (await confirm({
        title: t('second.question', {
          name: earlier.name,
          month: dateLabel(input.period, 'month'),
        }),
        message: dotted(
          moneyText(earlier),
          t(`statuses.${earlier.status}`),
          earlier.note,
        ),
        confirmLabel: t('second.confirm'),
      }));
    if (!agreed) return null;
    await recordFee(membershipId, id, input);
    return t('saved');
  }

  return (
    <Formik
      initialValues={opened}
      validationSchema={newFeeSchema}
      onSubmit={submitWith(
        ({membershipId, ...input}: Values) =>
          once(id =>
            membershipId === EVERYONE
              ? recordForAll(id, input)
              : recordForOne(id, membershipId, input),
          ),
        {
          onSuccess(outcome) {
            if (outcome === null) return;
            onClose();
            showToast(outcome);
          },
        },
      )}>
      <FormSheet
        title={t('record')}
        submitLabel={t('common:save')}
        onClose={onClose}>
        {!payer && <MemberField tribe={tribe} />}
        <FeeFields timezone={tribe.timezone} month={opened.period} />
      </FormSheet>
    </Formik>
  );
}

function MemberField({tribe}: {tribe: MyTribe}): ReactElement {
  const {t} = useTranslation('fees');
  return (
    <Loaded query={useRead(rosterQuery(tribe.id))} rows={1}>
      {({items}) => (
        <SelectField
          name="membershipId"
          label={t('member')}
          options={[
            {value: EVERYONE, label: t('everyone'), detail: t('everyoneHint')},
            ...memberOptions(items, tribe.timezone),
          ]}
        />
      )}
    </Loaded>
  );
}
