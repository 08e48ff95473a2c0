import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Dialog } from '../../components/Dialog';
import { FieldError } from '../../components/Field';
import { useSnackbar } from '../../components/Snackbar';
import { TextField } from '../../components/TextField';
import { type PinDraft, type PinForm, pinFormSchema } from '../../domain/pins/pinForm';
import { useDeletePinMutation, useSavePinMutation } from '../../store/pinsApi';
import { getErrorMessage } from '../../store/serviceError';

interface PinDialogProps {
  pin: PinDraft;
  onClose: () => void;
  /** Called after `onClose`. */
  onDeleted?: () => void;
}

/** Adds, edits or deletes a pin. It is open for as long as it is mounted. */
export function PinDialog({ pin, onClose, onDeleted }: PinDialogProps): ReactElement {
  const { id: pinId } = pin;
  const showSnackbar = useSnackbar();
  const [savePin] = useSavePinMutation();
  const [deletePin, { isLoading: isDeleting }] = useDeletePinMutation();
  const { control, formState, handleSubmit, setError, setFocus } = useForm<PinForm>({
    defaultValues: { name: pin.name, note: pin.note },
    resolver: zodResolver(pinFormSchema),
  });

  const submitForm = handleSubmit(async form => {
    const { error } = await savePin({ ...pin, ...form });
    if (error) {
      setError('root', { message: getErrorMessage(error) });
    } else {
      onClose();
    }
  });

  async function restorePin(): Promise<void> {
    const { error } = await savePin(pin);
    if (error) {
      const action = { label: 'Try again', onPress: restorePin };
      showSnackbar({ text: getErrorMessage(error), action });
    }
  }

  async function deleteWithUndo(id: string): Promise<void> {
    const { error } = await deletePin(id);
    if (error) {
      setError('root', { message: getErrorMessage(error) });
      return;
    }
    showSnackbar({ text: 'Pin deleted', action: { label: 'Undo', onPress: restorePin } });
    onClose();
    onDeleted?.();
  }

  const formError = formState.errors.root?.message;
  return (
    <Dialog
      isVisible
      title={pinId ? 'Edit pin' : 'New pin'}
      hasUnsavedText={formState.isDirty}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button label="Save pin" isLoading={formState.isSubmitting} onPress={submitForm} />
        </ButtonRow>
      }>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Name"
            placeholder="Best gelato in town"
            autoFocus={!pinId}
            returnKeyType="next"
            submitBehavior="submit"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => setFocus('note')}
          />
        )}
      />
      <Controller
        control={control}
        name="note"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label="Note"
            placeholder="What should you remember about it?"
            multiline
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
          />
        )}
      />
      {formError !== undefined && <FieldError message={formError} />}
      {pinId !== undefined && (
        <Button
          label="Delete pin"
          variant="danger"
          size="compact"
          isLoading={isDeleting}
          onPress={() => deleteWithUndo(pinId)}
        />
      )}
    </Dialog>
  );
}
