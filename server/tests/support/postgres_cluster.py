"""A private PostgreSQL cluster that a test may crash."""

import os
import shutil
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

from tests.support.processes import find_free_port

# Debian and Ubuntu keep the server's programs off PATH.
SEARCH_PATH = os.pathsep.join(
    [os.environ["PATH"], *map(str, Path("/usr/lib/postgresql").glob("*/bin"))]
)
PG_CTL = shutil.which("pg_ctl", path=SEARCH_PATH)
# PostgreSQL refuses to run as root.
CLUSTER_USER = "postgres" if os.geteuid() == 0 else None


class PostgresCluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgres://postgres@127.0.0.1:{self.port}/postgres"

    def run_pg_ctl(self, *arguments):
        command = [PG_CTL, "--pgdata=data", "--silent", *arguments]
        subprocess.run(command, cwd=self.directory, user=CLUSTER_USER, check=True)

    def start(self):
        options = f"-h 127.0.0.1 -p {self.port} -k {self.directory}"
        self.run_pg_ctl("start", "--log=server.log", f"--options={options}")

    def crash(self):
        """Stop without a checkpoint, so that the next start must recover from the WAL."""
        self.run_pg_ctl("stop", "--mode=immediate")


@contextmanager
def start_postgres_cluster():
    with tempfile.TemporaryDirectory() as directory:
        if CLUSTER_USER:
            shutil.chown(directory, CLUSTER_USER)
        cluster = PostgresCluster(directory)
        cluster.run_pg_ctl("initdb", "--options=-U postgres -A trust -E UTF8 --no-locale --no-sync")
        cluster.start()
        try:
            yield cluster
        finally:
            cluster.crash()
