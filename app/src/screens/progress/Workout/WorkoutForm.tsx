import type {Workout} from '@group-fitness/domain/api/progress';
import {limits} from '@group-fitness/domain/limits';
import {disciplineKey, tidyLine} from '@group-fitness/domain/text';
import {localDate, toIso} from '@group-fitness/domain/time';
import {WORKOUT_MINUTES, workoutDates} from '@group-fitness/domain/workouts';
import {useNavigation} from '@react-navigation/native';
import {Formik} from 'formik';
import {useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {lazy, object, string} from 'yup';
import {AskBeforeDiscarding} from '../../../components/form/AskBeforeDiscarding';
import {ChoiceField} from '../../../components/form/ChoiceField';
import {DisciplineField} from '../../../components/form/DisciplineField';
import {FormError} from '../../../components/form/FormError';
import {SubmitButton} from '../../../components/form/SubmitButton';
import {TextField} from '../../../components/form/TextField';
import {useCommonDisciplines} from '../../../components/form/useCommonDisciplines';
import {Card} from '../../../components/layout/Card';
import {showToast} from '../../../components/overlays/toast';
import {serverNow} from '../../../core/serverClock';
import {newId} from '../../../device/newId';
import {submitWith} from '../../../hooks/submitWith';
import {useMe} from '../../../hooks/useMe';
import {useNow} from '../../../hooks/useNow';
import {useProgress} from '../../../hooks/useProgress';
import {enqueue} from '../../../services/queue/queue';
import {choiceRule, textRule, wholeNumberRule} from '../../../utils/fieldRules';
import {dayLabel} from '../../../utils/format';

const USUAL_MINUTES = 45;
const SUGGESTIONS = 8;

/** My own latest disciplines first, then common ones. */
function useSuggestions(): string[] {
  const {t} = useTranslation('progress');
  const mine = (useProgress().data?.recent.entries ?? [])
    .filter(({kind}) => kind === 'workout')
    .map(({discipline}) => discipline)
    .reverse();
  const all = [
    ...mine,
    t('workout.running'),
    t('workout.walking'),
    t('workout.strength'),
    ...useCommonDisciplines().reverse(),
  ];
  const keys = all.map(disciplineKey);
  return all
    .filter((name, index) => keys.indexOf(disciplineKey(name)) === index)
    .slice(0, SUGGESTIONS);
}

interface Props {
  /** The workout to change; a new one is logged without it. */
  workout?: Workout;
  children?: ReactNode;
}

export function WorkoutForm({workout, children}: Props): ReactElement {
  const {t} = useTranslation(['progress', 'common']);
  const navigation = useNavigation();
  const {homeZone} = useMe();
  const now = useNow();
  const suggestions = useSuggestions();
  // Made once, so that a double tap on Save logs one workout.
  const [id] = useState(() => workout?.id ?? newId());
  const today = localDate(now, homeZone);
  const dates = [
    ...new Set([...workoutDates(now, homeZone), workout?.date ?? today]),
  ];

  return (
    <Formik
      initialValues={{
        date: workout?.date ?? today,
        discipline: workout?.discipline ?? '',
        durationMin: String(workout?.durationMin ?? USUAL_MINUTES),
      }}
      validationSchema={object({
        date: choiceRule().oneOf(dates, t('common:invalid.choice')),
        discipline: lazy(typed =>
          typed
            ? textRule(limits.discipline)
            : string().required(t('workout.noDiscipline')),
        ),
        durationMin: wholeNumberRule(WORKOUT_MINUTES),
      })}
      onSubmit={submitWith(
        ({date, discipline, durationMin}) =>
          enqueue(workout ? 'workoutEdit' : 'workout', {
            id,
            date,
            discipline: tidyLine(discipline),
            durationMin: Number(durationMin),
            loggedAt: toIso(serverNow()),
          }),
        {
          onSuccess() {
            showToast(t('workout.saved'));
            navigation.goBack();
          },
        },
      )}>
      <Card>
        <ChoiceField
          name="date"
          label={t('workout.date')}
          options={dates.map(value => ({value, label: dayLabel(value, today)}))}
        />
        <DisciplineField
          name="discipline"
          label={t('workout.discipline')}
          suggestions={suggestions}
        />
        <TextField
          name="durationMin"
          kind="number"
          label={t('workout.minutes')}
          hint={t('workout.minutesHint', WORKOUT_MINUTES)}
          submits
        />
        <AskBeforeDiscarding />
        <FormError />
        <SubmitButton instant label={t('common:save')} />
        {children}
      </Card>
    </Formik>
  );
}
