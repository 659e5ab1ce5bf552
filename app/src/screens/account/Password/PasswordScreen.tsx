import {limits, MAGIC_LINK_MINUTES} from '@group-fitness/domain/limits';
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
import {showToast} from '../../../components/overlays/toast';
import {useSignedIn} from '../../../core/signedIn';
import {submitWith} from '../../../hooks/submitWith';
import {useMe} from '../../../hooks/useMe';
import {setPassword} from '../../../services/accounts.api';
import {commonText} from '../../../utils/commonText';
import {passwordRule} from '../../../utils/fieldRules';
import {useFrame} from '../../../widgets/frame/useFrame';

const newOnly = object({password: passwordRule()});
const withCurrent = newOnly.shape({
  currentPassword: string().required(() => commonText()('invalid.required')),
});

function PasswordForm({asksCurrent}: {asksCurrent: boolean}): ReactElement {
  const {t} = useTranslation('accounts');
  const navigation = useNavigation();
  const frame = useFrame(t(asksCurrent ? 'password.change' : 'password.set'));
  const wasErased = useSignedIn(
    ({passwordOffer}) => passwordOffer === 'erased',
  );
  const {hasPassword} = useMe();
  // The link that stood in for the current password is too long ago.
  const [tooLate, setTooLate] = useState(false);

  if (tooLate)
    return (
      <Screen {...frame}>
        <Card>
          <EmptyState
            icon="clock-alert-outline"
            tint="warning"
            title={t('password.tooLate')}
            message={t('password.tooLateHint', {minutes: MAGIC_LINK_MINUTES})}
            action={{
              label: t('magicLink.askAgain'),
              onPress: () => navigation.navigate('ForgotPassword'),
            }}
          />
        </Card>
      </Screen>
    );

  return (
    <Screen {...frame}>
      <Formik
        initialValues={{currentPassword: '', password: ''}}
        validationSchema={asksCurrent ? withCurrent : newOnly}
        onSubmit={submitWith(
          values =>
            setPassword(asksCurrent ? values : {password: values.password}),
          {
            fieldOf: {wrong_password: 'currentPassword'},
            onRefusal: asksCurrent
              ? {}
              : {invalid_input: () => setTooLate(true)},
            onSuccess() {
              showToast(t('password.saved'));
              navigation.goBack();
            },
          },
        )}>
        <Card title={t('password.choose')} subtitle={t('password.hint')}>
          {wasErased && !hasPassword && (
            <Banner
              tint="warning"
              title={t('password.erased')}
              message={t('password.erasedHint')}
            />
          )}
          {asksCurrent && (
            <TextField
              name="currentPassword"
              kind="password"
              label={t('fields.currentPassword')}
            />
          )}
          <TextField
            name="password"
            kind="newPassword"
            label={t('fields.newPassword')}
            hint={t('fields.passwordHint', {min: limits.password.min})}
            submits
          />
          <FormError />
          <SubmitButton label={t('password.action')} />
          <Button
            variant="text"
            label={t(asksCurrent ? 'signIn.forgot' : 'password.skip')}
            onPress={() =>
              asksCurrent
                ? navigation.navigate('ForgotPassword')
                : navigation.goBack()
            }
          />
        </Card>
      </Formik>
    </Screen>
  );
}

export function ChangePasswordScreen(): ReactElement {
  return <PasswordForm asksCurrent={useMe().hasPassword} />;
}

/** Offered just after a magic link, which stands in for the current password. */
export function NewPasswordScreen(): ReactElement {
  return <PasswordForm asksCurrent={false} />;
}
