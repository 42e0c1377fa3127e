"""Schemathesis generates valid and invalid requests for every operation of openapi.json.

FUZZ_EXAMPLE_COUNT sets the number of requests per operation and mode, for a longer run.
"""

import os
from contextlib import suppress

import hypothesis
import pytest
import schemathesis
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.core.control import SkipTest
from schemathesis.errors import FailureGroup
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.access.operations import OPENAPI, OPERATIONS, build_sample, send_request

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "2"))
SCHEMA = schemathesis.openapi.from_dict(OPENAPI)
# The test's clients supply the credentials.
SCHEMA.config.generation.update(with_security_parameters=False)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def generate_cases(operation, mode):
    cases = []

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT, suppress_health_check=list(hypothesis.HealthCheck)
    )
    @hypothesis.given(operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    # An operation without parameters has no invalid requests.
    with suppress(SkipTest, Unsatisfiable):
        collect_case()
    return cases


def list_variants(case, sample):
    """Return `sample` with all of the values of `case`, and with each one of them alone.

    The sample supplies real ids and valid other fields, so that a value reaches the service.
    """
    variants = []
    for part, generated in (("params", case.query), ("json", case.body)):
        if "files" in sample and part == "json":
            continue
        if isinstance(generated, dict):
            valid = sample.get(part, {})
            ids = {name: value for name, value in valid.items() if name.endswith("Id")}
            changes = [generated | ids, *({name: value} for name, value in generated.items())]
            variants += [sample | {part: valid | change} for change in changes]
        elif isinstance(generated, list | str | int | float):
            variants.append(sample | {part: generated})
    return variants or [sample]


@pytest.mark.parametrize("mode", GenerationMode)
async def test_replies_conform_to_the_schema(clients, ids, mode):
    failures = {}
    for operation_id, definition in OPERATIONS.items():
        operation = SCHEMA[definition["path"]][definition["method"]]
        sample = build_sample(operation_id, ids)
        distinct_requests = {
            repr(arguments): (case, arguments)
            for case in generate_cases(operation, mode)
            for arguments in list_variants(case, sample)
        }
        for case, arguments in distinct_requests.values():
            response = await send_request(clients[operation_id], operation_id, arguments)
            await response.request.aread()
            try:
                case.validate_response(response, checks=CHECKS)
            except FailureGroup as failure:
                failures[operation_id] = f"{arguments!s:.500} {failure.exceptions!s:.500}"

    assert failures == {}
