from shiftbell.core.errors import InvalidInputError


class UnreadableFileError(InvalidInputError):
    message = "We couldn't read that file. Save it as CSV UTF-8 or Excel (.xlsx) and try again."


class MissingHeaderError(InvalidInputError):
    message = (
        "We couldn't find an Item column beside another heading we know. Start with a row of "
        "column headings, such as: Item, Unit, Cost per unit, Par level, Storage area."
    )


class TooManyRowsError(InvalidInputError):
    def __init__(self, max_row_count: int) -> None:
        super().__init__(f"Import at most {max_row_count:,} rows at a time.")
