import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {Card} from '../../components/layout/Card';
import {EmptyState} from '../../components/layout/EmptyState';
import {Rows} from '../../components/layout/Rows';
import {useMe} from '../../hooks/useMe';
import {ApplicationRow} from './ApplicationRow';
import {JoinOrCreate} from './JoinOrCreate';

/** For a tab that needs a tribe. It draws nothing for someone who has one. */
export function NoTribeCard({
  underRing,
}: {
  underRing?: boolean;
}): ReactElement | null {
  const {t} = useTranslation(['tribes', 'today']);
  const {tribes, applications} = useMe();
  if (tribes.length > 0) return null;

  return (
    <Card underRing={underRing}>
      {applications.length === 0 ? (
        <EmptyState
          icon="account-group"
          title={t('none.title')}
          message={t('none.hint')}
        />
      ) : (
        <Rows>
          {applications.map(application => (
            <ApplicationRow key={application.membershipId} {...application} />
          ))}
        </Rows>
      )}
      {applications.some(({status}) => status === 'pending') && (
        <Text color="muted">{t('today:meanwhile')}</Text>
      )}
      <JoinOrCreate />
    </Card>
  );
}
