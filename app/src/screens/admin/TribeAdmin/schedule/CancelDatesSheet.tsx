import {limits} from '@group-fitness/domain/limits';
import type {DateRange} from '@group-fitness/domain/timetable';
import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {lazy, object} from 'yup';
import {DateTimeField} from '../../../../components/form/DateTimeField';
import {FormSheet} from '../../../../components/form/FormSheet';
import {TextField} from '../../../../components/form/TextField';
import {confirm} from '../../../../components/overlays/confirm';
import {showToast} from '../../../../components/overlays/toast';
import {submitWith} from '../../../../hooks/submitWith';
import {useOnce} from '../../../../hooks/useOnce';
import {cancelDates} from '../../../../services/schedule.api';
import {dateRule, textRule} from '../../../../utils/fieldRules';
import {dateLabel} from '../../../../utils/format';

interface Props {
  tribeId: string;
  date: string;
  onClose: () => void;
}

const rangeSchema = lazy(({from}: {from?: string}) =>
  object({
    from: dateRule(),
    to: dateRule({min: from}),
    reason: textRule(limits.cancelReason),
  }),
);

export function CancelDatesSheet({
  tribeId,
  date,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const once = useOnce();
  const cancel = submitWith(
    (range: DateRange & {reason: string}) =>
      once(id => cancelDates(tribeId, id, range)),
    {
      onSuccess({cancelled: count}) {
        onClose();
        if (count > 0) showToast(t('dates.done', {count}));
        else showToast(t('dates.none'), {kind: 'info'});
      },
    },
  );
  return (
    <Formik
      initialValues={{from: date, to: date, reason: ''}}
      validationSchema={rangeSchema}
      onSubmit={async (range, form) => {
        const agreed = await confirm({
          title: t('dates.question', {
            from: dateLabel(range.from, 'date'),
            to: dateLabel(range.to, 'date'),
          }),
          message: t('cancel.hint'),
          confirmLabel: t('dates.confirm'),
          cancelLabel: t('dates.keep'),
          destructive: true,
        });
        if (agreed) await cancel(range, form);
      }}>
      <FormSheet
        title={t('dates.open')}
        subtitle={t('dates.hint')}
        submitLabel={t('dates.submit')}
        onClose={onClose}>
        <DateTimeField name="from" mode="date" label={t('dates.from')} />
        <DateTimeField name="to" mode="date" label={t('dates.to')} />
        <TextField name="reason" label={t('cancel.reason')} />
      </FormSheet>
    </Formik>
  );
}
