"""HTTP responses whose JSON text is already serialized."""

from collections.abc import Iterable, Iterator
from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from itertools import chain

from fastapi import Request, Response

from teian.compression import gzip_chunks

GZIP_HEADERS = {"Content-Encoding": "gzip", "Vary": "Accept-Encoding"}
LARGE_RESPONSE_BYTES = 8 * 1024
# Bounds a worker's memory: the allocator keeps what each thread has used at its peak.
LARGE_RESPONSE_EXECUTOR = ThreadPoolExecutor(max_workers=2, thread_name_prefix="large-response")


def build_json_response(content: str | bytes, status_code: int = HTTPStatus.OK) -> Response:
    return Response(content, status_code, media_type="application/json")


def generate_json_array(json_rows: Iterable[bytes]) -> Iterator[bytes]:
    yield b"["
    for index, row in enumerate(json_rows):
        yield b"," + row if index else row
    yield b"]"


def build_large_json_response(request: Request, json_chunks: Iterable[bytes]) -> Response:
    """Compress `json_chunks` as they are produced, so the whole text is never in memory."""
    accepts_gzip = "gzip" in request.headers.get("Accept-Encoding", "")
    encode_chunks = gzip_chunks if accepts_gzip else b"".join
    content = LARGE_RESPONSE_EXECUTOR.submit(encode_chunks, json_chunks).result()
    response = build_json_response(content)
    if accepts_gzip:
        response.headers.update(GZIP_HEADERS)
    return response


def build_list_response(request: Request, json_chunks: Iterator[bytes]) -> Response:
    """Finish a small response in the request's thread, so that it waits for no large one."""
    first_chunks = []
    byte_count = 0
    for chunk in json_chunks:
        first_chunks.append(chunk)
        byte_count += len(chunk)
        if byte_count >= LARGE_RESPONSE_BYTES:
            return build_large_json_response(request, chain(first_chunks, json_chunks))
    return build_json_response(b"".join(first_chunks))
