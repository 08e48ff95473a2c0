import { useSnackbar } from '../components/Snackbar';
import { getErrorMessage, type ServiceError } from '../store/serviceError';

type MutationResult<Data> =
  { data: Data; error?: undefined } | { data?: undefined; error: Partial<ServiceError> };

type ShowEditResult = <Data>(
  result: MutationResult<Data>,
  feedback: { text: string; undoEdit: (data: Data) => Promise<MutationResult<unknown>> },
) => void;

/** The returned function shows the error of an edit, or else `text` with an Undo button. */
export function useEditFeedback(): ShowEditResult {
  const showSnackbar = useSnackbar();

  function showError({ error }: MutationResult<unknown>): void {
    if (error) {
      showSnackbar({ text: getErrorMessage(error) });
    }
  }

  return (result, { text, undoEdit }) => {
    if (result.error) {
      showError(result);
    } else {
      const onPress = (): void => void undoEdit(result.data).then(showError);
      showSnackbar({ text, action: { label: 'Undo', onPress } });
    }
  };
}
