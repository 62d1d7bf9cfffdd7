def assert_error(response, status_code, code):
    assert (response.status_code, response.json().get("code")) == (status_code, code), response.text
