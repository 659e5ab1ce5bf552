import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {addDays} from '@group-fitness/domain/dates';
import {
  CLASS_AHEAD_DAYS,
  CLASS_BACKDATE_DAYS,
} from '@group-fitness/domain/schedule';
import {localDate} from '@group-fitness/domain/time';
import {joinLocal} from '@group-fitness/domain/timetable';
import {Formik} from 'formik';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {string} from 'yup';
import {FormSheet} from '../../../../../components/form/FormSheet';
import {Skeleton} from '../../../../../components/layout/Skeleton';
import {Sheet} from '../../../../../components/overlays/Sheet';
import {showToast} from '../../../../../components/overlays/toast';
import {serverNow} from '../../../../../core/serverClock';
import {submitWith} from '../../../../../hooks/submitWith';
import {useOnce} from '../../../../../hooks/useOnce';
import {useRead} from '../../../../../hooks/useRead';
import {
  addClass,
  classDefaultsQuery,
  previewClass,
  type NewClassInput,
} from '../../../../../services/schedule.api';
import {dateRule} from '../../../../../utils/fieldRules';
import {zonePlace} from '../../../../../utils/format';
import {ClassFields} from './ClassFields';
import {RepeatFields, type RepeatValues} from './RepeatFields';
import {classSchema, planOf, valuesOf, type ClassValues} from './values';
import {confirmWarnings} from './warnings';

type Values = ClassValues & RepeatValues;

interface Props {
  tribe: MyTribe;
  date: string;
  /** The class to copy. Without one, the form starts from the class that was added last. */
  copyOf?: ClassSession;
  /** Gets the form's date and not the first class's, which would walk each next form forward. */
  onSaved: (date: string) => void;
  onClose: () => void;
}

const USUAL = {durationMin: 60, capacity: 20};

function inputOf({weekdays, lastDate, ...values}: Values): NewClassInput {
  const {localDate, localTime, ...details} = planOf(values);
  return {
    ...details,
    localStart: joinLocal({localDate, localTime}),
    ...(weekdays.length > 0 && {
      repeatWeekly: true,
      weekdays,
      lastDate: lastDate || undefined,
    }),
  };
}

function NewClassForm({
  tribe,
  date,
  like,
  onSaved,
  onClose,
}: Props & {like: Parameters<typeof valuesOf>[0] | undefined}): ReactElement {
  const {t} = useTranslation('schedule');
  const {id: tribeId, timezone} = tribe;
  const today = localDate(serverNow(), timezone);
  const once = useOnce();
  // A try whose reply was lost may have made the class, which would then clash with itself.
  const agreedTo = useRef('');
  const [opened] = useState<Values>(() => ({
    ...valuesOf(
      like ?? {
        ...USUAL,
        discipline: tribe.disciplines[0],
        startsAt: date,
        timezone,
      },
    ),
    ...(!like && {localTime: ''}),
    localDate: date,
    weekdays: [],
    lastDate: '',
  }));

  async function save(values: Values): Promise<string | undefined> {
    const input = inputOf(values);
    if (
      agreedTo.current !== JSON.stringify(input) &&
      !(await confirmWarnings(await previewClass(tribeId, input), timezone))
    )
      return undefined;
    agreedTo.current = JSON.stringify(input);
    await once(id => addClass(tribeId, id, input));
    return values.localDate;
  }

  return (
    <Formik
      initialValues={opened}
      validationSchema={classSchema.shape({
        localDate: dateRule({
          min: addDays(today, -CLASS_BACKDATE_DAYS),
          max: addDays(today, CLASS_AHEAD_DAYS),
        }),
        lastDate: string().when('weekdays', ([days]: number[][]) =>
          days?.length ? dateRule({optional: true}) : string(),
        ),
      })}
      onSubmit={submitWith(save, {
        fieldOf: {localStart: 'localDate'},
        onSuccess(savedOn) {
          if (!savedOn) return;
          onSaved(savedOn);
          showToast(t('form.added'));
        },
      })}>
      <FormSheet
        title={t('add')}
        subtitle={t('form.zone', {place: zonePlace(timezone)})}
        submitLabel={t('form.submit')}
        onClose={onClose}>
        <ClassFields tribe={tribe}>
          <RepeatFields today={today} />
        </ClassFields>
      </FormSheet>
    </Formik>
  );
}

export function AddClassSheet(props: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const {tribe, copyOf, onClose} = props;
  const {data, isLoading} = useRead(classDefaultsQuery(tribe.id));
  const last = data?.lastClass
    ? {...data.lastClass, timezone: tribe.timezone}
    : undefined;
  return isLoading && !copyOf ? (
    <Sheet visible title={t('add')} onClose={onClose}>
      <Skeleton />
    </Sheet>
  ) : (
    <NewClassForm {...props} like={copyOf ?? last} />
  );
}
