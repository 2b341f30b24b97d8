from collections.abc import Iterable
from gzip import GzipFile
from io import BufferedWriter, BytesIO

# The fastest level already shrinks a page of action items several times over.
GZIP_LEVEL = 1
# Each call of the compressor releases the GIL and waits to get it back.
BUFFER_BYTES = 64 * 1024


def gzip_chunks(chunks: Iterable[bytes]) -> bytes:
    output = BytesIO()
    gzip_file = GzipFile(fileobj=output, mode="wb", compresslevel=GZIP_LEVEL)
    with BufferedWriter(gzip_file, BUFFER_BYTES) as writer:
        writer.writelines(chunks)
    return output.getvalue()
