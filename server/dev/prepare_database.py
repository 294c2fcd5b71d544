"""Creates the database named by DATABASE_URL if it is missing, and migrates it."""

import sys

from sqlalchemy.exc import DBAPIError

from dev.databases import prepare_database
from panetto_server.settings import Settings


def main() -> None:
    try:
        prepare_database(Settings().database_url)
    except ValueError:
        sys.exit("DATABASE_URL must have the form postgresql://[user[:password]@][host[:port]]/database")
    except DBAPIError as error:
        reason = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot prepare the PostgreSQL database at DATABASE_URL: {reason}")


if __name__ == "__main__":
    main()
