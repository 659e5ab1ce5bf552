import {
  communityLimits,
  LONGEST_POLL_DAYS,
} from '@group-fitness/domain/community';
import {addDays} from '@group-fitness/domain/dates';
import {localDate} from '@group-fitness/domain/time';
import {useNavigation, type StaticScreenProps} from '@react-navigation/native';
import {Formik} from 'formik';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {array, object} from 'yup';
import {Button} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {AskBeforeDiscarding} from '../../../components/form/AskBeforeDiscarding';
import {DateTimeField} from '../../../components/form/DateTimeField';
import {FormError} from '../../../components/form/FormError';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {Card} from '../../../components/layout/Card';
import {Screen} from '../../../components/layout/Screen';
import {showToast} from '../../../components/overlays/toast';
import {serverNow} from '../../../core/serverClock';
import {submitWith} from '../../../hooks/submitWith';
import {useTribe} from '../../../hooks/useMe';
import {useOnce} from '../../../hooks/useOnce';
import {startPoll} from '../../../services/community.api';
import {dateRule, textRule, timeRule} from '../../../utils/fieldRules';
import {mayWriteIn} from '../../../widgets/admin/adminTabs';
import {LockedScreen} from '../../../widgets/admin/LockedScreen';
import {useFrame} from '../../../widgets/frame/useFrame';

const {question, option, options: optionCount} = communityLimits;

interface Values {
  question: string;
  /** Not named `options`, so that the server's word on the list shows under the form. */
  choices: string[];
  date: string;
  time: string;
}

export function NewPollScreen({
  route,
}: StaticScreenProps<{tribeId: string}>): ReactElement {
  const {tribeId} = route.params;
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const once = useOnce();
  const frame = useFrame(t('polls.new'));
  const tribe = useTribe(tribeId);
  if (!tribe || !mayWriteIn(tribe, 'community'))
    return <LockedScreen frame={frame} />;

  const today = localDate(serverNow(), tribe.timezone);
  const days = {min: today, max: addDays(today, LONGEST_POLL_DAYS - 1)};

  return (
    <Screen {...frame}>
      <Formik<Values>
        initialValues={{
          question: '',
          choices: ['', ''],
          date: addDays(today, 3),
          time: '20:00',
        }}
        validationSchema={object({
          question: textRule(question),
          choices: array(textRule(option)),
          date: dateRule(days),
          time: timeRule(),
        })}
        onSubmit={submitWith(
          ({date, time, choices, ...poll}: Values) =>
            once(id =>
              startPoll(tribeId, id, {
                ...poll,
                options: choices,
                localClose: `${date}T${time}`,
              }),
            ),
          {
            fieldOf: {localClose: 'time'},
            onSuccess() {
              showToast(t('polls.started'));
              navigation.goBack();
            },
          },
        )}>
        {({values: {choices}, setFieldValue}) => (
          <Card>
            <TextField name="question" label={t('polls.question')} />
            {choices.map((_, index) => (
              <TextField
                key={index}
                name={`choices.${index}`}
                label={t('polls.option', {number: index + 1})}
              />
            ))}

            <ButtonRow>
              {choices.length < optionCount.max && (
                <Button
                  size="small"
                  variant="outline"
                  label={t('polls.addOption')}
                  onPress={() => setFieldValue('choices', [...choices, ''])}
                />
              )}
              {choices.length > optionCount.min && (
                <Button
                  size="small"
                  variant="text"
                  label={t('polls.removeOption')}
                  onPress={() => setFieldValue('choices', choices.slice(0, -1))}
                />
              )}
            </ButtonRow>
            <DateTimeField
              name="date"
              mode="date"
              label={t('polls.closingDate')}
              {...days}
            />
            <DateTimeField
              name="time"
              mode="time"
              label={t('polls.closingTime')}
            />
            <AskBeforeDiscarding />
            <FormError />
            <SubmitButton label={t('polls.start')} />
          </Card>
        )}
      </Formik>
    </Screen>
  );
}
