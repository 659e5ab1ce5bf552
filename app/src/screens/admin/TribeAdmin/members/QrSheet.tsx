import type {MyTribe} from '@group-fitness/domain/api/tribes';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {Text} from '../../../../components/basics/Text';
import {QrCode} from '../../../../components/charts/QrCode';
import {Button} from '../../../../components/controls/Button';
import {Sheet} from '../../../../components/overlays/Sheet';
import {copyLink} from '../../../../hooks/shareLink';
import {COLUMN_WIDTH, space} from '../../../../utils/sizes';
import {CodePanel} from '../../../../widgets/members/CodePanel';

interface Props {
  tribe: MyTribe;
  code: string;
  link: string;
  onClose: () => void;
}

/** Large enough for a whole class to scan from one screen. */
export function QrSheet({tribe, code, link, onClose}: Props): ReactElement {
  const {t} = useTranslation('members');
  const {width} = useWindowDimensions();
  return (
    <Sheet
      visible
      title={t('invite.qrTitle', {tribe: tribe.name})}
      subtitle={t('invite.qrHint')}
      onClose={onClose}>
      <QrCode
        value={link}
        label={t('invite.qrLabel')}
        size={Math.min(width, COLUMN_WIDTH) - 3 * space.xl}
      />
      <CodePanel code={code} />
      <Text variant="caption" selectable centered>
        {link}
      </Text>
      <Button
        variant="outline"
        icon="link-variant"
        label={t('invite.copyLink')}
        onPress={() => copyLink(link)}
      />
    </Sheet>
  );
}
