def build_sop_body(**fields):
    return {"title": "Cooling cooked food", "steps": [{"text": "Portion into trays."}]} | fields


async def create_sop(venue, **fields):
    body = build_sop_body(**{"departmentId": venue.department_id} | fields)
    response = await venue.manager.post("/sops", json=body)
    assert response.status_code == 201, response.text
    return response.json()


async def update_sop(venue, sop, **fields):
    body = {name: sop[name] for name in ("title", "departmentId", "steps")} | fields
    return await venue.manager.put(f"/sops/{sop['id']}", json=body)
