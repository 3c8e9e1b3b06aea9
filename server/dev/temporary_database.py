"""Prints the address of a new database, and drops it when standard input closes.

The fault run kills its server, which therefore cannot own the database.
"""

import sys

from dev.databases import create_temporary_database

if __name__ == "__main__":
    with create_temporary_database() as database_url:
        print(database_url, flush=True)
        sys.stdin.read()
