from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from time import monotonic, sleep

TIMEOUT_SECONDS = 30


def run_concurrently(function, arguments):
    """Call `function` with each argument on its own thread, all starting together."""
    arguments = list(arguments)
    barrier = Barrier(len(arguments))

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


def wait_until(condition):
    deadline = monotonic() + TIMEOUT_SECONDS
    while not condition():
        assert monotonic() < deadline, f"condition is false after {TIMEOUT_SECONDS} seconds"
        sleep(0.01)
