import {themedStyles} from '../../utils/colors';
import {fonts} from '../../utils/fonts';
import {radius, space} from '../../utils/sizes';

/** The pill that every kind of input shares. */
export const useInputStyles = themedStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.action,
    boxShadow: `0 0 0 1px ${colors.action}`,
  },
  invalid: {borderColor: colors.danger},
  fill: {flex: 1, minWidth: 0},
  control: {
    minHeight: 48,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  // Under 16, Safari on a phone zooms in on a focused input.
  text: {fontFamily: fonts.regular, fontSize: 16, color: colors.text},
}));
