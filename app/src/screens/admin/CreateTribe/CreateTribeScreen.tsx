import {planIncludes} from '@group-fitness/domain/plans';
import {deviceZone} from '@group-fitness/domain/time';
import {StackActions, useNavigation} from '@react-navigation/native';
import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AskBeforeDiscarding} from '../../../components/form/AskBeforeDiscarding';
import {FormError} from '../../../components/form/FormError';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TimeZoneField} from '../../../components/form/TimeZoneField';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/layout/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {submitWith} from '../../../hooks/submitWith';
import {useMe} from '../../../hooks/useMe';
import {useOnce} from '../../../hooks/useOnce';
import {createTribe} from '../../../services/tribes.api';
import {useFrame} from '../../../widgets/frame/useFrame';
import {TribeFields, tribeSchema} from '../../../widgets/tribes/tribeForm';

export function CreateTribeScreen(): ReactElement {
  const {t} = useTranslation('tribes');
  const navigation = useNavigation();
  const {plan, tribes} = useMe();
  const once = useOnce();
  const needsPlan =
    tribes.some(({role}) => role === 'owner') &&
    !planIncludes(plan, 'moreTribes');

  return (
    <Screen {...useFrame(t('create.title'))}>
      <Formik
        initialValues={{
          name: '',
          disciplines: [] as string[],
          timezone: deviceZone(),
        }}
        validationSchema={tribeSchema}
        onSubmit={submitWith(values => once(id => createTribe(id, values)), {
          // The card that points to the plans takes the form's place.
          onRefusal: {plan_required: () => undefined},
          onSuccess: ({id}) =>
            navigation.dispatch(
              StackActions.replace('TribeAdmin', {tribeId: id, tab: 'members'}),
            ),
        })}>
        {({isSubmitting}) =>
          // The tribe that is being created must not count as the one too many.
          needsPlan && !isSubmitting ? (
            <Card>
              <EmptyState
                icon="crown-outline"
                title={t('create.needsPlan')}
                message={t('create.needsPlanHint')}
                action={{
                  label: t('seePlans'),
                  onPress: () => navigation.navigate('Plan'),
                }}
              />
            </Card>
          ) : (
            <Card title={t('create.heading')} subtitle={t('create.hint')}>
              <TribeFields />
              <TimeZoneField
                name="timezone"
                label={t('fields.timezone')}
                hint={t('fields.timezoneHint')}
              />
              <AskBeforeDiscarding />
              <FormError />
              <SubmitButton label={t('create.action')} />
            </Card>
          )
        }
      </Formik>
    </Screen>
  );
}
