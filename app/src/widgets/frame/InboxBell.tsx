import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {IconButton} from '../../components/controls/IconButton';
import {useMe} from '../../hooks/useMe';
import {themedStyles} from '../../utils/colors';
import {radius} from '../../utils/sizes';

export function InboxBell(): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('shell');
  const navigation = useNavigation();
  const count = useMe().unreadNotices;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        color="inverse"
        label={count > 0 ? t('inboxUnread', {count}) : t('inbox')}
        onPress={() => navigation.navigate('Inbox')}
      />
      {count > 0 && (
        <View aria-hidden style={styles.count}>
          <Text variant="tag" allowFontScaling={false} centered>
            {count > 9 ? t('manyUnread') : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  count: {
    position: 'absolute',
    top: 3,
    right: 1,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.reward,
    pointerEvents: 'none',
  },
}));
