import {useQuery} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/layout/Card';
import {Loaded} from '../../components/layout/Loaded';
import {Screen} from '../../components/layout/Screen';
import {useSignedIn} from '../../core/signedIn';
import {MeContext} from '../../hooks/useMe';
import {meQuery} from '../../services/accounts.api';
import {signOut} from '../../services/signIn';

interface Props {
  children: ReactNode;
  /** Draws nothing while it waits. */
  silent?: boolean;
}

function Provider({children, silent}: Props): ReactNode {
  const {t} = useTranslation('accounts');
  const me = useQuery({...meQuery, refetchOnMount: false});

  if (me.data) return <MeContext value={me.data}>{children}</MeContext>;
  if (silent) return null;
  return (
    <Screen>
      <Card>
        <Loaded query={me}>{() => null}</Loaded>
        {me.isError && (
          <Button
            variant="text"
            label={t('signOut.action')}
            onPress={signOut}
          />
        )}
      </Card>
    </Screen>
  );
}

/** Draws its children once `useMe` has an answer, and afresh for each sign-in. */
export function WithMe(props: Props): ReactElement | null {
  const account = useSignedIn(state => state.account);
  return account && <Provider key={account.token} {...props} />;
}
