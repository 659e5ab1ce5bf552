import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {times} from '../../../../components/basics/times';
import {Button} from '../../../../components/controls/Button';
import {Banner} from '../../../../components/layout/Banner';
import {Card} from '../../../../components/layout/Card';
import {EmptyState} from '../../../../components/layout/EmptyState';
import {Loaded} from '../../../../components/layout/Loaded';
import {Screen} from '../../../../components/layout/Screen';
import {useNow} from '../../../../hooks/useNow';
import {useRead} from '../../../../hooks/useRead';
import {myClassesQuery} from '../../../../services/classes.api';
import {dotted} from '../../../../utils/format';
import type {AdminTabProps} from '../../../../widgets/admin/adminTabs';
import {useAdminLinks} from '../../../../widgets/admin/useAdminLinks';
import {likeliestRoll} from '../../../../widgets/classes/agenda';
import {ClassRoll} from '../../../../widgets/roll/ClassRoll';
import {ClassChooser} from './ClassChooser';

export function AttendanceTab({tribe, frame}: AdminTabProps): ReactElement {
  const {t} = useTranslation('attendance');
  const navigation = useNavigation();
  const {schedule} = useAdminLinks(tribe);
  const now = useNow();
  const query = useRead(myClassesQuery);
  const [chosen, setChosen] = useState<{id: string; by: 'choice' | 'work'}>();
  const [choosing, setChoosing] = useState(false);
  const recent =
    query.data?.items.filter(({tribeId}) => tribeId === tribe.id) ?? [];
  const likeliest = likeliestRoll(recent, now);
  const classId = chosen?.id ?? likeliest?.id;
  // The list follows the clock until staff work on it: the next class's start must not interrupt a roll call.
  const notice = likeliest &&
    chosen?.by === 'work' &&
    classId !== likeliest.id && (
      <Banner
        icon="clock-outline"
        message={t('nearer.message', {
          name: dotted(
            likeliest.discipline,
            times.time(likeliest.startsAt, likeliest.timezone),
          ),
        })}
        action={{label: t('nearer.open'), onPress: () => setChosen(undefined)}}
      />
    );
  const choose = (): void => setChoosing(true);
  const report = (
    <Card>
      <Button
        variant="outline"
        icon="chart-bar"
        label={t('report')}
        onPress={() =>
          navigation.navigate('AttendanceReport', {tribeId: tribe.id})
        }
      />
    </Card>
  );

  return (
    <>
      {classId ? (
        <ClassRoll
          key={classId}
          classId={classId}
          frame={frame}
          onChoose={choose}
          onWork={() => setChosen(chosen ?? {id: classId, by: 'work'})}
          notice={notice}
          below={report}
        />
      ) : (
        <Screen {...frame}>
          <Loaded query={query} card>
            {() => (
              <Card>
                <EmptyState
                  icon="calendar-blank-outline"
                  title={t('noClasses.title')}
                  message={t('noClasses.message')}
                  action={schedule}>
                  <Button
                    variant="text"
                    label={t('choose.past')}
                    onPress={choose}
                  />
                </EmptyState>
              </Card>
            )}
          </Loaded>
          {report}
        </Screen>
      )}
      {choosing && (
        <ClassChooser
          tribe={tribe}
          recent={recent}
          chosenId={classId}
          onChoose={id => setChosen({id, by: 'choice'})}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
