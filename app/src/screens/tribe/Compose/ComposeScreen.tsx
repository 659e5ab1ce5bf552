import {communityLimits} from '@group-fitness/domain/community';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Formik} from 'formik';
import type {ReactElement, ReactNode} from 'react';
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
import {useMe} from '../../../hooks/useMe';
import {useOnce} from '../../../hooks/useOnce';
import {usePagedRead} from '../../../hooks/useRead';
import {
  requestsQuery,
  sendMessage,
  type MessageKind,
} from '../../../services/community.api';
import {itemsOf} from '../../../services/reads';
import {textRule} from '../../../utils/fieldRules';
import {mayWriteIn} from '../../../widgets/admin/adminTabs';
import {LockedScreen} from '../../../widgets/admin/LockedScreen';
import {useFrame} from '../../../widgets/frame/useFrame';
import {Quote} from '../../../widgets/messages/Quote';

/** Read from the list, because a route's params end up in the browser's history. */
function QuotedRequest({
  tribeId,
  id,
}: {
  tribeId: string;
  id: string;
}): ReactNode {
  const requests = itemsOf(usePagedRead(requestsQuery(tribeId)).data);
  const request = requests?.find(each => each.id === id);
  return request && <Quote text={request.body} />;
}

export function ComposeScreen({
  route,
}: StaticScreenProps<{
  kind: MessageKind;
  id: string;
  to: string;
  /** For an answer: the tribe that the request was sent to. */
  tribeId?: string;
}>): ReactElement {
  const {kind, id, to, tribeId} = route.params;
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const once = useOnce();

  const frame = useFrame(t([`compose.${kind}.title`, 'messages.title']));
  const {tribes} = useMe();
  const mayWrite =
    kind === 'request'
      ? tribes.some(tribe => tribe.id === id)
      : ['answer', 'message'].includes(kind) &&
        tribes.some(tribe => mayWriteIn(tribe, 'community'));
  if (!mayWrite) return <LockedScreen frame={frame} />;

  return (
    <Screen {...frame}>
      <Formik
        initialValues={{body: ''}}
        validationSchema={object({body: textRule(communityLimits.message)})}
        onSubmit={submitWith(
          ({body}: {body: string}) =>
            once(messageId => sendMessage(kind, id, messageId, body)),
          {
            onSuccess() {
              showToast(t(`compose.${kind}.sent`));
              navigation.goBack();
            },
          },
        )}>
        <Card
          title={t('messages.to', {name: to})}
          subtitle={t(`compose.${kind}.hint`)}>
          {!!tribeId && <QuotedRequest tribeId={tribeId} id={id} />}
          <TextField name="body" multiline label={t(`compose.${kind}.label`)} />
          <AskBeforeDiscarding />
          <FormError />
          <SubmitButton label={t('compose.send')} />
        </Card>
      </Formik>
    </Screen>
  );
}
