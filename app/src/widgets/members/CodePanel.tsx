import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {IconButton} from '../../components/controls/IconButton';
import {themedStyles} from '../../utils/colors';
import {radius, space} from '../../utils/sizes';
import {useInvitation} from './useInvitation';

export function CodePanel({code}: {code: string}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('members');
  const {copyCode} = useInvitation(code);
  return (
    <View style={styles.panel}>
      <Text variant="title" selectable style={styles.code}>
        {code}
      </Text>
      <IconButton
        icon="content-copy"
        color="action"
        label={t('invite.copyCode', {code})}
        onPress={copyCode}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.panel,
    backgroundColor: colors.actionSoft,
  },
  code: {letterSpacing: 5},
}));
