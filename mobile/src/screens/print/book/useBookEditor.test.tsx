import { act, renderHook } from '@testing-library/react-native';

import { createTestPage, createTestSource } from '../../../../../dev/testing/printFixtures';
import type { BookPage } from '../../../domain/records';
import { useBookEditor } from './useBookEditor';

const mockSaveBook = jest.fn();
const mockShowSnackbar = jest.fn();

jest.mock('../../../store/printApi', () => ({ useSaveBookMutation: () => [mockSaveBook, {}] }));
jest.mock('../../../components/Snackbar', () => ({ useSnackbar: () => mockShowSnackbar }));

const source = createTestSource([{}, {}]);
const automaticPages = [
  createTestPage('one', ['0']),
  createTestPage('map', []),
  createTestPage('two', ['0', '1']),
];
const automaticBook = { pages: automaticPages, omittedPhotoCount: 0 };
const editedPages = [createTestPage('one', ['1'], 'Our own title')];

function renderEditor(savedPages: BookPage[] | null) {
  return renderHook(() => useBookEditor({ source, automaticBook }, savedPages)).result;
}

beforeEach(() => jest.clearAllMocks());

describe('useBookEditor', () => {
  it('does not save the automatic book on opening', () => {
    renderEditor(null);

    expect(mockSaveBook).not.toHaveBeenCalled();
  });

  it('does not save an edit that changes nothing', () => {
    const editor = renderEditor(null);

    act(() => editor.current.savePages([...editor.current.pages]));

    expect(mockSaveBook).not.toHaveBeenCalled();
  });

  it('saves an edit', () => {
    const editor = renderEditor(null);

    act(() => editor.current.savePages(editedPages));

    expect(mockSaveBook).toHaveBeenCalledWith({ tripId: source.trip.id, pages: editedPages });
  });

  it('returns to the automatic layout when it starts over', () => {
    const editor = renderEditor(editedPages);

    act(() => editor.current.savePages(null));

    expect(editor.current.pages).toEqual(automaticPages);
  });

  it('deletes the record when the first edit is undone', () => {
    const editor = renderEditor(null);
    act(() => editor.current.savePagesWithUndo(editedPages, 'Page 2 removed'));

    act(() => mockShowSnackbar.mock.lastCall[0].action.onPress());

    expect(mockSaveBook).toHaveBeenLastCalledWith({ tripId: source.trip.id, pages: null });
  });

  it('selects the last page when the selected one is removed', () => {
    const editor = renderEditor(null);
    act(() => editor.current.selectPage(2));

    act(() => editor.current.savePages(editor.current.pages.slice(0, 2)));

    expect(editor.current.pageIndex).toBe(1);
  });
});
