import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/layout/Card';
import {EmptyState} from '../../components/layout/EmptyState';
import {Loaded} from '../../components/layout/Loaded';
import {Screen} from '../../components/layout/Screen';
import {codeOf, isWithdrawn} from '../../utils/apiError';
import {useFrame} from './useFrame';

interface Props<Data> {
  title: string;
  query: UseQueryResult<Data>;
  /** Gives nothing if the thing is no longer among the data. */
  children: (data: Data) => ReactNode;
}

/** A screen for the one thing that a notice is about, which may have gone since. */
export function SubjectScreen<Data>({
  title,
  query,
  children,
}: Props<Data>): ReactElement {
  const {t} = useTranslation('inbox');
  const gone = (
    <Card>
      <EmptyState
        icon="clock-outline"
        title={t('gone')}
        message={t('goneHint')}
      />
    </Card>
  );
  return (
    <Screen {...useFrame(title)}>
      {isWithdrawn(codeOf(query.error)) ? (
        gone
      ) : (
        <Loaded query={query} card>
          {data => children(data) ?? gone}
        </Loaded>
      )}
    </Screen>
  );
}
