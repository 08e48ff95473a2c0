from flask.testing import FlaskClient

PASSWORD = "correct horse battery"


class AuthenticatedClient(FlaskClient):
    def __init__(self, app, token):
        super().__init__(app, app.response_class, use_cookies=False)
        self.token = token
        self.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"

    def send_sync(self, records=(), cursor=None, device_id="device-a"):
        body = {"cursor": cursor, "deviceId": device_id, "records": list(records)}
        return self.post("/sync", json=body)

    def sync_records(self, records=(), cursor=None, device_id="device-a"):
        response = self.send_sync(records, cursor, device_id)
        assert response.status_code == 200, response.text
        return response.json

    def pull_records(self, cursor=None):
        page = self.sync_records(cursor=cursor)
        return page["records"] + (self.pull_records(page["cursor"]) if page["hasMore"] else [])


def send_credentials(client, path, username="traveller", password=PASSWORD, **options):
    return client.post(path, json={"username": username, "password": password}, **options)


def sign_up(app, username):
    response = send_credentials(app.test_client(), "/auth/signup", username)
    return AuthenticatedClient(app, response.json["token"])


def log_in(app, username):
    response = send_credentials(app.test_client(), "/auth/login", username)
    return AuthenticatedClient(app, response.json["token"])


def get_error(response):
    return response.status_code, response.json["code"]
