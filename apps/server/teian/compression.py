import zlib
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor

# The fastest level already shrinks a page of action items several times over.
GZIP_LEVEL = 1
GZIP_WINDOW_BITS = 16 + zlib.MAX_WBITS
BLOCK_BYTES = 32 * 1024


def gzip_concurrently(chunks: Iterable[bytes]) -> bytes:
    """Compress in a second thread while this one waits for the next of `chunks`."""
    compressor = zlib.compressobj(GZIP_LEVEL, wbits=GZIP_WINDOW_BITS)
    outputs = []
    block = bytearray()
    with ThreadPoolExecutor(max_workers=1) as executor:
        for chunk in chunks:
            block += chunk
            if len(block) >= BLOCK_BYTES:
                outputs.append(executor.submit(compressor.compress, block))
                block = bytearray()
        outputs.append(executor.submit(compressor.compress, block))
    return b"".join(output.result() for output in outputs) + compressor.flush()
