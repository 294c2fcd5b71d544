"""Tools for development, tests and benchmarks. A deployment does not need this package."""

from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parent.parent
