import {bookingRefusal, classTimes} from '@group-fitness/domain/schedule';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {useTribe} from '../../hooks/useMe';
import {useNow} from '../../hooks/useNow';
import {useRead} from '../../hooks/useRead';
import {classQuery} from '../../services/classes.api';
import {dateLabel} from '../../utils/format';
import {SubjectScreen} from '../frame/SubjectScreen';
import {dateOf} from '../Today/agenda';
import {ClassRow} from '../Today/ClassRow';

export function ClassScreen({
  route,
}: StaticScreenProps<{classId: string}>): ReactElement {
  const {t} = useTranslation('inbox');
  const query = useRead(classQuery(route.params.classId));
  const tribe = useTribe(query.data?.tribeId);
  const now = useNow();
  return (
    <SubjectScreen title={t('subjects.class')} query={query}>
      {session => (
        <Card
          title={dateLabel(dateOf(session), 'fullDate')}
          subtitle={tribe?.name}>
          {bookingRefusal(classTimes(session), now) === 'booking_closed' ? (
            <ListRow title={session.discipline} subtitle={t('classStarted')} />
          ) : (
            <ClassRow session={session} />
          )}
        </Card>
      )}
    </SubjectScreen>
  );
}
