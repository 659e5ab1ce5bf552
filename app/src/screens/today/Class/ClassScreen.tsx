import {bookingRefusal, classTimes} from '@group-fitness/domain/schedule';
import {classTitle} from '@group-fitness/domain/timetable';
import type {StaticScreenProps} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {useTribe} from '../../../hooks/useMe';
import {useNow} from '../../../hooks/useNow';
import {useRead} from '../../../hooks/useRead';
import {classQuery} from '../../../services/classes.api';
import {dateLabel} from '../../../utils/format';
import {dateOf} from '../../../widgets/classes/agenda';
import {ClassRow} from '../../../widgets/classes/ClassRow';
import {ClassTexts} from '../../../widgets/classes/ClassTexts';
import {SubjectScreen} from '../../../widgets/frame/SubjectScreen';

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
            <ListRow title={classTitle(session)} subtitle={t('classStarted')} />
          ) : (
            <ClassRow session={session} />
          )}
          <ClassTexts session={session} />
        </Card>
      )}
    </SubjectScreen>
  );
}
