"""The 202 reply of a write that is stored as an approval request."""

from typing import Any

from fastapi import Response, status

from shiftbell.approvals.models import ReviewStatus


def describe_pending_response(model: object) -> dict[int | str, dict[str, Any]]:
    """Return the `responses` argument of a route whose 202 reply has the body `model`."""
    description = "Stored, and waiting for a manager"
    return {status.HTTP_202_ACCEPTED: {"model": model, "description": description}}


def set_pending_status_code(response: Response, review_status: ReviewStatus | None) -> None:
    if review_status is ReviewStatus.PENDING:
        response.status_code = status.HTTP_202_ACCEPTED
