import {CODE_LENGTH, codesIn} from '@group-fitness/domain/codes';
import type {StaticScreenProps} from '@react-navigation/native';
import {Formik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {FormError} from '../../../components/form/FormError';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {Card} from '../../../components/layout/Card';
import {Screen} from '../../../components/layout/Screen';
import {i18n} from '../../../core/i18n';
import {submitWith} from '../../../hooks/submitWith';
import {useOnce} from '../../../hooks/useOnce';
import type {Reply} from '../../../services/http';
import {joinTribe} from '../../../services/tribes.api';
import {useFrame} from '../../../widgets/frame/useFrame';
import {JoinOutcome} from './JoinOutcome';

/** `ref` is "1" in the owner's referral link. */
type Invitation = {code?: string; ref?: string};

const schema = object({
  code: string().test(
    'length',
    () => i18n.t('tribes:join.wrongLength', {length: CODE_LENGTH}),
    (typed = '') => codesIn(typed)[0].length >= CODE_LENGTH,
  ),
});

function JoinCard({
  invitation: {code: invitedCode = '', ref},
}: {
  invitation: Invitation;
}): ReactElement {
  const {t} = useTranslation('tribes');
  const [membership, setMembership] = useState<Reply<'POST /tribes/join'>>();
  const once = useOnce();

  if (membership) {
    return (
      <Card>
        <JoinOutcome membership={membership} />
      </Card>
    );
  }

  return (
    <Formik
      initialValues={{code: invitedCode}}
      validationSchema={schema}
      onSubmit={submitWith(
        ({code}) =>
          once(id =>
            joinTribe(id, {
              code,
              referral:
                ref === '1' && codesIn(code)[0] === codesIn(invitedCode)[0],
            }),
          ),
        {
          fieldOf: {code_not_found: 'code', tribe_full: 'code'},
          onSuccess: joined => setMembership(joined),
        },
      )}>
      <Card
        title={t(invitedCode ? 'join.invited' : 'join.heading')}
        subtitle={
          invitedCode
            ? t('join.invitedHint')
            : t('join.hint', {length: CODE_LENGTH})
        }>
        <TextField
          name="code"
          kind="code"
          label={t('join.code')}
          autoFocus={!invitedCode}
          submits
        />
        <FormError />
        <SubmitButton label={t('join.action')} />
      </Card>
    </Formik>
  );
}

export function JoinTribeScreen({
  route: {params = {}},
}: StaticScreenProps<Invitation | undefined>): ReactElement {
  const {t} = useTranslation('tribes');
  return (
    <Screen {...useFrame(t('join.title'))}>
      <JoinCard key={params.code} invitation={params} />
    </Screen>
  );
}
