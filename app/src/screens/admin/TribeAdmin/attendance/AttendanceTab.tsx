import type {ClassSession} from '@group-fitness/domain/api/schedule';
import {windowState} from '@group-fitness/domain/checkIn';
import {classTimes} from '@group-fitness/domain/schedule';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/controls/Button';
import {Card} from '../../../../components/layout/Card';
import {EmptyState} from '../../../../components/layout/EmptyState';
import {Loaded} from '../../../../components/layout/Loaded';
import {Screen} from '../../../../components/layout/Screen';
import {useNow} from '../../../../hooks/useNow';
import {useRead} from '../../../../hooks/useRead';
import {myClassesQuery} from '../../../../services/classes.api';
import type {AdminTabProps} from '../../../../widgets/admin/adminTabs';
import {useAdminLinks} from '../../../../widgets/admin/useAdminLinks';
import {ClassRoll} from '../../../../widgets/roll/ClassRoll';
import {ClassChooser} from './ClassChooser';

/** The latest class with an open window, else the next, else the last. */
function likeliest(
  classes: ClassSession[],
  now: number,
): ClassSession | undefined {
  const held = classes.filter(({cancelledAt}) => cancelledAt === null);
  const inState = (state: 'open' | 'before'): ClassSession[] =>
    held.filter(session => windowState(classTimes(session), now) === state);
  return inState('open').at(-1) ?? inState('before')[0] ?? held.at(-1);
}

export function AttendanceTab({tribe, frame}: AdminTabProps): ReactElement {
  const {t} = useTranslation('attendance');
  const navigation = useNavigation();
  const {schedule} = useAdminLinks(tribe);
  const now = useNow();
  const query = useRead(myClassesQuery);
  const [chosenId, setChosenId] = useState<string>();
  const [choosing, setChoosing] = useState(false);
  const recent =
    query.data?.items.filter(({tribeId}) => tribeId === tribe.id) ?? [];
  // Once shown, a list stays: the next class's start must not interrupt a roll call.
  const classId = chosenId ?? likeliest(recent, now)?.id;
  if (classId !== chosenId && !query.isFetching) setChosenId(classId);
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
          onChoose={setChosenId}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
