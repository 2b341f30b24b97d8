from threading import get_ident
from time import sleep

from fastapi import Request

from teian.sync.responses import LARGE_RESPONSE_BYTES, build_list_response
from tests.concurrency import run_concurrently

REQUEST = Request({"type": "http", "headers": []})
LARGE_CHUNK = b"[".ljust(LARGE_RESPONSE_BYTES)


def build_response(first_chunk):
    """Return the body, and the id of the thread that produced its last chunk."""
    thread_ids = []

    def generate_chunks():
        yield first_chunk
        sleep(0.01)
        thread_ids.append(get_ident())
        yield b"]"

    return build_list_response(REQUEST, generate_chunks()).body, thread_ids[0]


def test_small_response_is_built_in_the_calling_thread():
    assert build_response(b"[") == (b"[]", get_ident())


def test_large_response_is_complete():
    body, _ = build_response(LARGE_CHUNK)

    assert body == LARGE_CHUNK + b"]"


def test_simultaneous_large_responses_share_two_threads():
    results = run_concurrently(build_response, [LARGE_CHUNK] * 8)

    assert len({thread_id for _, thread_id in results}) <= 2
