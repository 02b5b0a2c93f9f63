from datetime import timedelta
from unittest.mock import Mock

from ritpas.core.tasks import periodic_task, run_periodic_task


def test_run_is_skipped_while_the_same_task_is_running():
    function = Mock(side_effect=lambda: run_periodic_task.run("tests.overlap"))
    periodic_task("tests.overlap", timedelta(seconds=1))(function)

    run_periodic_task.run("tests.overlap")

    assert function.call_count == 1
