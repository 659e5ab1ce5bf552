import {MAGIC_LINK_MINUTES} from '@group-fitness/domain/limits';
import {tidyEmail} from '@group-fitness/domain/text';
import {useNavigation} from '@react-navigation/native';
import {Formik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {Button} from '../../../components/controls/Button';
import {FormError} from '../../../components/form/FormError';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {Banner} from '../../../components/layout/Banner';
import {Card} from '../../../components/layout/Card';
import {EmptyState} from '../../../components/layout/EmptyState';
import {Screen} from '../../../components/layout/Screen';
import {keepLink} from '../../../core/keptLink';
import {submitWith} from '../../../hooks/submitWith';
import {useMe} from '../../../hooks/useMe';
import {useOnce} from '../../../hooks/useOnce';
import {useRead} from '../../../hooks/useRead';
import {useWrite} from '../../../hooks/useWrite';
import {
  askForMagicLink,
  changeEmail,
  serverQuery,
} from '../../../services/accounts.api';
import {codeText} from '../../../utils/apiError';
import {commonText} from '../../../utils/commonText';
import {emailRule} from '../../../utils/fieldRules';
import {useFrame} from '../../../widgets/frame/useFrame';

/** Shows that the account is mine when it has no password to ask for. */
function FreshLink(): ReactElement {
  const {t} = useTranslation('accounts');
  const {email} = useMe();
  const ask = useWrite(() => askForMagicLink({email}), {
    onSuccess: () => keepLink({path: '/change-email', isInvitation: false}),
  });
  const sent = ask.data?.mailConfigured
    ? t('askForLink.sentHint', {email, minutes: MAGIC_LINK_MINUTES})
    : t('askForLink.noMail');

  return (
    <>
      <Banner
        tint={ask.data?.mailConfigured ? 'success' : 'warning'}
        message={ask.data ? sent : codeText('fresh_link_needed')}
      />
      <Button
        variant="outline"
        label={t('signIn.byLink')}
        busy={ask.isPending}
        onPress={() => ask.mutate()}
      />
    </>
  );
}

export function ChangeEmailScreen(): ReactElement {
  const {t} = useTranslation('accounts');
  const navigation = useNavigation();
  const me = useMe();
  const hasMail = useRead(serverQuery).data?.mailConfigured ?? true;
  const once = useOnce();
  const [sentTo, setSentTo] = useState<string>();
  const [needsLink, setNeedsLink] = useState(false);
  const schema = object({
    email: emailRule().test(
      'new',
      t('changeEmail.same'),
      (typed = '') => tidyEmail(typed) !== me.email,
    ),
    currentPassword: me.hasPassword
      ? string().required(() => commonText()('invalid.required'))
      : string(),
  });

  return (
    <Screen {...useFrame(t('changeEmail.title'))}>
      {sentTo ? (
        <Card>
          <EmptyState
            icon="email-fast-outline"
            tint={hasMail ? 'success' : 'warning'}
            title={t(hasMail ? 'askForLink.sent' : 'askForLink.notSent')}
            message={
              hasMail
                ? t('changeEmail.sentHint', {email: sentTo})
                : t('askForLink.noMail')
            }
            action={{
              label: t('confirm.carryOn'),
              variant: 'outline',
              onPress: () => navigation.goBack(),
            }}
          />
        </Card>
      ) : (
        <Formik
          initialValues={{email: '', currentPassword: ''}}
          validationSchema={schema}
          onSubmit={submitWith(
            async values => {
              await once(id => changeEmail(id, values));
              setSentTo(tidyEmail(values.email));
            },
            {
              fieldOf: {
                wrong_password: 'currentPassword',
                email_taken: 'email',
              },
              onRefusal: {fresh_link_needed: () => setNeedsLink(true)},
            },
          )}>
          <Card
            title={t('changeEmail.heading')}
            subtitle={t('changeEmail.hint', {email: me.email})}>
            <TextField
              name="email"
              kind="email"
              label={t('fields.newEmail')}
              submits={!me.hasPassword}
            />
            {me.hasPassword && (
              <TextField
                name="currentPassword"
                kind="password"
                label={t('fields.currentPassword')}
                submits
              />
            )}
            <FormError />
            {needsLink ? (
              <FreshLink />
            ) : (
              <SubmitButton label={t('askForLink.action')} />
            )}
            {me.hasPassword && (
              <Button
                variant="text"
                label={t('signIn.forgot')}
                onPress={() => navigation.navigate('ForgotPassword')}
              />
            )}
          </Card>
        </Formik>
      )}
    </Screen>
  );
}
