import {TOKEN_PREFIXES} from '@group-fitness/domain/links';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Formik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button} from '../../../components/controls/Button';
import {FormError} from '../../../components/form/FormError';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {AuthScreen} from '../../../components/layout/AuthScreen';
import {Banner} from '../../../components/layout/Banner';
import {useSignedIn} from '../../../core/signedIn';
import {submitWith} from '../../../hooks/submitWith';
import {redeemMagicLink} from '../../../services/accounts.api';
import {signIn} from '../../../services/signIn';
import {codeText} from '../../../utils/apiError';
import {
  BirthdayAndGoalFields,
  blankNewcomer,
  newcomerRules,
  toNewcomer,
} from '../../../widgets/account/newcomer';

const schema = object(newcomerRules);

/** Nothing is redeemed before a press, because mail scanners open links too. */
function Landing({token}: {token: string}): ReactElement {
  const {t} = useTranslation('accounts');
  const navigation = useNavigation();
  const signedIn = useSignedIn(({account}) => account !== null);
  const [step, setStep] = useState<'press' | 'newcomer' | 'expired'>('press');
  const isNew = step === 'newcomer';
  const back = (): void => navigation.goBack();

  if (step === 'expired') {
    return (
      <AuthScreen
        title={t('magicLink.expired')}
        subtitle={codeText('link_expired')}
        onBack={back}>
        <Button
          label={t('magicLink.askAgain')}
          onPress={() =>
            navigation.navigate(
              signedIn || token.startsWith(TOKEN_PREFIXES.resetPassword)
                ? 'ForgotPassword'
                : 'EmailLink',
            )
          }
        />
      </AuthScreen>
    );
  }

  return (
    <Formik
      key={step}
      initialValues={blankNewcomer}
      validationSchema={isNew ? schema : undefined}
      onSubmit={submitWith(
        person =>
          redeemMagicLink({
            token,
            newcomer: isNew ? toNewcomer(person) : undefined,
          }),
        {
          onSuccess: signIn,
          onRefusal: {
            name_required: () => setStep('newcomer'),
            link_expired: () => setStep('expired'),
          },
        },
      )}>
      <AuthScreen
        title={t(isNew ? 'magicLink.newTitle' : 'magicLink.title')}
        subtitle={t(isNew ? 'magicLink.newSubtitle' : 'magicLink.subtitle')}
        onBack={back}>
        {signedIn && (
          <Banner tint="warning" message={t('magicLink.replaces')} />
        )}
        {isNew && (
          <TextField name="name" kind="name" label={t('fields.name')} />
        )}
        {isNew && <BirthdayAndGoalFields />}
        <FormError />
        <SubmitButton label={t(isNew ? 'signUp.action' : 'magicLink.action')} />
      </AuthScreen>
    </Formik>
  );
}

export function MagicLinkScreen({
  route: {params},
}: StaticScreenProps<{token: string}>): ReactElement {
  return <Landing key={params.token} token={params.token} />;
}
