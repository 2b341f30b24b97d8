from threading import get_ident
from time import sleep

from fastapi import Request

from teian.sync.serialization import build_large_json_response
from tests.concurrency import run_concurrently


def test_simultaneous_large_responses_are_built_in_two_threads():
    request = Request({"type": "http", "headers": []})
    thread_ids = set()

    def generate_chunks(number):
        thread_ids.add(get_ident())
        sleep(0.01)
        yield b"%d" % number

    responses = run_concurrently(
        lambda number: build_large_json_response(request, generate_chunks(number)), range(8)
    )

    assert [int(response.body) for response in responses] == list(range(8))
    assert len(thread_ids) <= 2
