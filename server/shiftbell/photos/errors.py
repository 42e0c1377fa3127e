from shiftbell.core.errors import InvalidInputError, TooLargeError


class NotAnImageError(InvalidInputError):
    code = "NOT_AN_IMAGE"
    message = "That file isn't a photo we can read. Use a JPEG or PNG picture."


class TooManyPixelsError(TooLargeError):
    def __init__(self, max_megapixels: int) -> None:
        super().__init__(f"That photo is too large. The limit is {max_megapixels} megapixels.")
