from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context
from typing import TypeVar

ResultT = TypeVar("ResultT")


def run_in_child_process(function: Callable[[bytes], ResultT], content: bytes) -> ResultT:
    """Block on `function(content)` in a short-lived process, so its memory is not the worker's.

    `function`, its result and its exceptions must be picklable.
    """
    with ProcessPoolExecutor(max_workers=1, mp_context=get_context("spawn")) as executor:
        return executor.submit(function, content).result()
