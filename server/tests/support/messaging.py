from contextlib import contextmanager
from io import BytesIO

from PIL import Image


def ask_question(user, course, body="Why is the left ventricle thicker?", **fields):
    response = user.post("/questions", json={"courseId": course.id, "body": body, **fields})
    assert response.status_code == 200, response.text
    return response.json()


def post_reply(user, question, body="It pumps against a higher pressure.", **fields):
    return user.post(f"/questions/{question['id']}/replies", json={"body": body, **fields})


def list_notifications(user, path="/notifications"):
    return user.get(path).json()["items"]


def list_alerts(user):
    return list_notifications(user, "/notifications/alerts")


def encode_image(size=(40, 30), image_format="JPEG", mode="RGB", color="red", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def upload_image(user, content=None):
    content = encode_image() if content is None else content
    return user.post("/uploads", files={"file": ("photo.jpg", content, "image/jpeg")})


@contextmanager
def open_socket(client, user):
    with client.websocket_connect("/notifications/socket") as socket:
        socket.send_json({"accessToken": user.access_token})
        assert socket.receive_json()["type"] == "ready"
        yield socket
