import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {themedStyles} from '../../utils/colors';
import {radius, space} from '../../utils/sizes';
import {Text} from '../basics/Text';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {Overlay} from './Overlay';

export interface Question {
  title: string;
  message?: string;
  /** Names the action, such as "Remove member". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Props extends Question {
  onAnswer: (agreed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onAnswer,
}: Props): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation('common');
  const decline = (): void => onAnswer(false);

  return (
    <Overlay label={title} onDismiss={decline}>
      <View style={styles.layer}>
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text variant="figure" role="heading" aria-level={2} centered>
              {title}
            </Text>
            {!!message && (
              <Text color="muted" centered>
                {message}
              </Text>
            )}
            <View style={styles.answers}>
              <ButtonRow>
                <Button
                  variant="outline"
                  label={cancelLabel ?? t('cancel')}
                  onPress={decline}
                />
                <Button
                  variant={destructive ? 'danger' : 'primary'}
                  label={confirmLabel}
                  onPress={() => onAnswer(true)}
                />
              </ButtonRow>
            </View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  layer: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '85%',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  content: {gap: space.sm, padding: space.xl},
  answers: {marginTop: space.md},
}));
