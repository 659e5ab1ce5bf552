import {limits} from '@group-fitness/domain/limits';
import {useNavigation} from '@react-navigation/native';
import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button} from '../../../components/controls/Button';
import {FormError} from '../../../components/form/FormError';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {AuthScreen} from '../../../components/layout/AuthScreen';
import {Banner} from '../../../components/layout/Banner';
import {useKeptLink} from '../../../core/keptLink';
import {useTypedEmail} from '../../../core/typedEmail';
import {submitWith} from '../../../hooks/submitWith';
import {openAccount} from '../../../services/accounts.api';
import {signIn} from '../../../services/signIn';
import {emailRule, passwordRule} from '../../../utils/fieldRules';
import {
  BirthdayAndGoalFields,
  blankNewcomer,
  newcomerRules,
  toNewcomer,
} from '../../../widgets/account/newcomer';
import {openPrivacyPage} from '../../../widgets/account/openPrivacyPage';

const schema = object({
  ...newcomerRules,
  email: emailRule(),
  password: passwordRule(),
});

export function SignUpScreen(): ReactElement {
  const {t} = useTranslation('accounts');
  const navigation = useNavigation();
  const {link} = useKeptLink();
  const typedEmail = useTypedEmail();
  const back = (): void => navigation.goBack();

  return (
    <Formik
      initialValues={{...blankNewcomer, email: typedEmail, password: ''}}
      validationSchema={schema}
      onSubmit={submitWith(
        ({email, password, ...person}) =>
          openAccount({email, password, ...toNewcomer(person)}),
        {
          fieldOf: {email_taken: 'email'},
          onSuccess: signIn,
        },
      )}>
      <AuthScreen
        title={t('signUp.title')}
        onBack={back}
        footer={
          <Button variant="text" label={t('signUp.toSignIn')} onPress={back} />
        }>
        {link?.isInvitation && (
          <Banner icon="account-group" message={t('invited')} />
        )}
        <TextField name="name" kind="name" label={t('fields.name')} />
        <TextField name="email" kind="email" label={t('fields.email')} />
        <TextField
          name="password"
          kind="newPassword"
          label={t('fields.password')}
          hint={t('fields.passwordHint', {min: limits.password.min})}
        />
        <BirthdayAndGoalFields />
        <FormError />
        <SubmitButton label={t('signUp.action')} />
        <Button
          variant="text"
          label={t('signUp.privacy')}
          onPress={openPrivacyPage}
        />
      </AuthScreen>
    </Formik>
  );
}
