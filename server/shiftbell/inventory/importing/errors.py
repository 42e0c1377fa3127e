from shiftbell.core.errors import InvalidInputError


class UnreadableFileError(InvalidInputError):
    message = "We couldn't read that file. Save it as CSV UTF-8 or Excel (.xlsx) and try again."


class UnreadableLineError(InvalidInputError):
    def __init__(self, line_number: int) -> None:
        super().__init__(
            f"We couldn't read line {line_number}. Check for an unclosed quotation mark."
        )


class MissingHeaderError(InvalidInputError):
    message = (
        "We couldn't find the column headings. "
        "The list needs an Item column and at least one more, such as Unit or Cost per unit."
    )
