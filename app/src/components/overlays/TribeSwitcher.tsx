import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {fonts} from '../../utils/fonts';
import {space} from '../../utils/sizes';
import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Button, type ButtonProps} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {OptionRow} from '../controls/OptionRow';
import {Touchable} from '../controls/Touchable';
import {Rows} from '../layout/Rows';
import {Sheet} from './Sheet';

interface Props {
  tribes: readonly {id: string; name: string; detail?: string}[];
  /** Null stands for all tribes. */
  selectedId: string | null;
  onSelect: (id: string) => void;
  /** Adds "All tribes" to the list. */
  onSelectAll?: () => void;
  /** Buttons under the list, such as Join with code. */
  actions?: readonly Pick<ButtonProps, 'label' | 'icon' | 'onPress'>[];
}

/** The tribe's name in the header, which opens the list of the others. */
export function TribeSwitcher({
  tribes,
  selectedId,
  onSelect,
  onSelectAll,
  actions,
}: Props): ReactElement {
  const {t} = useTranslation('common');
  const [open, setOpen] = useState(false);
  const name = tribes.find(({id}) => id === selectedId)?.name ?? t('allTribes');
  const closing = (action: () => unknown) => (): void => {
    setOpen(false);
    action();
  };

  return (
    <>
      <Touchable
        aria-label={t('switchTribe', {name})}
        aria-expanded={open}
        onPress={() => setOpen(true)}
        style={styles.button}>
        <Text
          variant="heading"
          color="inverse"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.name}>
          {name}
        </Text>
        <Icon name="chevron-down" size={22} color="inverse" />
      </Touchable>
      <Sheet
        visible={open}
        title={t('chooseTribe')}
        onClose={() => setOpen(false)}>
        <Rows>
          {onSelectAll && (
            <OptionRow
              label={t('allTribes')}
              selected={selectedId === null}
              onPress={closing(onSelectAll)}
            />
          )}
          {tribes.map(tribe => (
            <OptionRow
              key={tribe.id}
              label={tribe.name}
              detail={tribe.detail}
              selected={tribe.id === selectedId}
              onPress={closing(() => onSelect(tribe.id))}
            />
          ))}
        </Rows>
        <ButtonRow>
          {actions?.map(action => (
            <Button
              key={action.label}
              {...action}
              variant="outline"
              onPress={closing(action.onPress)}
            />
          ))}
        </ButtonRow>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingRight: space.edge,
  },
  name: {fontFamily: fonts.medium},
});
