def build_sop_body(**fields):
    return {"title": "Cooling cooked food", "steps": [{"text": "Portion into trays."}]} | fields


async def add_sop(venue, **fields):
    body = build_sop_body(**{"departmentId": venue.department_id} | fields)
    response = await venue.manager.post("/sops", json=body)
    return response.raise_for_status().json()


async def put_sop(venue, sop, **fields):
    body = {name: sop[name] for name in ("title", "departmentId", "steps")} | fields
    return await venue.manager.put(f"/sops/{sop['id']}", json=body)
