import os
import subprocess
import sys

from dev import SERVER_DIRECTORY


def run_module(*arguments, database_url, working_directory=SERVER_DIRECTORY):
    """Run `python -m <arguments>` to completion and return the result with its output."""
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=working_directory,
        env={**os.environ, "DATABASE_URL": database_url},
        capture_output=True,
        encoding="utf-8",
        timeout=60,
    )
