import {MAGIC_LINK_MINUTES} from '@group-fitness/domain/limits';
import {tidyEmail} from '@group-fitness/domain/text';
import {useNavigation} from '@react-navigation/native';
import {Formik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {FormError} from '../../../components/form/FormError';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {AuthScreen} from '../../../components/layout/AuthScreen';
import {Banner} from '../../../components/layout/Banner';
import {queryClient} from '../../../core/queryClient';
import {useTypedEmail} from '../../../core/typedEmail';
import {submitWith} from '../../../hooks/submitWith';
import {useRead} from '../../../hooks/useRead';
import {
  askForMagicLink,
  meQuery,
  serverQuery,
} from '../../../services/accounts.api';
import {emailRule} from '../../../utils/fieldRules';

const schema = object({email: emailRule()});

function AskForLink({purpose}: {purpose: 'signIn' | 'reset'}): ReactElement {
  const {t} = useTranslation('accounts');
  const navigation = useNavigation();
  const typedEmail = useTypedEmail();
  const server = useRead(serverQuery);
  const [sent, setSent] = useState<{email: string; mailConfigured: boolean}>();
  const hasMail = (sent ?? server.data)?.mailConfigured ?? true;

  return (
    <Formik
      initialValues={{
        email: queryClient.getQueryData(meQuery.queryKey)?.email ?? typedEmail,
      }}
      validationSchema={schema}
      onSubmit={submitWith(async ({email}) => {
        setSent(undefined);
        const reply = await askForMagicLink({
          email,
          resetPassword: purpose === 'reset',
        });
        setSent({...reply, email: tidyEmail(email)});
      })}>
      <AuthScreen
        title={t(`askForLink.${purpose}.title`)}
        subtitle={t(`askForLink.${purpose}.subtitle`)}
        onBack={() => navigation.goBack()}>
        <TextField
          name="email"
          kind="email"
          label={t('fields.email')}
          submits
        />
        {!hasMail && (
          <Banner
            tint="warning"
            title={sent && t('askForLink.notSent')}
            message={t('askForLink.noMail')}
          />
        )}
        {hasMail && sent && (
          <Banner
            tint="success"
            title={t('askForLink.sent')}
            message={t('askForLink.sentHint', {
              email: sent.email,
              minutes: MAGIC_LINK_MINUTES,
            })}
          />
        )}
        <FormError />
        <SubmitButton
          variant={sent ? 'outline' : 'primary'}
          label={t(sent ? 'askForLink.again' : 'askForLink.action')}
        />
      </AuthScreen>
    </Formik>
  );
}

export function EmailLinkScreen(): ReactElement {
  return <AskForLink purpose="signIn" />;
}

export function ForgotPasswordScreen(): ReactElement {
  return <AskForLink purpose="reset" />;
}
