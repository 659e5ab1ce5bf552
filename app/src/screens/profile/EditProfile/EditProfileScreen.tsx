import {useNavigation} from '@react-navigation/native';
import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {AskBeforeDiscarding} from '../../../components/form/AskBeforeDiscarding';
import {FormError} from '../../../components/form/FormError';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {Card} from '../../../components/layout/Card';
import {Screen} from '../../../components/layout/Screen';
import {showToast} from '../../../components/overlays/toast';
import {submitWith} from '../../../hooks/submitWith';
import {useEdits} from '../../../hooks/useEdits';
import {useMe} from '../../../hooks/useMe';
import {changeMe} from '../../../services/accounts.api';
import {BirthdayField, newcomerRules} from '../../../widgets/account/newcomer';
import {useFrame} from '../../../widgets/frame/useFrame';
import {AvatarCard} from './AvatarCard';

const schema = object(newcomerRules);

export function EditProfileScreen(): ReactElement {
  const {t} = useTranslation(['publicProfile', 'accounts', 'common']);
  const navigation = useNavigation();
  const me = useMe();
  const [opened, changesIn] = useEdits({
    name: me.name,
    birthday: me.birthday ?? '',
  });

  return (
    <Screen {...useFrame(t('edit.title'))}>
      <AvatarCard />
      <Formik
        initialValues={opened}
        validationSchema={schema}
        onSubmit={submitWith(
          values => {
            const {name, birthday} = changesIn(values);
            return changeMe({
              name,
              birthday: birthday === '' ? null : birthday,
            });
          },
          {
            onSuccess() {
              showToast(t('edit.saved'));
              navigation.goBack();
            },
          },
        )}>
        <Card>
          <TextField
            name="name"
            kind="name"
            label={t('accounts:fields.name')}
          />
          <BirthdayField />
          <AskBeforeDiscarding />
          <FormError />
          <SubmitButton label={t('common:save')} />
        </Card>
      </Formik>
    </Screen>
  );
}
