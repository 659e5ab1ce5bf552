import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Tint} from '../../utils/colors';
import {space} from '../../utils/sizes';
import type {IconName} from '../basics/Icon';
import {IconDisc} from '../basics/IconDisc';
import {Stack} from '../basics/Stack';
import {Text} from '../basics/Text';
import {Button, type ButtonProps} from '../controls/Button';

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  tint?: Tint;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tint,
  action,
  children,
}: Props): ReactElement {
  return (
    <Stack style={styles.state}>
      <Stack centered>
        <IconDisc icon={icon} tint={tint} size={60} />
        <Stack gap="xs">
          <Text variant="heading" centered>
            {title}
          </Text>
          {!!message && (
            <Text color="muted" centered>
              {message}
            </Text>
          )}
        </Stack>
        {action && <Button {...action} style={styles.action} />}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {paddingVertical: space.md},
  action: {minWidth: 140},
});
