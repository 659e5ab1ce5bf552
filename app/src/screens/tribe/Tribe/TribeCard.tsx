import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {hasAuthority} from '@group-fitness/domain/permissions';
import {featureAccess} from '@group-fitness/domain/plans';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/basics/Avatar';
import {Button} from '../../../components/controls/Button';
import {ButtonRow} from '../../../components/controls/ButtonRow';
import {Card} from '../../../components/layout/Card';
import {ListRow} from '../../../components/layout/ListRow';
import {Rows} from '../../../components/layout/Rows';
import {dotted} from '../../../utils/format';
import {AdminButton} from '../../../widgets/admin/AdminButton';
import {
  SendRequestButton,
  takingRequests,
} from '../../../widgets/messages/SendRequestButton';

const DISCIPLINES_NAMED = 3;

/** Heads the feed: whose it is, and the ways to write to them or run them. */
export function TribeCard({tribes}: {tribes: MyTribe[]}): ReactElement {
  const {t} = useTranslation('community');
  const navigation = useNavigation();
  const takers = takingRequests(tribes);
  const taught = ({disciplines}: MyTribe): string => {
    const total = disciplines.length - DISCIPLINES_NAMED;
    return dotted(
      ...disciplines.slice(0, DISCIPLINES_NAMED),
      total > 0 && t('feed.moreDisciplines', {total}),
    );
  };

  return (
    <Card>
      <Rows>
        {tribes.map(tribe => (
          <ListRow
            key={tribe.id}
            leading={<Avatar name={tribe.name} />}
            title={tribe.name}
            subtitle={taught(tribe)}
            trailing={
              hasAuthority(tribe, 'staff') && <AdminButton tribe={tribe} />
            }
          />
        ))}
      </Rows>
      {tribes.some(tribe => featureAccess(tribe, 'messages') !== 'none') && (
        <ButtonRow>
          {takers.length > 0 && <SendRequestButton to={takers} />}
          <Button
            variant="outline"
            label={t('messages.title')}
            onPress={() => navigation.navigate('Messages')}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
