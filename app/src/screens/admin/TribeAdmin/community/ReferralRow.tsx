import type {MyTribe} from '@group-fitness/domain/api/tribes';
import {appLink} from '@group-fitness/domain/links';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconDisc} from '../../../../components/basics/IconDisc';
import {IconButton} from '../../../../components/controls/IconButton';
import {ListRow} from '../../../../components/layout/ListRow';
import {shareLink} from '../../../../hooks/shareLink';
import {useRead} from '../../../../hooks/useRead';
import {serverQuery} from '../../../../services/accounts.api';
import {referralsQuery} from '../../../../services/community.api';

export function ReferralRow({
  tribe: {id, name, inviteCode},
  readOnly,
}: {
  tribe: MyTribe;
  readOnly: boolean;
}): ReactElement {
  const {t} = useTranslation('community');
  const counts = useRead(referralsQuery(id)).data;
  const server = useRead(serverQuery).data;

  return (
    <ListRow
      leading={<IconDisc icon="account-plus-outline" tint="success" />}
      title={t('referrals.title')}
      subtitle={counts && t('referrals.counts', counts)}
      trailing={
        !readOnly &&
        server &&
        inviteCode !== null && (
          <IconButton
            icon="share-variant"
            color="action"
            label={t('referrals.share')}
            onPress={() =>
              shareLink(
                t('referrals.invitation', {name}),
                `${appLink(server.publicUrl, 'invitation', inviteCode)}?ref=1`,
              )
            }
          />
        )
      }
    />
  );
}
