import {useNavigation} from '@react-navigation/native';
import {Formik} from 'formik';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {Stack} from '../../../components/basics/Stack';
import {Button} from '../../../components/controls/Button';
import {FormError} from '../../../components/form/FormError';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {AuthScreen} from '../../../components/layout/AuthScreen';
import {useTypedEmail} from '../../../core/typedEmail';
import {submitWith} from '../../../hooks/submitWith';
import {checkPassword} from '../../../services/accounts.api';
import {signIn} from '../../../services/signIn';
import {commonText} from '../../../utils/commonText';
import {emailRule} from '../../../utils/fieldRules';
import {SignInNotices} from './SignInNotices';

const schema = object({
  email: emailRule(),
  password: string().required(() => commonText()('invalid.required')),
});

export function SignInScreen(): ReactElement {
  const {t} = useTranslation('accounts');
  const navigation = useNavigation();
  useEffect(() => () => useTypedEmail.setState(''), []);
  const open = (
    screen: 'SignUp' | 'EmailLink' | 'ForgotPassword',
    email: string,
  ): void => {
    useTypedEmail.setState(email);
    navigation.navigate(screen);
  };

  return (
    <Formik
      initialValues={{email: '', password: ''}}
      validationSchema={schema}
      onSubmit={submitWith(values => checkPassword(values), {
        onSuccess: signIn,
      })}>
      {({values: {email}}) => (
        <AuthScreen
          title={t('signIn.title')}
          subtitle={t('signIn.subtitle')}
          footer={
            <Button
              variant="outline"
              label={t('signIn.toSignUp')}
              onPress={() => open('SignUp', email)}
            />
          }>
          <SignInNotices />
          <TextField name="email" kind="email" label={t('fields.email')} />
          <TextField
            name="password"
            kind="password"
            label={t('fields.password')}
            submits
          />
          <FormError />
          <SubmitButton label={t('signIn.action')} />
          <Stack gap="xs">
            <Button
              variant="text"
              label={t('signIn.byLink')}
              onPress={() => open('EmailLink', email)}
            />
            <Button
              variant="text"
              label={t('signIn.forgot')}
              onPress={() => open('ForgotPassword', email)}
            />
          </Stack>
        </AuthScreen>
      )}
    </Formik>
  );
}
