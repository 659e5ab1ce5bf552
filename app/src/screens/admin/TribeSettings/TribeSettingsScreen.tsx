import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../components/basics/IconDisc';
import {AskBeforeDiscarding} from '../../../components/form/AskBeforeDiscarding';
import {FormError} from '../../../components/form/FormError';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {Rows} from '../../../components/layout/Rows';
import {Screen} from '../../../components/layout/Screen';
import {showToast} from '../../../components/overlays/toast';
import {submitWith} from '../../../hooks/submitWith';
import {useEdits} from '../../../hooks/useEdits';
import {useTribe} from '../../../hooks/useMe';
import {changeTribe} from '../../../services/tribes.api';
import {zonePlace} from '../../../utils/format';
import {LockedScreen} from '../../../widgets/admin/LockedScreen';
import {useFrame} from '../../../widgets/frame/useFrame';
import {OwnershipCard} from '../../../widgets/leaving/OwnershipCard';
import {TribeFields, tribeSchema} from '../../../widgets/tribes/tribeForm';

function TribeDetails({
  tribe: {id, name, disciplines},
}: {
  tribe: MyTribe;
}): ReactElement {
  const {t} = useTranslation(['tribes', 'common']);
  const navigation = useNavigation();
  const [opened, changesIn] = useEdits({name, disciplines});
  return (
    <Formik
      initialValues={opened}
      validationSchema={tribeSchema}
      onSubmit={submitWith(values => changeTribe(id, changesIn(values)), {
        onSuccess() {
          showToast(t('settings.saved'));
          navigation.goBack();
        },
      })}>
      <Card>
        <TribeFields />
        <AskBeforeDiscarding />
        <FormError />
        <SubmitButton label={t('common:save')} />
      </Card>
    </Formik>
  );
}

export function TribeSettingsScreen({
  route,
}: StaticScreenProps<{tribeId: string}>): ReactElement {
  const {t} = useTranslation(['tribes', 'plans']);
  const navigation = useNavigation();
  const frame = useFrame(t('settings.title'));
  const tribe = useTribe(route.params.tribeId);

  if (tribe?.role !== 'owner') {
    return <LockedScreen frame={frame} title={t('settings.ownerOnly')} />;
  }

  return (
    <Screen key={tribe.id} {...frame}>
      <TribeDetails tribe={tribe} />
      <Card>
        <Rows>
          <ListRow
            leading={<IconDisc icon="crown-outline" tint="warning" />}
            title={t('plans:title')}
            subtitle={t(`plans:names.${tribe.plan}`)}
            onPress={() => navigation.navigate('Plan')}
          />
          <ListRow
            leading={<IconDisc icon="clock-outline" />}
            title={t('fields.timezone')}
            subtitle={t('settings.zone', {place: zonePlace(tribe.timezone)})}
          />
        </Rows>
      </Card>
      <OwnershipCard tribe={tribe} />
    </Screen>
  );
}
