import {useFormikContext} from 'formik';
import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
} from 'react';
import {confirmDiscard} from '../overlays/discard';
import {Sheet} from '../overlays/Sheet';
import {FormError} from './FormError';
import {SubmitButton} from './SubmitButton';

interface Props {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Under the submit button. */
  footer?: ReactNode;
  destructive?: boolean;
  /** As for `SubmitButton`. */
  instant?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Watches the form in the sheet's place, which would be redrawn at every key. */
function DirtyFlag({ref}: {ref: Ref<boolean>}): null {
  const {dirty} = useFormikContext();
  useImperativeHandle(ref, () => dirty, [dirty]);
  return null;
}

/** A form's fields in a sheet that asks before it loses what was entered. */
export function FormSheet({
  title,
  subtitle,
  submitLabel,
  footer,
  destructive,
  instant,
  onClose,
  children,
}: Props): ReactElement {
  const dirty = useRef(false);
  const close = async (): Promise<void> => {
    if (!dirty.current || (await confirmDiscard())) onClose();
  };
  return (
    <Sheet
      visible
      title={title}
      subtitle={subtitle}
      onClose={() => void close()}>
      {children}
      <DirtyFlag ref={dirty} />
      <FormError />
      <SubmitButton
        label={submitLabel}
        instant={instant}
        variant={destructive ? 'danger' : 'primary'}
      />
      {footer}
    </Sheet>
  );
}
