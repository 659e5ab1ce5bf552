import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/layout/Card';
import {Rows} from '../../../components/layout/Rows';
import {useMe} from '../../../hooks/useMe';
import {ApplicationRow} from '../../../widgets/tribes/ApplicationRow';
import {JoinOrCreate} from '../../../widgets/tribes/JoinOrCreate';
import {MyTribeRow} from './MyTribeRow';

export function MyTribesCard(): ReactElement {
  const {t} = useTranslation('tribes');
  const {tribes, applications} = useMe();
  const isEmpty = tribes.length + applications.length === 0;

  return (
    <Card
      title={t('mine.title')}
      subtitle={isEmpty ? t('none.hint') : undefined}>
      {!isEmpty && (
        <Rows>
          {tribes.map(tribe => (
            <MyTribeRow key={tribe.id} tribe={tribe} />
          ))}
          {applications.map(application => (
            <ApplicationRow key={application.membershipId} {...application} />
          ))}
        </Rows>
      )}
      <JoinOrCreate />
    </Card>
  );
}
