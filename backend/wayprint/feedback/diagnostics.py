from werkzeug.datastructures import FileStorage, MultiDict
from werkzeug.exceptions import RequestEntityTooLarge

from wayprint.errors import ApiError, ErrorCode

MAX_DIAGNOSTICS_BYTES = 256 * 1024


def read_text_file(file: FileStorage) -> str:
    not_text_error = ApiError(
        415, ErrorCode.UNSUPPORTED_MEDIA_TYPE, "diagnostics must be a UTF-8 text file"
    )
    if file.mimetype.startswith(("image/", "video/")):
        raise not_text_error
    content = file.stream.read()
    if len(content) > MAX_DIAGNOSTICS_BYTES:
        raise RequestEntityTooLarge
    if b"\x00" in content:
        raise not_text_error
    try:
        return content.decode()
    except UnicodeDecodeError:
        raise not_text_error from None


def read_diagnostics(files: MultiDict[str, FileStorage]) -> str | None:
    if not files:
        return None
    if [name for name, _ in files.items(multi=True)] != ["diagnostics"]:
        raise ApiError(422, ErrorCode.VALIDATION_FAILED, "Only one file, diagnostics, is accepted")
    return read_text_file(files["diagnostics"])
