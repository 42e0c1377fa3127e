from shiftbell.core.periodic_tasks import PeriodicTask

TASKS: list[PeriodicTask] = []
