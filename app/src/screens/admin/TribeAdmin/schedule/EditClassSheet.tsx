import type {
  ClassSession,
  SeriesScope,
} from '@group-fitness/domain/api/schedule';
import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../../components/basics/Text';
import {ChoiceField} from '../../../../components/form/ChoiceField';
import {FormSheet} from '../../../../components/form/FormSheet';
import {showToast} from '../../../../components/overlays/toast';
import {submitWith} from '../../../../hooks/submitWith';
import {useEdits} from '../../../../hooks/useEdits';
import {changeClass} from '../../../../services/schedule.api';
import {zonePlace} from '../../../../utils/format';
import {ClassFields} from './ClassFields';
import {classSchema, detailsOf, valuesOf} from './classForm';
import {useScopes} from './useScopes';

interface Props {
  session: ClassSession;
  disciplines: string[];
  onSaved: (session: ClassSession) => void;
  onClose: () => void;
}

export function EditClassSheet({
  session,
  disciplines,
  onSaved,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const scopes = useScopes();
  const before = valuesOf(session);
  const [, changesIn] = useEdits(detailsOf(before));
  return (
    <Formik<typeof before & {scope: SeriesScope}>
      initialValues={{...before, scope: 'this'}}
      validationSchema={classSchema}
      onSubmit={submitWith(
        values =>
          changeClass(session.id, {
            ...changesIn(detailsOf(values)),
            scope: values.scope,
          }),
        {
          fieldOf: {localStart: 'date'},
          onSuccess(saved) {
            onSaved(saved);
            showToast(t('form.saved'));
          },
        },
      )}>
      <FormSheet
        title={t('form.editTitle')}
        subtitle={t('form.zone', {place: zonePlace(session.timezone)})}
        submitLabel={t('form.save')}
        onClose={onClose}>
        <ClassFields
          fixed={session.checkedInCount > 0}
          disciplines={disciplines}
        />
        {session.seriesId && (
          <ChoiceField name="scope" label={t('scope.label')} options={scopes} />
        )}
        <Text variant="caption">{t('form.tellsPeople')}</Text>
      </FormSheet>
    </Formik>
  );
}
