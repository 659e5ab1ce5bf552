import type {ClassSession} from '@group-fitness/domain/api/schedule';
import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {hasAuthority} from '@group-fitness/domain/permissions';
import {postingRefusal} from '@group-fitness/domain/photos';
import {featureAccess} from '@group-fitness/domain/plans';
import {classTimes} from '@group-fitness/domain/schedule';
import {useNavigation} from '@react-navigation/native';
import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {Banner} from '../../components/layout/Banner';
import {Card} from '../../components/layout/Card';
import {useAdminLinks} from '../admin/useAdminLinks';
import {HistorySheet} from './HistorySheet';

interface Props {
  tribe: MyTribe;
  session: ClassSession;
  now: number;
  onAddSomeone?: () => void;
}

export const RollActions = memo(function RollActions({
  tribe,
  session,
  now,
  onAddSomeone,
}: Props): ReactElement {
  const {t} = useTranslation('attendance');
  const navigation = useNavigation();
  const [showsHistory, setShowsHistory] = useState(false);
  const {plans} = useAdminLinks(tribe);
  const manual = featureAccess(tribe, 'manualAttendance');
  const mayPost =
    featureAccess(tribe, 'photos') === 'full' &&
    hasAuthority(tribe, 'community') &&
    postingRefusal(classTimes(session), 0, now) === null;

  return (
    <Card>
      {mayPost && (
        <Button
          icon="camera"
          label={t('postPhoto')}
          onPress={() =>
            navigation.navigate('PostPhoto', {classId: session.id})
          }
        />
      )}
      {onAddSomeone && (
        <Button
          variant="outline"
          icon="account-plus-outline"
          label={t('add.someone')}
          onPress={onAddSomeone}
        />
      )}
      {manual !== 'none' && (
        <Button
          variant="text"
          icon="history"
          label={t('history.title')}
          onPress={() => setShowsHistory(true)}
        />
      )}
      {manual !== 'full' && (
        <Banner icon="crown-outline" message={t('needsPro')} action={plans} />
      )}
      {showsHistory && (
        <HistorySheet
          session={session}
          onClose={() => setShowsHistory(false)}
        />
      )}
    </Card>
  );
});
