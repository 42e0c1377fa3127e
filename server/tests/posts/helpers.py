async def post_to_noticeboard(client, **fields):
    return await client.post("/posts", json={"kind": "announcement", "title": "Wedding"} | fields)


async def add_post(client, **fields):
    response = await post_to_noticeboard(client, **fields)
    return response.raise_for_status().json()


async def add_comment(client, post, body="Noted"):
    response = await client.post(f"/posts/{post['id']}/comments", json={"body": body})
    return response.raise_for_status().json()


async def list_titles(client, **query):
    return [post["title"] for post in (await client.get("/posts", params=query)).json()["items"]]
