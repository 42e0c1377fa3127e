from shiftbell.core.errors import InvalidInputError, TooLargeError

MAX_MEGAPIXELS = 50


class NotAnImageError(InvalidInputError):
    code = "NOT_AN_IMAGE"
    message = "That file isn't a photo we can read. Use a JPEG or PNG picture."


class TooManyPixelsError(TooLargeError):
    message = f"That photo is too large. The limit is {MAX_MEGAPIXELS} megapixels."
