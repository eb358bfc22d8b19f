import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useGo } from '../navigation/go';
import { discardQuestion, useLeaveGuard } from '../navigation/leave-guard';
import { Screen, type ScreenProps } from '../navigation/screen';
import { Button } from '../ui/button';
import { useConfirm } from '../ui/confirm';
import { Dialog } from '../ui/dialog';
import { FormError } from './form-error';
import type { CommandForm } from './use-command-form';

interface Props<Values extends FieldValues> {
  form: CommandForm<Values>;
  title: string;
  saveLabel?: string;
  isDestructive?: boolean;
  children: ReactNode;
}

/** Calls back once the form is saved, and tells whether it holds anything that would be lost. */
function useUnsaved<Values extends FieldValues>(form: CommandForm<Values>, onSaved: () => void) {
  const { isDirty, isSubmitSuccessful } = useFormState({ control: form.control });
  const finish = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSubmitSuccessful) finish();
  }, [isSubmitSuccessful]);
  return isDirty && !isSubmitSuccessful;
}

function SaveButton<Values extends FieldValues>({
  form,
  saveLabel = 'Save',
  isDestructive,
}: Pick<Props<Values>, 'form' | 'saveLabel' | 'isDestructive'>) {
  return (
    <>
      <FormError form={form} />
      <Button kind={isDestructive ? 'danger' : 'primary'} label={saveLabel} onPress={form.submit} />
    </>
  );
}

/** A screen that is one form. It asks before typed text is left, and by default goes back once saved. */
export function FormScreen<Values extends FieldValues>(
  props: Props<Values> &
    Pick<ScreenProps, 'eyebrow' | 'narrow' | 'scroll'> & { onSaved?: () => void },
) {
  const go = useGo();
  useLeaveGuard(useUnsaved(props.form, props.onSaved ?? (() => go.back())));
  return (
    <Screen
      narrow={props.narrow ?? true}
      scroll={props.scroll}
      title={props.title}
      eyebrow={props.eyebrow}
      footer={<SaveButton {...props} />}
    >
      {props.children}
    </Screen>
  );
}

/** A short form in a dialog, which closes once it is saved. */
export function FormDialog<Values extends FieldValues>({
  onClose,
  ...props
}: Props<Values> & { onClose: () => void }) {
  const confirm = useConfirm();
  const isUnsaved = useUnsaved(props.form, onClose);
  const close = async () => {
    if (!isUnsaved || (await confirm(discardQuestion))) onClose();
  };
  return (
    <Dialog title={props.title} onClose={() => void close()} footer={<SaveButton {...props} />}>
      {props.children}
    </Dialog>
  );
}
