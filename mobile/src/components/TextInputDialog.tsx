import { type ReactElement, useState } from 'react';

import { getErrorMessage, type ServiceError } from '../store/serviceError';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { TextField, type TextFieldProps } from './TextField';

interface TextInputDialogProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'placeholder' | 'maxLength' | 'multiline'
> {
  title: string;
  initialValue: string;
  /** A mutation, called for a changed value. Its error shows at the field, and the typed text stays. */
  onSave: (value: string) => Promise<{ error?: Partial<ServiceError> }>;
  onClose: () => void;
}

/** Edits one text. It is open for as long as it is mounted. */
export function TextInputDialog({
  title,
  initialValue,
  onSave,
  onClose,
  ...fieldProps
}: TextInputDialogProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);

  function changeValue(nextValue: string): void {
    setValue(nextValue);
    setErrorMessage(undefined);
  }

  async function saveValue(): Promise<void> {
    if (isSaving) {
      return;
    }
    if (value === initialValue) {
      onClose();
      return;
    }
    setIsSaving(true);
    const { error } = await onSave(value);
    setIsSaving(false);
    if (error) {
      setErrorMessage(getErrorMessage(error));
    } else {
      onClose();
    }
  }

  return (
    <Dialog
      isVisible
      title={title}
      hasUnsavedText={value !== initialValue}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" onPress={onClose} />
          <Button label="Save" isLoading={isSaving} onPress={saveValue} />
        </ButtonRow>
      }>
      <TextField
        autoFocus
        value={value}
        error={errorMessage}
        onChangeText={changeValue}
        onSubmitEditing={fieldProps.multiline ? undefined : saveValue}
        {...fieldProps}
      />
    </Dialog>
  );
}
