async def send_post(client, **fields):
    return await client.post("/posts", json={"kind": "announcement", "title": "Wedding"} | fields)


async def create_post(client, **fields):
    response = await send_post(client, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def create_comment(client, post, body="Noted"):
    response = await client.post(f"/posts/{post['id']}/comments", json={"body": body})
    assert response.status_code == 201, response.text
    return response.json()


async def list_titles(client, **query):
    return [post["title"] for post in (await client.get("/posts", params=query)).json()["items"]]


async def list_notification_titles(client):
    return [item["title"] for item in (await client.get("/notifications")).json()["items"]]
