from tests.support.assertions import assert_error


def list_request_arrays(schemas, node):
    """Yield the array schemas that `node` contains or refers to."""
    if isinstance(node, dict):
        if node.get("type") == "array":
            yield node
        if "$ref" in node:
            yield from list_request_arrays(schemas, schemas[node["$ref"].rpartition("/")[2]])
        node = list(node.values())
    if isinstance(node, list):
        for child in node:
            yield from list_request_arrays(schemas, child)


def test_every_array_in_a_request_has_a_maximum_length(client):
    document = client.app.openapi()
    inputs = [
        [operation.get("requestBody"), operation.get("parameters")]
        for operations in document["paths"].values()
        for operation in operations.values()
    ]

    arrays = list(list_request_arrays(document["components"]["schemas"], inputs))

    assert arrays
    assert [array for array in arrays if "maxItems" not in array] == []


def test_oversized_batch_is_refused_for_its_length_alone(student):
    response = student.put("/progress", json={"items": [{}] * 100_000})

    assert_error(response, 422, "invalid_input")
    assert response.json()["detail"] == "body.items: too_long"
