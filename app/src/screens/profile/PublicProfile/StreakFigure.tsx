import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/basics/Icon';
import {Stack} from '../../../components/basics/Stack';
import {Text} from '../../../components/basics/Text';

interface Props {
  current: number;
  best: number;
}

/** The streak as the public page draws it. */
export function StreakFigure({current, best}: Props): ReactElement {
  const {t} = useTranslation('publicProfile');

  return (
    <View accessible>
      <Stack row centered gap="xs">
        <Icon name="fire" size={44} color="reward" />
        <Text variant="title" color="action" style={styles.number}>
          {current}
        </Text>
      </Stack>
      <Text variant="label" centered>
        {t('streak')}
      </Text>
      <Text variant="caption" centered>
        {t('best', {count: best})}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({number: {fontSize: 48, lineHeight: 64}});
