import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Rows} from '../../components/Rows';
import {useMe} from '../../hooks/useMe';
import {ApplicationRow} from '../JoinTribe/ApplicationRow';
import {JoinOrCreate} from '../JoinTribe/JoinOrCreate';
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
