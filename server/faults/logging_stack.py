"""A stack whose processes log to a file, because every fault makes them log errors."""

import subprocess
import sys
from dataclasses import dataclass
from typing import BinaryIO

from benchmarks.stack import SERVER_DIRECTORY, Stack, stop_process


@dataclass(frozen=True)
class LoggingStack(Stack):
    log_file: BinaryIO

    def start_command(self, *command: str, **overrides: str) -> subprocess.Popen[bytes]:
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env=self.environment | overrides,
            stdout=self.log_file,
            stderr=self.log_file,
        )
        self.exit_stack.callback(stop_process, process)
        return process

    def start_process(
        self, module: str, *arguments: str, **overrides: str
    ) -> subprocess.Popen[bytes]:
        return self.start_command(sys.executable, "-m", module, *arguments, **overrides)
