from stowline.errors import InvalidInputError


class UnreadableFileError(InvalidInputError):
    """The file as a whole cannot be imported. `message` is written for the person who saved it."""

    def __init__(self, message: str) -> None:
        super().__init__("unreadable_file", message)


class CellError(ValueError):
    """One cell cannot be read. The message is written for the person who saved the file."""
