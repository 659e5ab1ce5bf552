import type {
  ClassSession,
  SeriesScope,
} from '@group-fitness/domain/api/schedule';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {roomKey} from '@group-fitness/domain/timetable';
import {Formik} from 'formik';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../../../components/basics/Text';
import {ChoiceField} from '../../../../../components/form/ChoiceField';
import {FormSheet} from '../../../../../components/form/FormSheet';
import {showToast} from '../../../../../components/overlays/toast';
import {submitWith} from '../../../../../hooks/submitWith';
import {useEdits} from '../../../../../hooks/useEdits';
import {useRead} from '../../../../../hooks/useRead';
import {
  changeClass,
  classDefaultsQuery,
  previewEdit,
} from '../../../../../services/schedule.api';
import {zonePlace} from '../../../../../utils/format';
import {dateOf} from '../../../../../widgets/classes/agenda';
import {scopeChoices} from '../scopes';
import {ClassFields} from './ClassFields';
import {FollowingSheet, type Review} from './FollowingSheet';
import {classSchema, planOf, valuesOf, type ClassValues} from './values';
import {confirmWarnings} from './warnings';

interface Props {
  tribe: MyTribe;
  session: ClassSession;
  onSaved: (date: string) => void;
  onClose: () => void;
}

type Values = ClassValues & {scope: SeriesScope};

export function EditClassSheet({
  tribe,
  session,
  onSaved,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('schedule');
  const [, changesIn] = useEdits(planOf(valuesOf(session)));
  const rooms = useRead(classDefaultsQuery(tribe.id)).data?.rooms ?? [];
  const [review, setReview] = useState<Review>();
  const saved = (changed: ClassSession): void => {
    onSaved(dateOf(changed));
    showToast(t('form.saved'));
  };

  async function save({
    scope,
    ...values
  }: Values): Promise<ClassSession | undefined> {
    const plan = planOf(values);
    const changes = changesIn(plan);
    // Otherwise the server would fill in the new room's own.
    if (
      rooms.some(
        ({name, address}) =>
          address && roomKey(name) === roomKey(changes.room ?? ''),
      )
    )
      changes.address = plan.address;
    const preview = await previewEdit(session.id, {...changes, scope});
    if (scope === 'following') setReview({plan, changes, preview});
    else if (await confirmWarnings(preview, tribe.timezone))
      return changeClass(session.id, changes);
    return undefined;
  }

  return (
    <Formik<Values>
      initialValues={{...valuesOf(session), scope: 'this'}}
      validationSchema={classSchema}
      onSubmit={submitWith(save, {
        onSuccess: changed => changed && saved(changed),
      })}>
      <FormSheet
        title={t('form.editTitle')}
        subtitle={t('form.zone', {place: zonePlace(tribe.timezone)})}
        submitLabel={t('form.save')}
        onClose={onClose}>
        <ClassFields tribe={tribe} fixed={session.checkedInCount > 0} />
        {session.seriesId && (
          <ChoiceField
            name="scope"
            label={t('scope.label')}
            options={scopeChoices()}
          />
        )}
        <Text variant="caption">{t('form.tellsPeople')}</Text>
        {review && (
          <FollowingSheet
            session={session}
            review={review}
            onSaved={saved}
            onClose={() => setReview(undefined)}
          />
        )}
      </FormSheet>
    </Formik>
  );
}
