import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Stack} from '../../../components/basics/Stack';
import {Text} from '../../../components/basics/Text';
import {themedStyles} from '../../../utils/colors';
import {dateLabel, dotted} from '../../../utils/format';
import {radius, space} from '../../../utils/sizes';
import {TrophyArt} from '../../../widgets/progress/TrophyArt';

interface Props {
  name: string;
  month: string;
  /** The tribe's name, in a feed of several. */
  source?: string;
}

export function StudentOfMonth({name, month, source}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('community');

  return (
    <Stack accessible centered gap="xs" style={styles.panel}>
      <TrophyArt code="first_class" unlocked />
      <Text variant="figure" centered style={styles.name}>
        {name}
      </Text>
      <Text variant="tag" color="warning" centered>
        {dotted(t('studentOfMonth.title'), dateLabel(month, 'month'), source)}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  panel: {
    marginTop: space.sm,
    marginBottom: space.xs,
    padding: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.warningSoft,
  },
  name: {maxWidth: '100%'},
}));
