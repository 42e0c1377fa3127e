from shiftbell.core.errors import RuleError


class CurrencyFixedError(RuleError):
    code = "CURRENCY_FIXED"
    message = "The currency can't change, because pay rates or stock costs are recorded in it."


class WeekStartFixedError(RuleError):
    code = "WEEK_START_FIXED"
    message = "The first day of the week can't change once a timesheet has been approved."


class OwnsVenueError(RuleError):
    code = "OWNS_VENUE"

    def __init__(self, venue_names: list[str]) -> None:
        super().__init__(
            f"You own {', '.join(venue_names)}. Transfer ownership or delete the venue first."
        )
