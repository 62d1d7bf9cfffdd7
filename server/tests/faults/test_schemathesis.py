import pytest
import schemathesis
from hypothesis import Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.access.matrix import API_ROUTES
from tests.support.route_inputs import build_route_input, send_route_request
from tests.support.scenario import PASSKEY_RP_ID, Scenario
from tests.support.smtp import run_smtp_server

EXAMPLES_PER_MODE = 15
SHARD_COUNT = 3
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture
def settings(settings):
    with run_smtp_server(settings.smtp_port):
        yield settings.model_copy(update={"passkey_rp_id": PASSKEY_RP_ID})


def mix_values(random, generated, valid):
    """Replace most generated fields with valid ones, so that the others reach real rows."""
    if isinstance(generated, dict) and isinstance(valid, dict):
        return generated | {
            name: mix_values(random, generated.get(name, value), value)
            for name, value in valid.items()
        }
    if isinstance(generated, list) and isinstance(valid, list) and valid:
        return [mix_values(random, item, valid[0]) for item in generated]
    return valid if random.random() < 0.7 else generated


def fuzz_operation(operation, scenario, base_url):
    access = API_ROUTES.get(operation.label)
    caller = getattr(scenario, access.rightful_caller if access else "client")
    valid = build_route_input(operation.label, scenario)

    # Shrinking would replay requests against rows that earlier examples have changed.
    @hypothesis_settings(max_examples=EXAMPLES_PER_MODE, phases=[Phase.generate])
    @given(data=st.data(), random=st.randoms(use_true_random=True))
    def send_cases(mode, data, random):
        case = data.draw(operation.as_strategy(generation_mode=mode))
        case.path_parameters = mix_values(random, case.path_parameters, valid.path_parameters)
        if valid.query:
            case.query = mix_values(random, case.query, valid.query)
        if valid.body and isinstance(case.body, dict):
            case.body = mix_values(random, case.body, valid.body)
        case.call_and_validate(base_url, headers=dict(caller.headers), checks=CHECKS)

    response = send_route_request(caller, operation.label, valid)
    assert response.is_success, response.text
    # Schemathesis reads the request's content, which a multipart stream does not keep.
    response.request.read()
    operation.Case(path_parameters=valid.path_parameters).validate_response(response, CHECKS)
    if operation.path_parameters or operation.query or operation.body:
        for mode in GenerationMode:
            send_cases(mode)


@pytest.mark.parametrize("shard", range(SHARD_COUNT))
def test_no_response_is_a_server_error_or_outside_the_schema(
    server, client, factory, subtests, shard
):
    schema = schemathesis.openapi.from_dict(client.get("/openapi.json").json())
    operations = [result.ok() for result in schema.get_all_operations()]
    read_scenario = Scenario(factory, client)

    for operation in operations[shard::SHARD_COUNT]:
        with subtests.test(operation=operation.label):
            is_read = operation.method.upper() == "GET"
            scenario = read_scenario if is_read else Scenario(factory, client)
            fuzz_operation(operation, scenario, server.url)
