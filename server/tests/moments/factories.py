from tests.factories import create_id, read_json


async def upload_moment(phone, golf_round, content, **fields):
    data = {"id": create_id(), "roundId": golf_round["id"], **fields}
    return await phone.post("/moments", data=data, files={"file": ("video.mp4", content)})


async def get_upload(phone, upload):
    return read_json(await phone.get(f"/moments/{upload['id']}"))


async def list_moments(client, golf_round):
    return read_json(await client.get(f"/rounds/{golf_round['code']}/moments"))["moments"]
