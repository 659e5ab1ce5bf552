import type {Fee} from '@group-fitness/domain/api/fees';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {inputOfFee} from '@group-fitness/domain/fees';
import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../components/form/FormSheet';
import {showToast} from '../../components/overlays/toast';
import {submitWith} from '../../hooks/submitWith';
import {useEdits} from '../../hooks/useEdits';
import {changeFee} from '../../services/fees.api';
import {DeleteFeeButton} from './feeButtons';
import {FeeFields} from './FeeFields';
import {feeSchema, payerName} from './feeForm';

interface Props {
  tribe: MyTribe;
  fee: Fee;
  onClose: () => void;
}

export function EditFeeSheet({tribe, fee, onClose}: Props): ReactElement {
  const {t} = useTranslation(['fees', 'common']);
  const [opened, changesIn] = useEdits(inputOfFee(fee));
  return (
    <Formik
      initialValues={opened}
      validationSchema={feeSchema}
      onSubmit={submitWith(values => changeFee(fee.id, changesIn(values)), {
        onSuccess() {
          onClose();
          showToast(t('saved'));
        },
      })}>
      <FormSheet
        title={t('edit')}
        subtitle={payerName(fee)}
        submitLabel={t('common:save')}
        footer={<DeleteFeeButton fee={fee} onDeleted={onClose} />}
        onClose={onClose}>
        <FeeFields timezone={tribe.timezone} month={opened.period} />
      </FormSheet>
    </Formik>
  );
}
