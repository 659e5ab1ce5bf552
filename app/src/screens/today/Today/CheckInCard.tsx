import {hasAuthority} from '@group-fitness/domain/permissions';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/controls/Button';
import {Card} from '../../../components/layout/Card';
import {useTribe} from '../../../hooks/useMe';
import {CheckInButton, type CheckInButtonProps} from './CheckInButton';
import {ClassHeading} from './ClassHeading';

interface Props extends CheckInButtonProps {
  tribeName?: string;
  underRing?: boolean;
}

export const CheckInCard = memo(function CheckInCard({
  tribeName,
  underRing,
  ...button
}: Props): ReactElement {
  const {t} = useTranslation('today');
  const navigation = useNavigation();
  const {session, now} = button;
  const tribe = useTribe(session.tribeId);
  const open = now >= Date.parse(session.startsAt);

  return (
    <Card underRing={underRing}>
      <ClassHeading
        session={session}
        now={now}
        open={open}
        tribeName={tribeName}
      />
      <CheckInButton {...button} />
      {open && tribe && hasAuthority(tribe, 'attendance') && (
        <Button
          variant="text"
          icon="account-check-outline"
          label={t('seeWhoCame')}
          onPress={() =>
            navigation.navigate('ClassAttendance', {classId: session.id})
          }
        />
      )}
    </Card>
  );
});
