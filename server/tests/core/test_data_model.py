"""The field names that clients of the data model rely on."""

from uuid import uuid4

import pytest

from tests.access.operations import OPENAPI

FIELD_NAMES_BY_SCHEMA = {
    "VenueRead": "id name type timezone currency createdAt",
    "TeamMemberRead": "id venueId userId displayName role departmentIds hourlyRate active",
    "DepartmentRead": "id venueId name color",
    "InviteRead": "id venueId code role expiresAt usedBy",
    "ShiftRead": "id venueId memberId departmentId start end roleLabel note status",
    "PunchRead": "id venueId memberId shiftId type at deviceAt source editReason syncState",
    "TimesheetWeek": "id memberId weekStart hours breakMinutes cost status",
    "SopRead": "id venueId departmentId title version steps updatedBy updatedAt",
    "SopStepRead": "order text photoUri",
    "ChecklistTemplateRead": "id venueId departmentId name sopId schedule dueTime items active",
    "ChecklistRunRead": "id templateId date dueAt status answers completedBy completedAt",
    "ChecklistAnswerRead": "itemId value photoUri note outOfRange",
    "ItemRead": "id venueId name unit costPerUnit par onHand area archived",
    "MovementRead": "id itemId kind qty costAtTime reason photoUri note memberId at",
    "CountRead": "id venueId area startedAt completedAt lines",
    "CountLineRead": "itemId expected counted",
}


@pytest.mark.parametrize(("schema_name", "field_names"), FIELD_NAMES_BY_SCHEMA.items())
def test_response_has_the_fields_of_the_data_model(schema_name, field_names):
    properties = OPENAPI["components"]["schemas"][schema_name]["properties"]

    assert set(field_names.split()) - set(properties) == set()


async def test_sop_accepts_the_fields_of_the_data_model(venue):
    steps = [{"order": 1, "text": "Wash your hands.", "photoUri": None}]
    body = {"departmentId": venue.department_id, "title": "Hygiene", "version": 1, "steps": steps}

    assert (await venue.manager.post("/sops", json=body)).status_code == 201


async def test_checklist_template_accepts_the_fields_of_the_data_model(venue):
    item = {"id": str(uuid4()), "label": "Sweep", "kind": "tick", "min": None, "max": None}
    body = {
        "departmentId": venue.department_id,
        "name": "Closing",
        "sopId": None,
        "schedule": {"kind": "daily", "days": [], "date": None},
        "dueTime": "22:00",
        "items": [item | {"required": True}],
        "active": True,
    }

    assert (await venue.manager.post("/checklist-templates", json=body)).status_code == 201
