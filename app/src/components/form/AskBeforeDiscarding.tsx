import {useFormikContext} from 'formik';
import {useAskBeforeLeaving} from '../overlays/discard';

/** Put it inside a screen's form, so that going back does not lose what was typed without a question. */
export function AskBeforeDiscarding(): null {
  const {dirty, isSubmitting} = useFormikContext();
  useAskBeforeLeaving(dirty && !isSubmitting);
  return null;
}
